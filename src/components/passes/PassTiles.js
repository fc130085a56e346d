// What is left on a membership, and how often the member has come to its gym.
import { useTranslation } from 'react-i18next';
import { isQueryLoaded } from '../../utils/getQueryStatus';
import { Row, StatTile } from '..';
import { countDaysLeft } from '../../../functions/domain/desk/memberPasses';
import { getMonthStart } from '../../../functions/domain/desk/visitCharts';
import { getVisitsLeft, isOpen } from '../../../functions/domain/memberships/membershipState';
import { useFormat } from '../../hooks/useFormat';
import { useLiveList } from '../../hooks/useLiveQuery';
import { getMonthVisitsQuery } from '../../services/backend/desk';

export default function PassTiles({ membership, gymMemberships, visitScope, today, onOpenVisits }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const monthVisits = useLiveList(getMonthVisitsQuery(visitScope, getMonthStart(today)));
  const visitsLeft = isOpen(membership, today) ? getVisitsLeft(membership) : null;
  const count = visitsLeft ?? countDaysLeft(membership, today);
  const totalVisitCount = gymMemberships.reduce((sum, { visitsUsed }) => sum + visitsUsed, 0);

  return (
    <Row align="stretch">
      <StatTile
        icon={visitsLeft === null ? 'calendar' : 'ticket'}
        value={formatNumber(count)}
        label={
          visitsLeft === null
            ? t('passes.tiles.daysLeft', { count })
            : t('passes.tiles.visitsLeft', { count })
        }
      />
      <StatTile
        icon="flame"
        tone="warning"
        value={isQueryLoaded(monthVisits) ? formatNumber(monthVisits.data.length) : '–'}
        label={t('passes.tiles.thisMonth')}
        onPress={onOpenVisits}
      />
      <StatTile
        icon="barbell"
        tone="success"
        value={formatNumber(totalVisitCount)}
        label={t('passes.tiles.total', { count: totalVisitCount })}
        onPress={onOpenVisits}
      />
    </Row>
  );
}
