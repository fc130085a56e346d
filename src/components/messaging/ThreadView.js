// A thread's header, messages and composer. `isEmbedded` is for the detail pane, which has no back button.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Notice, Screen } from '..';
import { findSendRefusal } from '../../../functions/domain/messaging/threads';
import { useThread } from '../../hooks/useThread';
import { useThreadBlock } from '../../hooks/useThreadBlock';
import { translateError } from '../../i18n/translateError';
import Composer from './Composer';
import MessageList from './MessageList';
import ReportMessageSheet from './ReportMessageSheet';
import ThreadHeader from './ThreadHeader';

// The bubble's "failed" label already says all there is to say about these.
const UNEXPLAINED_REASONS = ['offline', 'unexpected'];

export default function ThreadView({ threadKey, suggestedText = '', isEmbedded = false }) {
  const { t } = useTranslation();
  const { thread, gym, customerQuery, messagesQuery, messages, recipientName, sendError } =
    useThread(threadKey);
  const { blockThread, unblockThread } = useThreadBlock(threadKey, recipientName);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [reportedMessage, setReportedMessage] = useState(null);

  const refusal = thread && findSendRefusal(thread, threadKey.role);
  const isBlockedByUser = refusal === 'thread_blocked_by_you';
  const lastReceivedMessage = messages.find(
    ({ senderId, senderRole }) => senderId && senderRole !== threadKey.role,
  );
  const unblockAction = { label: t('messaging.block.undo'), onPress: unblockThread };

  const header = (
    <ThreadHeader
      threadKey={threadKey}
      name={recipientName}
      thread={thread}
      gym={gym}
      customerQuery={customerQuery}
      hasBack={!isEmbedded}
      onOpenMenu={() => setIsMenuOpen(true)}
    />
  );
  const footer = refusal ? (
    <Notice
      tone="neutral"
      icon="ban"
      message={translateError(t, { reason: refusal })}
      action={isBlockedByUser ? unblockAction : undefined}
    />
  ) : (
    <>
      {!UNEXPLAINED_REASONS.includes(sendError?.reason) && <Notice message={translateError(t, sendError)} />}
      <Composer threadKey={threadKey} recipientName={recipientName} suggestedText={suggestedText} />
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false} width={isEmbedded ? 'full' : 'regular'}>
      <MessageList
        query={messagesQuery}
        messages={messages}
        role={threadKey.role}
        onReport={setReportedMessage}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={recipientName}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          lastReceivedMessage && {
            label: t('messaging.report.latestMessage'),
            icon: 'flag-outline',
            onPress: () => setReportedMessage(lastReceivedMessage),
          },
          isBlockedByUser
            ? { ...unblockAction, icon: 'lock-open-outline' }
            : { label: t('messaging.block.action'), icon: 'ban', isDestructive: true, onPress: blockThread },
        ]}
      />
      {reportedMessage && (
        <ReportMessageSheet message={reportedMessage} onClose={() => setReportedMessage(null)} />
      )}
    </Screen>
  );
}
