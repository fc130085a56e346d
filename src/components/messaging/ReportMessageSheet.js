// Reports a received message to the operator.
import { useTranslation } from 'react-i18next';
import { Sheet, SubmitButton } from '..';
import { createPreview } from '../../../functions/domain/messaging/threads';
import { useReportForm } from '../../hooks/useReportForm';
import ReportFields from './ReportFields';

export default function ReportMessageSheet({ message, onClose }) {
  const { t } = useTranslation();
  const report = useReportForm('message', { messageId: message.id }, onClose);

  return (
    <Sheet
      title={t('messaging.report.messageTitle')}
      subtitle={createPreview(message.text) || t('messaging.photo')}
      isDirty={report.hasNote}
      onClose={onClose}
      footer={<SubmitButton action={report} label={t('messaging.report.submit')} onPress={report.submit} />}
    >
      <ReportFields report={report} />
    </Sheet>
  );
}
