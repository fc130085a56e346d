// The reason and note of a report. `report` comes from useReportForm().
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FormField, OptionCard, Text } from '..';
import { REPORT_REASONS } from '../../../functions/domain/messaging/reports';

export default function ReportFields({ report }) {
  const { t } = useTranslation();
  const { type, control } = report;
  const { field } = useController({ control, name: 'reason' });

  return (
    <>
      <Text variant="caption" tone="secondary">
        {t(`messaging.report.privacy.${type}`)}
      </Text>
      <Column gap="sm" role="radiogroup" aria-label={t('messaging.report.question')}>
        {REPORT_REASONS[type].map((reason) => (
          <OptionCard
            key={reason}
            title={t(`messaging.report.reasons.${reason}`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Column>
      <FormField control={control} name="note" label={t('messaging.report.note')} multiline />
    </>
  );
}
