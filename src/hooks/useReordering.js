import { useState } from 'react';
import { moveItem, sortByIds } from '../../functions/domain/listings/ordering';
import { useAction } from './useAction';
import { useOwnerGym } from './useOwnerGym';

const listIds = (items) => items.map((item) => item.id);

/** Shows a new order of `storedItems` at once, while `endpointName` saves it from the input field `idsField`. */
export function useReordering(storedItems, endpointName, idsField) {
  const gym = useOwnerGym();
  const action = useAction(endpointName);
  const [pendingOrder, setPendingOrder] = useState(null);
  const storedOrder = listIds(storedItems).join();
  if (pendingOrder && pendingOrder.storedOrder !== storedOrder) setPendingOrder(null);
  const items = pendingOrder ? sortByIds(storedItems, pendingOrder.ids) : storedItems;

  async function moveToIndex(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const ids = listIds(moveItem(items, fromIndex, toIndex));
    setPendingOrder({ storedOrder, ids });
    const { ok } = await action.run({ gymId: gym.id, [idsField]: ids });
    if (!ok) setPendingOrder(null);
  }

  return { items, moveToIndex, isBusy: action.isBusy, errorMessage: action.errorMessage };
}
