// A multi-line TextField that shows its length. It does not cut off a longer paste: the form reports it.
import { useTranslation } from 'react-i18next';
import { TextField } from '..';
import { useFormat } from '../../hooks/useFormat';

export default function CountedTextField({ maxLength, value, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const hint = t('common.textLength', { length: formatNumber(value.length), max: formatNumber(maxLength) });
  return <TextField multiline value={value} hint={hint} inputStyle={{ minHeight: 220 }} {...fieldProps} />;
}
