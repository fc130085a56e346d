import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../stores/feedback';
import { useAction } from './useAction';

/** Archives and restores plans, and reports each result in a toast. */
export function usePlanArchive() {
  const { t } = useTranslation();
  const archiving = useAction('archivePlan');
  const restoring = useAction('restorePlan');

  async function runForPlan(action, plan, successMessage, toastOptions) {
    const { ok, error } = await action.run({ gymId: plan.gymId, planId: plan.id });
    if (ok) showToast(successMessage, toastOptions);
    else showErrorToast(error);
  }

  function restorePlan(plan) {
    return runForPlan(restoring, plan, t('plans.restored', { name: plan.name }));
  }

  function archivePlan(plan) {
    const action = { label: t('common.undo'), onPress: () => restorePlan(plan) };
    return runForPlan(archiving, plan, t('plans.archived', { name: plan.name }), { action });
  }

  return { archivePlan, restorePlan, isBusy: archiving.isBusy || restoring.isBusy };
}
