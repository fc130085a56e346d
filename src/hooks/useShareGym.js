import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { showToast } from '../components';
import { useServices } from '../services/ServicesContext';

/** Returns `shareGym(gym)`, which opens the share sheet, or copies the link in a browser that has none. */
export function useShareGym() {
  const { t } = useTranslation();
  const { settings } = useServices();

  return async function shareGym({ id, name }) {
    const url = `${settings.appUrl}/gyms/${id}`;
    try {
      // Android shares only `message`.
      await Share.share({ title: name, message: Platform.OS === 'android' ? `${name}\n${url}` : name, url });
    } catch (error) {
      if (error.name === 'AbortError') return;
      await Clipboard.setStringAsync(url);
      showToast(t('discover.detail.linkCopied'));
    }
  };
}
