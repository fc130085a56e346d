import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { showToast } from '../stores/feedback';

/** Returns a function that opens the share sheet, or copies `url` in a browser that has none. */
export function useShareLink() {
  const { t } = useTranslation();

  return async function shareLink({ title, message, url }) {
    try {
      // Android shares only `message`.
      await Share.share({ title, message: Platform.OS === 'android' ? `${message}\n${url}` : message, url });
    } catch (error) {
      if (error.name === 'AbortError') return;
      await Clipboard.setStringAsync(url);
      showToast(t('common.linkCopied'));
    }
  };
}
