import { useTranslation } from 'react-i18next';
import { REPORT_SCHEMAS } from '../../functions/domain/messaging/reports';
import { showToast } from '../stores/feedback';
import { useAction } from './useAction';
import { useZodForm } from './useZodForm';

const ENDPOINT_NAMES = { message: 'reportMessage', listing: 'reportListing' };

/** `type` is 'message' or 'listing', and `subject` is `{ messageId }` or `{ gymId }` respectively. */
export function useReportForm(type, subject, onSent) {
  const { t } = useTranslation();
  const form = useZodForm(REPORT_SCHEMAS[type], { defaultValues: { reason: null, note: '' } });
  const { run, isBusy, errorMessage } = useAction(ENDPOINT_NAMES[type]);

  const submit = form.handleSubmit(async (values) => {
    const { ok } = await run({ ...subject, ...values });
    if (!ok) return;
    onSent();
    showToast(t('messaging.report.sent'));
  });

  const { dirtyFields, errors, isSubmitting } = form.formState;
  return {
    type,
    control: form.control,
    hasNote: Boolean(dirtyFields.note),
    errorMessage: errors.reason?.message ?? errorMessage,
    isBusy,
    isSubmitting,
    submit,
  };
}
