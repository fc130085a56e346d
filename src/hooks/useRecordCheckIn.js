import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../stores/feedback';
import { useAction } from './useAction';
import { useAdmissionText } from './useAdmissionText';
import { useShowSuccess } from './useShowSuccess';

/** Returns a function that checks `customer` in from their record and reports the result in a toast. */
export function useRecordCheckIn(customer) {
  const { t } = useTranslation();
  const { formatRefusal } = useAdmissionText();
  const showSuccess = useShowSuccess();
  const action = useAction('checkIn');

  return async function checkInCustomer() {
    const { ok, data: result, error } = await action.run({ gymId: customer.gymId, customerId: customer.id });
    if (!ok) {
      showErrorToast(error);
    } else if (result.reason) {
      const lines = [t(`desk.verdicts.${result.reason}`), formatRefusal(result)];
      showToast(lines.join('\n'), { tone: 'danger' });
    } else {
      showSuccess(t('desk.verdicts.admitted'));
    }
  };
}
