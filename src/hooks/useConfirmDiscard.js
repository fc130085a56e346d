import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { askConfirmation } from '../stores/feedback';

/** Returns a function that resolves to whether the user agrees to lose unsaved input. */
export function useConfirmDiscard() {
  const { t } = useTranslation();

  return function confirmDiscard() {
    Keyboard.dismiss();
    return askConfirmation({
      title: t('kit.discard.title'),
      message: t('kit.discard.message'),
      confirmLabel: t('kit.discard.confirm'),
      cancelLabel: t('kit.discard.cancel'),
      isDestructive: true,
    });
  };
}
