// A result of getMembershipState() in a word or two.
import { useTranslation } from 'react-i18next';
import { Badge } from '..';

const STATE_STYLES = {
  active: { tone: 'success' },
  upcoming: { tone: 'accent' },
  frozen: { tone: 'info', icon: 'snow' },
  refunded: { tone: 'warning' },
};

export default function MembershipStateBadge({ state }) {
  const { t } = useTranslation();
  if (state === 'pending_payment') return <Badge tone="warning" label={t('passes.list.unpaid')} />;
  return <Badge tone="neutral" {...STATE_STYLES[state]} label={t(`memberships.states.${state}`)} />;
}
