import { useDebounce } from 'use-debounce';
import { getDuplicateKeys } from '../../functions/domain/customers/search';
import { parsePhone } from '../../functions/domain/phone';
import { getDuplicatesQuery } from '../services/backend/customers';
import { useFetch } from './useFetch';
import { useOwnerGym } from './useOwnerGym';

const DEBOUNCE_MS = 300;

const areKeysEqual = (first, second) => first.join() === second.join();

/** Returns `[{ customer, field }]`: the other customers who share the name, phone or email, as typed. */
export function useDuplicateCustomers({ id, name, phone, email }) {
  const gym = useOwnerGym();
  const keysByField = getDuplicateKeys({
    name,
    phone: parsePhone(phone ?? '', gym.countryCode),
    email: email?.trim().toLowerCase(),
  });
  const [keys] = useDebounce(Object.values(keysByField), DEBOUNCE_MS, { equalityFn: areKeysEqual });
  const { data } = useFetch(keys.length > 0 ? getDuplicatesQuery(gym.id, keys) : null);

  return (data ?? [])
    .map((customer) => ({
      customer,
      field: Object.keys(keysByField).find((field) => customer.searchKeys.exact.includes(keysByField[field])),
    }))
    .filter(({ customer, field }) => field && customer.id !== id);
}
