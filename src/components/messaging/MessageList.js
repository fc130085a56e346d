// A thread's bubbles with day separators. The list is inverted, so its end is the oldest loaded message.
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Column, QueryState, Skeleton, Text } from '..';
import { RADII, SPACING } from '../../constants/theme';
import { useMessageDates } from '../../hooks/useMessageDates';
import { usePalette } from '../../hooks/useTheme';
import { groupMessages } from '../../utils/groupMessages';
import PhotoGallery from '../discover/PhotoGallery';
import ChatPhoto from './ChatPhoto';
import MessageActionSheet from './MessageActionSheet';
import MessageBubble from './MessageBubble';

// A new message scrolls the list only if the reader is near the newest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
// FlatList never unmounts its initial rows, and by default keeps 21 screens of rows mounted.
const INITIAL_ROW_COUNT = 10;
const MOUNTED_SCREEN_COUNT = 3;

function renderFullPhoto(photo, imageProps) {
  return <ChatPhoto photo={photo} isFullSize {...imageProps} />;
}

export default function MessageList({ query, messages, role, onReport }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDay } = useMessageDates();
  const listRef = useRef(null);
  const [selectedMessageId, setSelectedMessageId] = useState(null);
  const [openPhoto, setOpenPhoto] = useState(null);
  const rows = useMemo(() => groupMessages(messages), [messages]);
  const selectedMessage = messages.find(({ id }) => id === selectedMessageId);
  const newestOwnMessageId = messages[0]?.senderRole === role ? messages[0].id : null;

  useEffect(() => {
    if (newestOwnMessageId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOwnMessageId]);

  if (rows.length === 0) {
    return (
      <QueryState
        query={query}
        empty={{
          icon: 'chatbubble-ellipses-outline',
          title: t('messaging.thread.emptyTitle'),
          message: t(`messaging.thread.emptyMessage.${role}`),
        }}
        skeleton={
          <Column justify="flex-end" isFlexible style={styles.content}>
            <Skeleton width="60%" height={64} radius={RADII.xl} />
            <Skeleton width="50%" height={44} radius={RADII.xl} style={styles.ownSkeleton} />
          </Column>
        }
      />
    );
  }

  function renderRow({ item: { message, date, startsDay, endsGroup } }) {
    return (
      <View>
        {startsDay && (
          <Text variant="smallStrong" tone="secondary" align="center" style={styles.day}>
            {formatDay(date)}
          </Text>
        )}
        <MessageBubble
          message={message}
          isOwn={message.senderRole === role}
          endsGroup={endsGroup}
          onSelect={setSelectedMessageId}
          onOpenPhoto={setOpenPhoto}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ message }) => message.id}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        onEndReached={query.hasMore ? query.loadMore : undefined}
        onEndReachedThreshold={0.3}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          query.hasMore ? (
            <ActivityIndicator aria-label={t('kit.loadingMore')} color={palette.accentText} />
          ) : null
        }
      />
      {selectedMessage && (
        <MessageActionSheet
          message={selectedMessage}
          isOwn={selectedMessage.senderRole === role}
          onReport={onReport}
          onClose={() => setSelectedMessageId(null)}
        />
      )}
      {openPhoto && (
        <PhotoGallery photos={[openPhoto]} renderPhoto={renderFullPhoto} onClose={() => setOpenPhoto(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  day: { paddingVertical: SPACING.gap },
  ownSkeleton: { alignSelf: 'flex-end' },
});
