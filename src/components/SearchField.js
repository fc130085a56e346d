// A search input with a clear button. `label` is also its placeholder.
import { useTranslation } from 'react-i18next';
import { SPACING } from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import TextField from './TextField';

export default function SearchField({ label, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={t('kit.clearSearch')}
      onPress={() => onChange('')}
    />
  );

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      prefix={
        <Row style={{ marginStart: SPACING.md }}>
          <Icon name="search" size={18} tone="secondary" />
        </Row>
      }
      suffix={value ? clearButton : null}
      {...fieldProps}
    />
  );
}
