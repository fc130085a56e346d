// The error and the submit button of a report. `report` comes from useReportForm().
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '..';

export default function ReportFooter({ report }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice message={report.errorMessage} />
      <Button
        label={t('messaging.report.submit')}
        size="large"
        isBusy={report.isBusy}
        onPress={report.submit}
      />
    </>
  );
}
