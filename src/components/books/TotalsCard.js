// Takings today, this month and in all, net of refunds. Each one sets the date filter.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isQueryLoaded } from '../../utils/getQueryStatus';
import { Card, Column, Row, Text, Touchable } from '..';
import { getMonth } from '../../../functions/domain/memberships/totals';
import { useFormat } from '../../hooks/useFormat';
import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getTotalsQuery } from '../../services/backend/books';

export default function TotalsCard({ today, allTimeQuery, onSelectPreset }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const gym = useOwnerGym();
  const todayQuery = useLiveDocument(getTotalsQuery(gym.id, today));
  const monthQuery = useLiveDocument(getTotalsQuery(gym.id, getMonth(today)));

  function renderTotal(preset, query, textProps) {
    const amountMinor = query.data?.netMinor ?? 0;
    return (
      <Touchable onPress={() => onSelectPreset(preset)}>
        <Text weight="bold" {...textProps}>
          {isQueryLoaded(query) ? formatMoney(amountMinor, gym.currency, { trimZeros: true }) : '–'}
        </Text>
        <Text variant="caption" tone="secondary" align={textProps.align}>
          {t(`books.ranges.${preset}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        {renderTotal('today', todayQuery, { variant: 'headline', tone: 'accent' })}
        <Column gap="sm" style={styles.periods}>
          {renderTotal('thisMonth', monthQuery, { variant: 'heading', align: 'end' })}
          {renderTotal('allTime', allTimeQuery, { variant: 'heading', align: 'end' })}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ periods: { marginStart: 'auto' } });
