import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../stores/feedback';

/** Returns `openLink(url)`, which hands a tel:, mailto: or web address to the system and reports a failure. */
export function useOpenLink() {
  const { t } = useTranslation();
  return (url) => Linking.openURL(url).catch(() => showToast(t('kit.linkFailed'), { tone: 'danger' }));
}
