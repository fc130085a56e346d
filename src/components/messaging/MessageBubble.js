// One message: its photo, its text and, at the end of a group, its time or delivery status.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '..';
import { RADII, SPACING } from '../../constants/theme';
import { useStyles } from '../../hooks/useTheme';
import { useOutbox } from '../../stores/outbox';
import MessagePhoto from './MessagePhoto';
import MessageStatus from './MessageStatus';

function MessageBubble({ message, isOwn, endsGroup, onSelect, onOpenPhoto }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { text, photo, status, senderId } = message;
  const selectMessage = () => onSelect(message.id);
  const retryMessage = () => useOutbox.getState().outbox.retryThread(message.threadId);
  const handlePress = status === 'failed' ? retryMessage : selectMessage;
  const tailStyle = endsGroup && (isOwn ? styles.ownTail : styles.receivedTail);

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {!text && !photo && (
        <View style={[styles.bubble, styles.deletedBubble, tailStyle]}>
          <Text tone="secondary">
            {senderId ? t('messaging.message.removed') : t('messaging.deletedUser')}
          </Text>
        </View>
      )}
      {photo && (
        <Touchable
          label={photo.id ? t('messaging.message.openPhoto') : t('messaging.photo')}
          onPress={photo.id ? () => onOpenPhoto(photo) : handlePress}
          onLongPress={selectMessage}
        >
          <MessagePhoto message={message} />
        </Touchable>
      )}
      {text !== '' && (
        <Touchable
          onPress={handlePress}
          onLongPress={selectMessage}
          style={[styles.bubble, isOwn && styles.ownBubble, tailStyle]}
        >
          <Text tone={isOwn ? 'onAccent' : 'default'} align="auto" isUserText>
            {text}
          </Text>
        </Touchable>
      )}
      {(endsGroup || status === 'failed') && (
        <MessageStatus message={message} isOwn={isOwn} onRetry={retryMessage} onOpenOptions={selectMessage} />
      )}
    </View>
  );
}

export default memo(MessageBubble);

const createStyles = (palette) => ({
  message: {
    width: '82%',
    maxWidth: 520,
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    gap: 3,
    marginBottom: 3,
  },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.xl,
    backgroundColor: palette.isDark ? palette.card : palette.tints.neutral,
  },
  ownBubble: { backgroundColor: palette.accent },
  deletedBubble: { borderWidth: 1, borderColor: palette.lineStrong, backgroundColor: 'transparent' },
  ownTail: { borderBottomEndRadius: SPACING.xs },
  receivedTail: { borderBottomStartRadius: SPACING.xs },
});
