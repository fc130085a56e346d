// Replaces a membership with another plan today, with credit for what is unused.
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryState, Sheet } from '..';
import { changePlan, quotePlanChange } from '../../../functions/domain/memberships/planChange';
import { previewRule } from '../../../functions/domain/memberships/preview';
import { useCustomerAccount } from '../../hooks/useCustomerAccount';
import { useHeldValue } from '../../hooks/useHeldValue';
import { useMembershipText } from '../../hooks/useMembershipText';
import { useNow } from '../../hooks/useNow';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useSaleAction } from '../../hooks/useSaleAction';
import { useSaleForm } from '../../hooks/useSaleForm';
import { useShowSuccess } from '../../hooks/useShowSuccess';
import ChangePreview from './ChangePreview';
import SaleFields from './SaleFields';

/** `onChangeAtEnd(planId)` sells the plan as a renewal, which is offered when the credit exceeds its price. */
export default function ChangePlanSheet({ customer, membership, onChangeAtEnd, onClose }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const now = useNow();
  const { today } = useMembershipText();
  const showSuccess = useShowSuccess();
  const accountQuery = useCustomerAccount(customer.id);
  const [account, holdAccountDuring] = useHeldValue(accountQuery.data);
  const liveMembership = account?.memberships.find(({ id }) => id === membership.id);
  const planChange = liveMembership && quotePlanChange(account, liveMembership, today);
  const saleForm = useSaleForm({ customer, excludedPlanId: membership.planId, planChange });
  const { form, sale, quote, request } = saleForm;
  const action = useSaleAction('changePlan', quote);
  const target = { customerId: customer.id, membershipId: membership.id };
  const preview = account && sale && previewRule(changePlan, account, { ...sale, ...target }, { gym, now });

  async function submitChange() {
    const { ok, data } = await holdAccountDuring(action.run({ ...request, ...target }));
    if (!ok) return;
    onClose();
    showSuccess(t('memberships.changePlan.success'), data.transactionId);
  }

  const changeAtEndFooter = (
    <>
      <Notice tone="info" message={t('errors.credit_exceeds_price')} />
      <Button
        label={t('memberships.changePlan.atEnd')}
        size="large"
        onPress={() => onChangeAtEnd(sale.plan.id)}
      />
    </>
  );
  const changeNowFooter = preview && (
    <>
      <ChangePreview preview={preview} />
      {!preview.error && <Notice message={action.errorMessage} />}
      <Button
        label={t('memberships.changePlan.submit')}
        size="large"
        isBusy={action.isBusy}
        isDisabled={Boolean(preview.error)}
        onPress={form.handleSubmit(submitChange)}
      />
    </>
  );

  return (
    <Sheet
      title={t('memberships.changePlan.title')}
      subtitle={t('memberships.changePlan.subtitle', { plan: membership.plan.name })}
      footer={preview?.error?.reason === 'credit_exceeds_price' ? changeAtEndFooter : changeNowFooter}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <QueryState query={accountQuery}>
        <SaleFields saleForm={saleForm} isStartFixed />
      </QueryState>
    </Sheet>
  );
}
