// Reports a gym's listing to the operator.
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import ReportFields from '../../components/messaging/ReportFields';
import ReportFooter from '../../components/messaging/ReportFooter';
import { useGoBack } from '../../hooks/useGoBack';
import { useReportForm } from '../../hooks/useReportForm';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';

export default function ReportListingScreen({ route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const confirmDiscard = useConfirmDiscard();
  const report = useReportForm('listing', { gymId: route.params.gymId }, goBack);

  async function handleBack() {
    if (!report.hasNote || (await confirmDiscard())) goBack();
  }

  return (
    <Screen
      title={t('messaging.report.listingTitle')}
      width="narrow"
      onBack={handleBack}
      footer={<ReportFooter report={report} />}
    >
      <ReportFields report={report} />
    </Screen>
  );
}
