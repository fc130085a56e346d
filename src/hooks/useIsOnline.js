import { useConnection } from '../stores/connection';

export function useIsOnline() {
  return useConnection((state) => state.isOnline);
}
