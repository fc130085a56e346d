// The platform's date or time picker: a dialog on Android, and a sheet on iOS.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatDate, formatTime } from '../../functions/domain/format';
import { getLocale } from '../../functions/domain/languages';
import { useNow } from '../hooks/useNow';
import { usePalette } from '../hooks/useTheme';
import Button from './Button';
import Field from './Field';
import IconButton from './IconButton';
import InputBox from './InputBox';
import InputButton from './InputButton';
import Sheet from './Sheet';

// Values pass through the picker as device-local dates in both directions, so no time zone shifts them.
const MODES = {
  date: {
    icon: 'calendar-outline',
    iosDisplay: 'inline',
    valueFormat: 'YYYY-MM-DD',
    formatValue: formatDate,
    parseValue: (date) => dayjs(`${date}T12:00`).toDate(),
  },
  time: {
    icon: 'time-outline',
    iosDisplay: 'spinner',
    valueFormat: 'HH:mm',
    formatValue: formatTime,
    parseValue: (time) => dayjs(`2000-01-01T${time}`).toDate(),
  },
};

export default function DateTimeField({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  isClearable,
  ...fieldProps
}) {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const now = useNow();
  const [iosDraft, setIosDraft] = useState(null);
  const { icon, iosDisplay, valueFormat, formatValue, parseValue } = MODES[mode];
  const pickerProps = {
    mode,
    minimumDate: minDate ? dayjs(minDate).startOf('day').toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };

  function commitDate(date) {
    setIosDraft(null);
    onChange(dayjs(date).format(valueFormat));
  }

  // iOS shows the nearest allowed date without reporting it, so Done would commit one out of range.
  function clampDate(date) {
    const { minimumDate = date, maximumDate = date } = pickerProps;
    if (date < minimumDate) return minimumDate;
    return date > maximumDate ? maximumDate : date;
  }

  function openPicker() {
    const initialDate = clampDate(value ? parseValue(value) : new Date(now));
    if (Platform.OS === 'ios') setIosDraft(initialDate);
    else
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialDate,
        onValueChange: (_event, date) => commitDate(date),
      });
  }

  return (
    <Field {...fieldProps}>
      <InputBox hasError={Boolean(fieldProps.error)}>
        <InputButton
          label={fieldProps.label}
          valueText={value ? formatValue(value, i18n.language) : null}
          icon={icon}
          onPress={openPicker}
        />
        {isClearable && Boolean(value) && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('kit.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </InputBox>
      {iosDraft && (
        <Sheet
          title={fieldProps.label}
          onClose={() => setIosDraft(null)}
          footer={<Button size="large" label={t('common.done')} onPress={() => commitDate(iosDraft)} />}
        >
          <DateTimePicker
            {...pickerProps}
            value={iosDraft}
            onValueChange={(_event, date) => setIosDraft(date)}
            display={iosDisplay}
            locale={getLocale(i18n.language)}
            themeVariant={palette.isDark ? 'dark' : 'light'}
            accentColor={palette.accentText}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </Field>
  );
}
