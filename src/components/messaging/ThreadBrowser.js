// The threads of one role, newest first. On wide screens the selected thread opens beside the list.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PagedList, Screen, SplitView } from '..';
import { useInboxId } from '../../hooks/useInboxId';
import { useIsWide } from '../../hooks/useIsWide';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useMessageDates } from '../../hooks/useMessageDates';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getThreadsQuery } from '../../services/backend/messaging';
import { useOutbox } from '../../stores/outbox';
import { mergeOutboxThreads } from '../../utils/mergeOutbox';
import PushPromptCard from './PushPromptCard';
import ThreadRow from './ThreadRow';
import ThreadView from './ThreadView';
import { usePushPermission } from '../../hooks/usePushPermission';

const TAB_NAMES = { member: 'Messages', owner: 'Inbox' };
const EMPTY_STATE_TABS = { member: 'Discover', owner: 'Customers' };

export default function ThreadBrowser({ role }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isWide = useIsWide();
  const { formatListTime } = useMessageDates();
  const { permission, requestPermission } = usePushPermission();
  const query = useLiveList(getThreadsQuery(role, useInboxId(role)));
  const threads = mergeOutboxThreads(role, query.data, useOutbox());
  const [selectedThread, setSelectedThread] = useState(null);

  function openThread({ id, gymId, memberId }) {
    if (isWide) setSelectedThread({ id, threadKey: { gymId, memberId, role } });
    else openScreen('Thread', role === 'owner' ? { gymId, memberId } : { gymId });
  }

  const list = (
    <Screen
      title={t(`common.tabs.${TAB_NAMES[role]}`)}
      isScrollable={false}
      actions={
        <IconButton
          icon="notifications-outline"
          label={t('messaging.settings.title')}
          onPress={() => openScreen('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        data={threads}
        isGrouped
        header={permission === 'undetermined' && <PushPromptCard role={role} onAccept={requestPermission} />}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            role={role}
            time={formatListTime(item.lastMessageAt)}
            isSelected={isWide && item.id === selectedThread?.id}
            onPress={() => openThread(item)}
          />
        )}
        empty={{
          icon: 'chatbubbles-outline',
          title: t(`messaging.list.${role}.emptyTitle`),
          message: t(`messaging.list.${role}.emptyMessage`),
          action: {
            label: t(`messaging.list.${role}.emptyAction`),
            onPress: () => openScreen(EMPTY_STATE_TABS[role]),
          },
        }}
      />
    </Screen>
  );

  return (
    <SplitView
      list={list}
      detail={
        selectedThread && (
          <ThreadView key={selectedThread.id} threadKey={selectedThread.threadKey} isEmbedded />
        )
      }
      placeholder={{
        icon: 'chatbubble-ellipses-outline',
        title: t('messaging.list.placeholderTitle'),
        message: t('messaging.list.placeholderMessage'),
      }}
    />
  );
}
