import { useTranslation } from 'react-i18next';
import { askConfirmation, showErrorToast } from '../stores/feedback';
import { useAction } from './useAction';

/** Returns `{ blockThread, unblockThread }` for the thread with `name`. Blocking asks for confirmation. */
export function useThreadBlock(threadKey, name) {
  const { t } = useTranslation();
  const { run } = useAction('setThreadBlocked');

  async function setBlocked(isBlocked) {
    const { error } = await run({ ...threadKey, isBlocked });
    if (error) showErrorToast(error);
  }

  async function blockThread() {
    const isConfirmed = await askConfirmation({
      title: t('messaging.block.title', { name }),
      message: t('messaging.block.message'),
      confirmLabel: t('messaging.block.action'),
      isDestructive: true,
    });
    if (isConfirmed) await setBlocked(true);
  }

  return { blockThread, unblockThread: () => setBlocked(false) };
}
