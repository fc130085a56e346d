import { useTranslation } from 'react-i18next';
import { askConfirmation, showErrorToast, showToast } from '../stores/feedback';
import { useAction } from './useAction';

const INACTIVE_STANDINGS = ['expired', 'no_plan'];

export function useCustomerArchive({ id, gymId, name, standing, owedMinor }) {
  const { t } = useTranslation();
  const action = useAction('setCustomerArchived');

  async function setArchived(isArchived) {
    const { ok, error } = await action.run({ gymId, customerId: id, isArchived });
    if (!ok) showErrorToast(error);
    return ok;
  }

  async function restoreCustomer() {
    if (await setArchived(false)) showToast(t('customers.archive.restored', { name }));
  }

  async function archiveCustomer() {
    const isSettled = INACTIVE_STANDINGS.includes(standing) && owedMinor === 0;
    const isConfirmed =
      isSettled ||
      (await askConfirmation({
        title: t('customers.archive.confirmTitle', { name }),
        message: t('customers.archive.confirmMessage'),
        confirmLabel: t('customers.archive.action'),
      }));
    if (!isConfirmed || !(await setArchived(true))) return;
    showToast(t('customers.archive.done', { name }), {
      action: { label: t('common.undo'), onPress: restoreCustomer },
    });
  }

  return { archiveCustomer, restoreCustomer };
}
