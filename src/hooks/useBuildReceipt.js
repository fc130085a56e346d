import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/**
 * Returns a function from a paid transaction to the content that the screen, the printout and the shared text
 * all show: `{ title, gymName, gymAddress, amount, state, sections }`, each section a list of `{ label, value }`.
 */
export function useBuildReceipt() {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatMoney } = useFormat();

  function listFacts({ paidAt, timeZone, customerName, method, sale }) {
    const period = sale && { start: formatDate(sale.startDate), end: formatDate(sale.endDate) };
    return [
      { label: t('memberships.receipt.date'), value: formatDateTime(paidAt, timeZone) },
      customerName && { label: t('memberships.receipt.member'), value: customerName },
      { label: t('memberships.receipt.method'), value: t(`memberships.methods.${method}`) },
      period && { label: t('memberships.receipt.validFrom'), value: period.start },
      period && { label: t('memberships.receipt.validUntil'), value: period.end },
    ];
  }

  function listCharges({ sale, planName, amountMinor }, buildLine) {
    if (!sale) return [buildLine(t('memberships.openingBalance'), amountMinor)];
    return [
      buildLine(planName, sale.priceMinor),
      sale.discountMinor > 0 && buildLine(t('memberships.sale.discount'), -sale.discountMinor),
      sale.joiningFeeMinor > 0 && buildLine(t('memberships.sale.joiningFee'), sale.joiningFeeMinor),
      sale.creditMinor > 0 && buildLine(t('memberships.sale.credit'), -sale.creditMinor),
      buildLine(t('memberships.sale.total'), sale.totalMinor),
    ];
  }

  function listPayments({ amountMinor, owedAfterMinor, refunds, voidedAt, timeZone }, buildLine) {
    const refundLines = refunds
      .filter(({ status }) => status !== 'failed')
      .map(({ date, amountMinor: refundMinor }) => {
        const label = date
          ? t('memberships.receipt.refundedOn', { date: formatDate(date) })
          : t('memberships.receipt.refundPending');
        return buildLine(label, -refundMinor);
      });
    return [
      { ...buildLine(t('memberships.receipt.paid'), amountMinor), isStrong: true },
      owedAfterMinor > 0 && buildLine(t('memberships.receipt.leftToPay'), owedAfterMinor),
      ...refundLines,
      voidedAt && { label: t('memberships.receipt.voidedOn'), value: formatDateTime(voidedAt, timeZone) },
    ];
  }

  return (transaction) => {
    const { receiptNumber, gymName, gymAddress, amountMinor, currency, state } = transaction;
    const buildLine = (label, lineMinor) => ({ label, value: formatMoney(lineMinor, currency) });
    const sections = [
      listFacts(transaction),
      listCharges(transaction, buildLine),
      listPayments(transaction, buildLine),
    ];
    return {
      title: t('memberships.receipt.numbered', { number: receiptNumber }),
      gymName,
      gymAddress,
      amount: formatMoney(amountMinor, currency),
      state: t(`memberships.receipt.states.${state}`),
      sections: sections.map((lines) => lines.filter(Boolean)),
    };
  };
}
