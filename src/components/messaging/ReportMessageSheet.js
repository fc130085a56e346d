// Reports a received message to the operator.
import { useTranslation } from 'react-i18next';
import { Sheet } from '..';
import { createPreview } from '../../../functions/domain/messaging/threads';
import { useReportForm } from '../../hooks/useReportForm';
import ReportFields from './ReportFields';
import ReportFooter from './ReportFooter';

export default function ReportMessageSheet({ message, onClose }) {
  const { t } = useTranslation();
  const report = useReportForm('message', { messageId: message.id }, onClose);

  return (
    <Sheet
      title={t('messaging.report.messageTitle')}
      subtitle={createPreview(message.text) || t('messaging.photo')}
      isDirty={report.hasNote}
      onClose={onClose}
      footer={<ReportFooter report={report} />}
    >
      <ReportFields report={report} />
    </Sheet>
  );
}
