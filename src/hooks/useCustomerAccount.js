import { buildAccount } from '../../functions/domain/memberships/account';
import { getCustomerQuery } from '../services/backend/customers';
import { getAccountDocumentsQuery } from '../services/backend/memberships';
import { useLiveDocument, useLiveList } from './useLiveQuery';
import { useLoadMoreWhile } from './useLoadMoreWhile';
import { useOwnerGym } from './useOwnerGym';

function useAccountDocuments(collectionName, customerId) {
  const gym = useOwnerGym();
  const list = useLiveList(customerId ? getAccountDocumentsQuery(collectionName, gym.id, customerId) : null);
  const { status, hasMore } = list;
  useLoadMoreWhile(list, hasMore);
  if (hasMore) return { ...list, status: 'loading' };
  return { ...list, status: status === 'empty' ? 'ready' : status };
}

/** Returns `{ data, status, retry }` for the complete account that a preview needs. A null id reads nothing. */
export function useCustomerAccount(customerId) {
  const customer = useLiveDocument(customerId ? getCustomerQuery(customerId) : null);
  const memberships = useAccountDocuments('memberships', customerId);
  const transactions = useAccountDocuments('transactions', customerId);
  const unreadyQuery = [customer, memberships, transactions].find(({ status }) => status !== 'ready');
  if (unreadyQuery) return { ...unreadyQuery, data: null };
  const documents = {
    customer: customer.data,
    memberships: memberships.data,
    transactions: transactions.data,
  };
  return { ...customer, data: buildAccount(documents) };
}
