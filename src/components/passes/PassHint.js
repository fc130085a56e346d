// The line under a pass: how to use it, or why it does not admit its holder today.
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '..';
import { findOpenFreeze, isOpen } from '../../../functions/domain/memberships/membershipState';
import { useFormat } from '../../hooks/useFormat';

export default function PassHint({ membership, today }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { startDate, cancelledAt, owedMinor, currency } = membership;
  const isStillOpen = isOpen(membership, today);
  const freeze = isStillOpen && findOpenFreeze(membership, today);

  function getHint() {
    if (!isStillOpen) return t('passes.pass.over');
    return startDate > today
      ? t('passes.pass.worksFrom', { date: formatDate(startDate) })
      : t('passes.pass.hint');
  }

  return (
    <>
      <Text variant="caption" tone="secondary" align="center">
        {getHint()}
      </Text>
      {freeze && (
        <Notice
          tone="info"
          icon="snow"
          message={t('passes.pass.frozen', {
            start: formatDate(freeze.startDate),
            end: formatDate(freeze.endDate),
          })}
        />
      )}
      {isStillOpen && cancelledAt !== null && (
        <Notice tone="warning" message={t('memberships.card.cancelled')} />
      )}
      {owedMinor > 0 && (
        <Notice
          tone="warning"
          message={t('passes.pass.owed', { amount: formatMoney(owedMinor, currency) })}
        />
      )}
    </>
  );
}
