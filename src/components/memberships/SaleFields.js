// The plan, start, total and payment of a sale or plan change. `saleForm` comes from useSaleForm().
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCard, QueryState, Row } from '..';
import { PLAN_TEMPLATES } from '../../../functions/domain/listings/planForm';
import { usePlanText } from '../../hooks/usePlanText';
import PlanSheet from '../plans/PlanSheet';
import SalePaymentFields from './SalePaymentFields';
import SaleStartField from './SaleStartField';
import SaleTotalCard from './SaleTotalCard';

export default function SaleFields({ saleForm, isStartFixed = false }) {
  const { t } = useTranslation();
  const { formatPrice } = usePlanText();
  const [isCreatingPlan, setIsCreatingPlan] = useState(false);
  const { plansQuery, sale, quote, updateChoices } = saleForm;

  const newPlan = { ...PLAN_TEMPLATES.monthly, name: '' };
  const empty = {
    icon: 'pricetags-outline',
    title: t('memberships.sale.noPlansTitle'),
    message: t('memberships.sale.noPlansMessage'),
    action: { label: t('plans.new'), onPress: () => setIsCreatingPlan(true) },
  };

  return (
    <>
      <QueryState query={plansQuery} empty={empty}>
        {(plans) => (
          <>
            <Row role="radiogroup" aria-label={t('memberships.sale.plan')} align="stretch" isWrapping>
              {plans.map(({ id, name, priceMinor, currency }) => (
                <OptionCard
                  key={id}
                  layout="tile"
                  title={name}
                  value={formatPrice(priceMinor, currency)}
                  isSelected={id === sale.plan.id}
                  onPress={() => updateChoices({ planId: id })}
                />
              ))}
            </Row>
            <SaleStartField saleForm={saleForm} isFixed={isStartFixed} />
            <SaleTotalCard saleForm={saleForm} />
            {quote.totalMinor > 0 && <SalePaymentFields saleForm={saleForm} />}
          </>
        )}
      </QueryState>
      {isCreatingPlan && <PlanSheet plan={newPlan} onClose={() => setIsCreatingPlan(false)} />}
    </>
  );
}
