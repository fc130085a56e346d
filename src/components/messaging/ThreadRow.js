// One thread in Messages or Inbox: who it is with, its last message and what is unread or unsent.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Column, CountBadge, Icon, Row, Text, Touchable } from '..';
import { BLOCKED_BY_FIELDS, UNREAD_FIELDS } from '../../../functions/domain/messaging/threads';
import { isLeftToRightText, startsRightToLeft } from '../../../functions/domain/textDirection';
import { SPACING } from '../../constants/theme';
import { useLiveList } from '../../hooks/useLiveQuery';
import { getThreadCustomerQuery } from '../../services/backend/messaging';
import StandingBadge from '../customers/StandingBadge';
import SelectionMark from '../SelectionMark';

function getPreview(t, thread, role) {
  const preview = thread.lastMessagePreview || (thread.lastMessageHasPhoto ? t('messaging.photo') : '');
  if (!preview || thread.lastSenderRole !== role) return preview;
  const ownPreview = t('messaging.ownPreview', { preview });
  // The mark gives the line the message's direction, so that truncation removes its end and not its start.
  return startsRightToLeft(ownPreview) && isLeftToRightText(preview) ? `\u200e${ownPreview}` : ownPreview;
}

function getTimeLabel(t, { queueStatus }, time, isUnread) {
  if (queueStatus === 'failed') return { text: t('messaging.status.notSent'), tone: 'danger' };
  if (queueStatus === 'sending') return { text: t('messaging.status.sending'), tone: 'secondary' };
  return { text: time, tone: isUnread ? 'accent' : 'secondary' };
}

export default function ThreadRow({ thread, role, time, isSelected, onPress }) {
  const { t } = useTranslation();
  const isOwner = role === 'owner';
  const [customer] = useLiveList(isOwner ? getThreadCustomerQuery(thread) : null).data;
  const name = isOwner ? thread.memberName : thread.gymName;
  const unreadCount = thread[UNREAD_FIELDS[role]];
  const isUnread = unreadCount > 0;
  const isBlocked = thread[BLOCKED_BY_FIELDS[role]];
  const timeLabel = getTimeLabel(t, thread, time, isUnread);

  return (
    <Touchable isSelected={isSelected || undefined} onPress={onPress} style={styles.row}>
      {isSelected && <SelectionMark />}
      <Avatar name={name} source={isOwner ? null : thread.gymPhotoUrl} size={48} />
      <Column gap={2} isFlexible>
        <Row style={styles.line}>
          <Row isFlexible>
            <Text variant="bodyStrong" isUserText numberOfLines={1}>
              {thread.isMemberDeleted ? t('messaging.deletedUser') : (name ?? t('messaging.thread.title'))}
            </Text>
            {isBlocked ? (
              <Badge label={t('messaging.blocked')} tone="neutral" />
            ) : (
              customer && <StandingBadge customer={customer} />
            )}
          </Row>
          <Text variant="small" tone={timeLabel.tone} style={styles.time}>
            {timeLabel.text}
          </Text>
        </Row>
        <Row gap="xs" style={styles.line}>
          {thread.lastMessageHasPhoto && <Icon name="image-outline" size={16} tone="secondary" />}
          <Text
            variant={isUnread ? 'label' : 'caption'}
            tone={isUnread ? 'default' : 'secondary'}
            isUserText
            numberOfLines={1}
          >
            {getPreview(t, thread, role)}
          </Text>
          {isUnread && (
            <View role="img" aria-label={t('messaging.unread', { count: unreadCount })} style={styles.count}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
    paddingHorizontal: SPACING.md,
  },
  line: { minHeight: 24 },
  time: { flexShrink: 0 },
  count: { marginStart: 'auto' },
});
