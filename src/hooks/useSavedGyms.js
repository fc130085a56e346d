import { useTranslation } from 'react-i18next';
import { convertError } from '../services/backend/convertError';
import { getSavedGymsQuery, MAX_SAVED_GYMS, saveGym, unsaveGym } from '../services/backend/discover';
import { playSelectionHaptic } from '../services/device/haptics';
import { useServices } from '../services/ServicesContext';
import { useConnection } from '../stores/connection';
import { showErrorToast, showToast } from '../stores/feedback';
import { getQueryKey, queryClient } from '../stores/queryCache';
import { useSession } from '../stores/session';
import { storeGym } from './useGym';
import { useLiveList } from './useLiveQuery';
import { useOpenScreen } from './useOpenScreen';

// The listener reports a local write only once it has heard from the server, which is too late for a heart.
function updateStoredList(userId, gymId, isSaved) {
  queryClient.setQueryData(getQueryKey(userId, getSavedGymsQuery(userId)), (list) => {
    const otherItems = (list?.items ?? []).filter((item) => item.gymId !== gymId);
    return { ...list, items: isSaved ? [{ gymId }, ...otherItems] : otherItems };
  });
}

/** Returns the user's saved gyms as `query` and `gymIds`, newest first, and the actions that change them. */
export function useSavedGyms() {
  const { t } = useTranslation();
  const { backend, clock } = useServices();
  const openScreen = useOpenScreen();
  const userId = useSession((state) => state.userId);
  const query = useLiveList(userId ? getSavedGymsQuery(userId) : null);
  const gymIds = query.data.map((item) => item.gymId);

  function findRefusal(gymId, isSaved) {
    if (!useConnection.getState().isOnline) return t('errors.offline');
    const isFull = isSaved && gymIds.filter((id) => id !== gymId).length >= MAX_SAVED_GYMS;
    return isFull ? t('discover.saved.limit', { max: MAX_SAVED_GYMS }) : null;
  }

  /** Applies the change at once and reverts it if the write fails. Returns false if it was refused. */
  function setSaved(gymId, isSaved) {
    const refusal = findRefusal(gymId, isSaved);
    if (refusal) {
      showToast(refusal, { tone: 'warning' });
      return false;
    }
    updateStoredList(userId, gymId, isSaved);
    const writeChange = isSaved ? saveGym : unsaveGym;
    writeChange(backend, { userId, gymId, savedAt: clock.now() }).catch((error) => {
      updateStoredList(userId, gymId, !isSaved);
      showErrorToast(convertError(error));
    });
    return true;
  }

  function toggleSaved(gym) {
    if (!userId) {
      openScreen('SaveGym', { gymId: gym.id });
      return;
    }
    playSelectionHaptic();
    storeGym(gym);
    setSaved(gym.id, !gymIds.includes(gym.id));
  }

  return { query, gymIds, setSaved, toggleSaved };
}
