import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '../services/device/haptics';
import { showToast } from '../stores/feedback';
import { useOpenScreen } from './useOpenScreen';

/** Returns `showSuccess(message, transactionId)`, a toast that links to the payment's receipt if there is one. */
export function useShowSuccess() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (message, transactionId) => {
    const onPress = () => openScreen('Receipt', { transactionId });
    playSuccessHaptic();
    showToast(message, transactionId ? { action: { label: t('memberships.receipt.title'), onPress } } : {});
  };
}
