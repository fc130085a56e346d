import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useOwnerGym } from './useOwnerGym';

/** Returns the options of buildCsv. A spreadsheet app follows the device's region, not the app's language. */
export function useCsvOptions() {
  const { t } = useTranslation();
  const { currency } = useOwnerGym();
  const [{ decimalSeparator }] = useLocales();
  return { t, currency, decimalSeparator: decimalSeparator === ',' ? ',' : '.' };
}
