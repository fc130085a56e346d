// Creates or edits a plan. A `plan` without an id only supplies the starting values.
import { useTranslation } from 'react-i18next';
import { Sheet, showToast, SubmitButton } from '..';
import { createPlanFormSchema, getPlanFormValues } from '../../../functions/domain/listings/planForm';
import { useAction } from '../../hooks/useAction';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useZodForm } from '../../hooks/useZodForm';
import PlanFields from './PlanFields';
import PlanSwitches from './PlanSwitches';

export default function PlanSheet({ plan, onClose }) {
  const { t, i18n } = useTranslation();
  const { id: gymId, currency, status } = useOwnerGym();
  const action = useAction(plan.id ? 'updatePlan' : 'createPlan');
  const initialPlan = plan.needsPrice ? { ...plan, priceMinor: undefined } : plan;
  const schema = createPlanFormSchema(currency, i18n.language);
  const { control, formState, handleSubmit } = useZodForm(schema, {
    defaultValues: getPlanFormValues(initialPlan, currency, i18n.language),
  });

  async function savePlan(fields) {
    const { ok } = await action.run({ gymId, planId: plan.id, currency, ...fields });
    if (!ok) return;
    onClose();
    const staysArchived = plan.status === 'archived' && !plan.needsPrice;
    const isLive = status === 'published' && fields.listed && !staysArchived;
    showToast(isLive ? t('plans.savedLive') : t('plans.saved'));
  }

  const footer = (
    <SubmitButton
      action={action}
      label={plan.needsPrice ? t('plans.saveAndRestore') : t('plans.save')}
      onPress={handleSubmit(savePlan)}
    />
  );

  return (
    <Sheet
      title={plan.id ? t('plans.edit') : t('plans.new')}
      subtitle={plan.id ? t('plans.editHint') : undefined}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <PlanFields control={control} schema={schema} currency={currency} />
      <PlanSwitches control={control} wasOnlineSellable={Boolean(plan.onlineSellable)} />
    </Sheet>
  );
}
