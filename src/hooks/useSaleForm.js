import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { convertSearchToDetails } from '../../functions/domain/customers/search';
import { isDayPass, isPack } from '../../functions/domain/memberships/membershipState';
import { quoteSale } from '../../functions/domain/memberships/sale';
import { createSaleFormSchema } from '../../functions/domain/memberships/formSchemas';
import { summarizeMemberships } from '../../functions/domain/memberships/summary';
import { useFormat } from './useFormat';
import { useToday } from './useNow';
import { useOwnerGym } from './useOwnerGym';
import { useOwnerPlans } from './useOwnerPlans';
import { useZodForm } from './useZodForm';

const DEFAULT_VALUES = { discountValue: '', paidMinor: null };

// A null startDate follows the default. `payment` is a desk method or 'later'.
const DEFAULT_CHOICES = { startDate: null, discountType: null, waiveJoiningFee: false, payment: 'cash' };

function selectPlan(plans, planId) {
  const isRegular = (plan) => !plan.isTrial && !isDayPass(plan) && !isPack(plan);
  return plans.find(({ id }) => id === planId) ?? plans.find(isRegular) ?? plans[0] ?? null;
}

function useSellablePlans(summary, excludedPlanId) {
  const query = useOwnerPlans();
  const data = query.data.filter(
    ({ id, isTrial }) => id !== excludedPlanId && !(isTrial && summary.hasUsedTrial),
  );
  return { ...query, data, status: query.status === 'ready' && data.length === 0 ? 'empty' : query.status };
}

/**
 * The state of a sale or plan change. `customer` is null for a new one, and `planChange` is a result of
 * quotePlanChange(). `sale` is the input of the rule; it and `quote` are null while there is no plan.
 */
export function useSaleForm({ customer, initialPlanId, excludedPlanId, planChange, searchText = '' }) {
  const gym = useOwnerGym();
  const today = useToday(gym.timeZone);
  const { language } = useFormat();
  const summary = customer ?? summarizeMemberships([], today);
  const plansQuery = useSellablePlans(summary, excludedPlanId);
  const [choices, setChoices] = useState({
    ...DEFAULT_CHOICES,
    planId: initialPlanId ?? customer?.lastPlanId,
  });
  const { planId, startDate, discountType, waiveJoiningFee, payment } = choices;
  const schema = createSaleFormSchema({ gym, language, discountType, isNewCustomer: !customer });
  const form = useZodForm(schema, {
    defaultValues: { ...DEFAULT_VALUES, customer: convertSearchToDetails(searchText) },
  });
  const [discountText, paidText] = useWatch({ control: form.control, name: ['discountValue', 'paidMinor'] });

  const plan = selectPlan(plansQuery.data, planId);
  const discountValue = schema.shape.discountValue.safeParse(discountText).data;
  const saleFields = {
    startDate,
    waiveJoiningFee,
    discount: discountValue ? { type: discountType, value: discountValue } : null,
    method: payment === 'later' ? 'cash' : payment,
  };
  const quote = plan && quoteSale(summary, { ...saleFields, ...planChange, plan }, today);
  const isPaidNow = payment !== 'later' && quote?.totalMinor > 0;
  const paidMinor = isPaidNow ? (schema.shape.paidMinor.safeParse(paidText).data ?? null) : 0;

  return {
    form,
    choices,
    summary,
    plansQuery,
    quote,
    sale: plan && { ...saleFields, paidMinor, plan },
    request: plan && { ...saleFields, paidMinor, gymId: gym.id, planId: plan.id },
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
  };
}
