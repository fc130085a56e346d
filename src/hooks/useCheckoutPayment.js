// The payment of the Checkout screen. Its id is a route parameter, so it survives the trip to the provider.
import { useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { getReceiptQuery } from '../services/backend/memberships';
import { getPendingPaymentsQuery } from '../services/backend/payments';
import { openHostedPage } from '../services/device/hostedPage';
import { useSession } from '../stores/session';
import { useAction } from './useAction';
import { useLiveDocument, useLiveList } from './useLiveQuery';

/** `outcome` says how the provider's page ended: 'submitted', 'closed', or undefined if that is unknown. */
export function useCheckoutPayment({ gymId, planId, transactionId, outcome }, onPurchased) {
  const navigation = useNavigation();
  const userId = useSession((state) => state.userId);
  const payment = useLiveDocument(transactionId ? getReceiptQuery(transactionId) : null);
  const pendingPayments = useLiveList(getPendingPaymentsQuery(userId, gymId));
  const create = useAction('createCheckout', { generatedIds: ['qrToken'] });
  const resume = useAction('resumeCheckout');
  const cancel = useAction('cancelCheckout');
  const returnUrl = createURL(`checkout/${gymId}/${planId}`);

  async function showPaymentPage(session) {
    navigation.setParams({ transactionId: session.transactionId, outcome: undefined });
    const pageOutcome = await openHostedPage(session.url, returnUrl);
    if (pageOutcome) navigation.setParams({ outcome: pageOutcome });
  }

  async function startPayment(order) {
    const result = await create.run({ ...order, gymId, planId, returnUrl });
    if (result.ok && result.data.url) await showPaymentPage(result.data);
    else if (result.ok) onPurchased(result.data.membershipId);
    return result;
  }

  async function resumePayment() {
    const { ok, data } = await resume.run({ transactionId, returnUrl });
    if (ok) await showPaymentPage(data);
  }

  async function cancelPayment() {
    const { ok, data } = await cancel.run({ transactionId });
    navigation.setParams({ outcome: ok && !data.isClosed ? 'submitted' : undefined });
  }

  // Picks up a payment that was left open when the app closed.
  const pendingId = pendingPayments.isLive ? pendingPayments.data[0]?.id : undefined;
  useEffect(() => {
    if (pendingId) navigation.setParams({ transactionId: pendingId });
  }, [pendingId, navigation]);

  const handlePageClosed = useEffectEvent(cancelPayment);
  useEffect(() => {
    if (outcome === 'closed') handlePageClosed();
  }, [outcome]);

  const handlePurchased = useEffectEvent(onPurchased);
  const paidMembershipId = payment.data?.paidAt ? payment.data.membershipId : null;
  useEffect(() => {
    if (paidMembershipId) handlePurchased(paidMembershipId);
  }, [paidMembershipId]);

  return {
    payment,
    start: { ...create, run: startPayment },
    resume: { ...resume, run: resumePayment },
    cancel: { ...cancel, run: cancelPayment },
  };
}
