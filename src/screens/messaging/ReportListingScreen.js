// Reports a gym's listing to the operator.
import { useTranslation } from 'react-i18next';
import { Screen, SubmitButton } from '../../components';
import ReportFields from '../../components/messaging/ReportFields';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useReportForm } from '../../hooks/useReportForm';

export default function ReportListingScreen({ route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const report = useReportForm('listing', { gymId: route.params.gymId }, goBack);
  // A sent report leaves the screen from inside its submit handler.
  useDiscardGuard(report.hasNote && !report.isSubmitting);

  return (
    <Screen
      title={t('messaging.report.listingTitle')}
      width="narrow"
      footer={<SubmitButton action={report} label={t('messaging.report.submit')} onPress={report.submit} />}
    >
      <ReportFields report={report} />
    </Screen>
  );
}
