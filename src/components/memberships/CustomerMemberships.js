// The memberships and balance on a customer's record, with every action on them.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, QueryState, Row, Skeleton, Text, TextLink } from '..';
import { isOpen } from '../../../functions/domain/memberships/membershipState';
import { sortByField } from '../../../functions/domain/memberships/schedule';
import { RADII, SPACING } from '../../constants/theme';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useLoadMoreWhile } from '../../hooks/useLoadMoreWhile';
import { useMembershipText } from '../../hooks/useMembershipText';
import { getCustomerMembershipsQuery } from '../../services/backend/memberships';
import BalanceCard from './BalanceCard';
import MembershipCard from './MembershipCard';
import PastMembershipsSheet from './PastMembershipsSheet';

/** `onOpenSheet({ name, membership? })` requests one of MembershipSheets. */
export default function CustomerMemberships({ customer, onOpenSheet }) {
  const { t } = useTranslation();
  const { today } = useMembershipText();
  const query = useLiveList(getCustomerMembershipsQuery(customer.gymId, customer.id));
  const [isPastVisible, setIsPastVisible] = useState(false);
  // Failed checkouts and voided sales can end later than the current terms and fill the first page.
  const isTermMissing = ({ membershipId }) => !query.data.some(({ id }) => id === membershipId);
  useLoadMoreWhile(query, customer.terms.some(isTermMissing));

  const soldMemberships = query.data.filter(({ soldAt }) => soldAt !== null);
  const hasCard = (membership) => isOpen(membership, today) || membership.id === customer.lastMembershipId;
  const cardMemberships = sortByField(soldMemberships.filter(hasCard), 'startDate');
  const pastMemberships = soldMemberships.filter((membership) => !hasCard(membership));
  const sellAction = {
    label: t('memberships.actions.sell'),
    icon: 'add',
    onPress: () => onOpenSheet({ name: 'sell' }),
  };

  return (
    <Column>
      {customer.owedMinor > 0 && (
        <BalanceCard owedMinor={customer.owedMinor} onAction={(name) => onOpenSheet({ name })} />
      )}
      <QueryState
        isInline
        query={query.status === 'empty' ? { ...query, status: 'ready' } : query}
        skeleton={<Skeleton height={160} radius={RADII.lg} />}
      >
        {cardMemberships.map((membership) => (
          <MembershipCard
            key={membership.id}
            membership={membership}
            isLast={membership.id === customer.lastMembershipId}
            isExpiring={customer.standing === 'expiring'}
            onAction={(name) => onOpenSheet({ name, membership })}
          />
        ))}
        {cardMemberships.length === 0 && (
          <Card gap="gap">
            <Text variant="heading">{t('memberships.card.none')}</Text>
            <Button {...sellAction} />
          </Card>
        )}
        {soldMemberships.length > 0 && (
          <Row justify="space-between" isWrapping style={styles.links}>
            {cardMemberships.length > 0 && <TextLink {...sellAction} />}
            {(pastMemberships.length > 0 || query.hasMore) && (
              <TextLink
                label={t('memberships.past')}
                icon="time-outline"
                onPress={() => setIsPastVisible(true)}
              />
            )}
          </Row>
        )}
      </QueryState>
      {isPastVisible && (
        <PastMembershipsSheet
          query={query}
          memberships={pastMemberships}
          onSelect={(membership) => onOpenSheet({ name: 'menu', membership })}
          onClose={() => setIsPastVisible(false)}
        />
      )}
    </Column>
  );
}

// The links' touch targets are taller than their text, so they take back some of the column's gap.
const styles = StyleSheet.create({ links: { marginVertical: -SPACING.sm, paddingHorizontal: SPACING.xs } });
