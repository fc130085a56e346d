import { useTranslation } from 'react-i18next';
import { showToast } from '../stores/feedback';
import { useAction } from './useAction';
import { useOwnerGym } from './useOwnerGym';

/** Returns the action's state and `undoCheckIn(visitId)`, which resolves to whether it succeeded. */
export function useUndoCheckIn() {
  const { t } = useTranslation();
  const { id: gymId } = useOwnerGym();
  const { run, isBusy, errorMessage } = useAction('undoCheckIn');

  async function undoCheckIn(visitId) {
    const { ok } = await run({ gymId, visitId });
    if (ok) showToast(t('memberships.events.check_in_undone'));
    return ok;
  }

  return { undoCheckIn, isBusy, errorMessage };
}
