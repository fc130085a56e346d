// Takings today, this month and in all, net of refunds. Each one sets the date filter.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider, Row, Text, Touchable } from '..';
import { getMonth } from '../../../functions/domain/memberships/totals';
import { useFormat } from '../../hooks/useFormat';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getTotalsQuery } from '../../services/backend/books';
import { isQueryLoaded } from '../../utils/getQueryStatus';

export default function TotalsCard({ today, allTimeQuery, onSelectPreset }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const gym = useOwnerGym();
  const todayQuery = useLiveDocument(getTotalsQuery(gym.id, today));
  const monthQuery = useLiveDocument(getTotalsQuery(gym.id, getMonth(today)));

  function renderTotal(preset, query, textProps) {
    const amountMinor = query.data?.netMinor ?? 0;
    return (
      <Touchable onPress={() => onSelectPreset(preset)} style={styles.total}>
        <Text weight="bold" {...textProps}>
          {isQueryLoaded(query) ? formatMoney(amountMinor, gym.currency, { trimZeros: true }) : '–'}
        </Text>
        <Text variant="caption" tone="secondary">
          {t(`books.ranges.${preset}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card gap="sm">
      {renderTotal('today', todayQuery, { variant: 'headline', tone: 'accent' })}
      <Divider />
      <Row gap="md" isWrapping>
        {renderTotal('thisMonth', monthQuery, { variant: 'heading' })}
        {renderTotal('allTime', allTimeQuery, { variant: 'heading' })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { minWidth: '45%' } });
