// Takings today, this month and in all, net of refunds. A tile sets the date filter.
import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '..';
import { getMonth } from '../../../functions/domain/memberships/totals';
import { useFormat } from '../../hooks/useFormat';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { hasTotals } from '../../hooks/useRangeTotals';
import { getTotalsQuery } from '../../services/backend/books';

export default function TotalsTiles({ today, allTimeQuery, onSelectPreset }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const gym = useOwnerGym();
  const todayQuery = useLiveDocument(getTotalsQuery(gym.id, today));
  const monthQuery = useLiveDocument(getTotalsQuery(gym.id, getMonth(today)));
  const queriesByPreset = { today: todayQuery, thisMonth: monthQuery, allTime: allTimeQuery };

  return (
    <Row align="stretch">
      {Object.entries(queriesByPreset).map(([preset, query]) => (
        <StatTile
          key={preset}
          value={
            hasTotals(query) ? formatMoney(query.data?.netMinor ?? 0, gym.currency, { trimZeros: true }) : '–'
          }
          label={t(`books.ranges.${preset}`)}
          onPress={() => onSelectPreset(preset)}
        />
      ))}
    </Row>
  );
}
