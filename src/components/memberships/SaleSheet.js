// Sells or renews a plan for `customer`, or for a new customer when that is null.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, TextLink } from '..';
import { useHeldValue } from '../../hooks/useHeldValue';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useSaleAction } from '../../hooks/useSaleAction';
import { useSaleForm } from '../../hooks/useSaleForm';
import { useShowSuccess } from '../../hooks/useShowSuccess';
import { getCustomerQuery } from '../../services/backend/customers';
import NewCustomerFields from '../customers/NewCustomerFields';
import ArchivedPlanNotice from './ArchivedPlanNotice';
import SaleFields from './SaleFields';
import SaleSummary from './SaleSummary';

/** For a new customer, `searchText` prefills a field and `onSkipSale(typedCustomer)` offers to skip the plan. */
export default function SaleSheet({
  customer: initialCustomer = null,
  planId,
  searchText,
  onSold,
  onSkipSale,
  onClose,
}) {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const [chosenCustomer, setChosenCustomer] = useState(initialCustomer);
  const customerQuery = useLiveDocument(chosenCustomer && getCustomerQuery(chosenCustomer.id));
  const [customer, holdCustomerDuring] = useHeldValue(
    customerQuery.isLive ? (customerQuery.data ?? chosenCustomer) : chosenCustomer,
  );
  const saleForm = useSaleForm({ customer, initialPlanId: planId, searchText });
  const { form, sale, quote, request } = saleForm;
  const action = useSaleAction('sellMembership', quote);

  async function recordSale(values) {
    const buyer = customer ? { customerId: customer.id } : { customer: values.customer };
    const { ok, data } = await holdCustomerDuring(action.run({ ...request, ...buyer }));
    if (!ok) return;
    onClose();
    showSuccess(t('memberships.sale.success'), data.transactionId);
    onSold?.(data);
  }

  const footer = sale && (
    <>
      <Notice message={action.errorMessage} />
      <SaleSummary sale={sale} quote={quote} />
      <Button
        label={t('memberships.sale.submit')}
        size="large"
        isBusy={action.isBusy}
        onPress={form.handleSubmit(recordSale)}
      />
    </>
  );

  return (
    <Sheet
      title={
        customer
          ? t('memberships.sale.title', { name: customer.name })
          : t('memberships.sale.newCustomerTitle')
      }
      footer={footer}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      {!customer && <NewCustomerFields form={form} onUseExisting={setChosenCustomer} />}
      {!customer && onSkipSale && (
        <TextLink
          label={t('memberships.sale.skip')}
          icon="person-add-outline"
          onPress={() => onSkipSale(form.getValues('customer'))}
        />
      )}
      {customer?.lastPlanId && <ArchivedPlanNotice customer={customer} />}
      <SaleFields saleForm={saleForm} />
    </Sheet>
  );
}
