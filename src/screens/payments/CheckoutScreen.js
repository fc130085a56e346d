// Buys a plan online: the order, then the state of its payment, then the pass.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, showToast } from '../../components';
import CheckoutForm from '../../components/payments/CheckoutForm';
import PendingPaymentView from '../../components/payments/PendingPaymentView';
import { useCheckoutPayment } from '../../hooks/useCheckoutPayment';
import { useFetch } from '../../hooks/useFetch';
import { translateError } from '../../i18n/translateError';
import { getCheckoutOfferQuery } from '../../services/backend/payments';
import { playSuccessHaptic } from '../../services/device/haptics';
import { isQueryLoaded } from '../../utils/getQueryStatus';

const OFFER_REFUSALS = ['not_sold_online', 'payments_unavailable', 'renewal_not_open', 'trial_already_used'];

export default function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { gymId, planId } = route.params;
  const offer = useFetch(getCheckoutOfferQuery(gymId, planId));
  const [choices, setChoices] = useState({ startDate: null, marketingConsent: false });

  const checkout = useCheckoutPayment(route.params, (membershipId) => {
    playSuccessHaptic();
    showToast(t('payments.checkout.purchased'));
    navigation.replace('Pass', { membershipId });
  });
  const payment = checkout.payment.data;

  async function submitOrder(order) {
    const { ok, error } = await checkout.start.run(order);
    // A refusal can mean that the price or the dates changed.
    if (!ok && error.reason !== 'offline') offer.retry();
  }

  if (payment?.status === 'pending' && !checkout.start.isBusy) {
    return <PendingPaymentView checkout={checkout} isSubmitted={route.params.outcome === 'submitted'} />;
  }

  if (
    OFFER_REFUSALS.includes(offer.error?.reason) &&
    checkout.payment.status !== 'loading' &&
    !payment?.paidAt
  ) {
    return (
      <Screen title={t('payments.checkout.title')} width="narrow">
        <EmptyState
          icon="calendar-outline"
          title={t('payments.checkout.unavailable')}
          message={translateError(t, offer.error)}
          action={{
            label: t('payments.checkout.viewGym'),
            onPress: () => navigation.popTo('GymDetail', { gymId }),
          }}
        />
      </Screen>
    );
  }

  // The form must not invite a second payment while the state of the first is unknown.
  const unresolvedQuery = [checkout.payment, offer].find((query) => !isQueryLoaded(query));
  if (unresolvedQuery) {
    return (
      <Screen title={t('payments.checkout.title')} width="narrow">
        <QueryState query={unresolvedQuery} />
      </Screen>
    );
  }

  return (
    <CheckoutForm
      offer={offer.data}
      choices={choices}
      failedPayment={payment?.status === 'failed' ? payment : null}
      action={checkout.start}
      onChange={(changes) => setChoices({ ...choices, ...changes })}
      onSubmit={submitOrder}
    />
  );
}
