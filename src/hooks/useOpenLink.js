import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from '../stores/feedback';

/** Returns `openLink(url)` for a tel:, mailto: or web address. `staysInApp` uses a phone's browser sheet. */
export function useOpenLink() {
  const { t } = useTranslation();
  return function openLink(url, { staysInApp = false } = {}) {
    const request = staysInApp && Platform.OS !== 'web' ? openBrowserAsync(url) : Linking.openURL(url);
    return request.catch(() => showToast(t('kit.linkFailed'), { tone: 'danger' }));
  };
}
