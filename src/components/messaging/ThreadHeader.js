// Who a thread is with. It leads to the gym's listing, or to the person's customer record.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Column, IconButton, Row, Text, Touchable } from '..';
import { SPACING } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useStyles } from '../../hooks/useTheme';
import StandingBadge from '../customers/StandingBadge';
import AddCustomerRow from './AddCustomerRow';

function getLink(t, gym, customer) {
  if (customer) {
    return {
      label: t('messaging.thread.openRecord'),
      screenName: 'Customer',
      params: { customerId: customer.id },
    };
  }
  return gym && { label: t('messaging.thread.viewGym'), screenName: 'GymDetail', params: { gymId: gym.id } };
}

export default function ThreadHeader({ threadKey, name, thread, gym, customerQuery, hasBack, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const goBack = useGoBack();
  const openScreen = useOpenScreen();
  const [customer] = customerQuery.data;
  const link = getLink(t, gym, customer);
  const hasRecipient = thread !== null && !thread.isMemberDeleted;
  const canAddCustomer = hasRecipient && threadKey.role === 'owner' && customerQuery.status === 'empty';

  const identity = (
    <>
      <Avatar name={name} source={gym?.photos[0]?.cardUrl} />
      <Column gap={0} align="flex-start" isFlexible>
        <Row style={styles.nameRow}>
          <Text variant="bodyStrong" isHeading isUserText numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {thread?.isMemberDeleted ? t('messaging.deletedUser') : (name ?? t('messaging.thread.title'))}
          </Text>
          {customer && <StandingBadge customer={customer} />}
        </Row>
        {link && (
          <Text variant="small" tone="accent" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {link.label}
          </Text>
        )}
      </Column>
    </>
  );

  return (
    <View style={styles.header}>
      <Row style={styles.bar}>
        {hasBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
        {link ? (
          <Touchable
            role="link"
            onPress={() => openScreen(link.screenName, link.params)}
            style={styles.identity}
          >
            {identity}
          </Touchable>
        ) : (
          <View style={styles.identity}>{identity}</View>
        )}
        {hasRecipient && (
          <IconButton icon="ellipsis-horizontal" label={t('messaging.thread.options')} onPress={onOpenMenu} />
        )}
      </Row>
      {canAddCustomer && <AddCustomerRow thread={thread} />}
    </View>
  );
}

const createStyles = (palette) => ({
  header: {
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  bar: { minHeight: 64 },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  nameRow: { maxWidth: '100%' },
});
