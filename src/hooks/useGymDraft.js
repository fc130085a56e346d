import { useState } from 'react';
import { getGymDraftQuery } from '../services/backend/listings';
import { useIsOnline } from './useIsOnline';
import { useLiveDocument } from './useLiveQuery';
import { useOwnerGym } from './useOwnerGym';

/** Returns the live working copy of the owner's listing. */
export function useGymDraft() {
  const gym = useOwnerGym();
  return useLiveDocument(gym ? getGymDraftQuery(gym.id) : null);
}

/**
 * useGymDraft() for a form. It is 'loading' until the server has answered once, because a form that starts
 * from the stored copy would overwrite an edit made on another device.
 */
export function useEditableGymDraft() {
  const query = useGymDraft();
  const isOnline = useIsOnline();
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && (query.isLive || query.error || !isOnline)) setHasSettled(true);
  return hasSettled ? query : { ...query, status: 'loading' };
}
