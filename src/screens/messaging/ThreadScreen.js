// One thread. The gym's owner opens it with `memberId`; anyone else gets their own thread with the gym.
import { useTranslation } from 'react-i18next';
import { getThreadId } from '../../../functions/domain/messaging/threads';
import { EmptyState, Screen } from '../../components';
import ThreadView from '../../components/messaging/ThreadView';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useSession } from '../../stores/session';

export default function ThreadScreen({ route }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { gymId, memberId, planName } = route.params;
  const userId = useSession((state) => state.userId);
  const isOwnGym = useSession((state) => state.profile?.gymId === gymId);

  if (isOwnGym && !memberId) {
    return (
      <Screen>
        <EmptyState
          icon="storefront-outline"
          title={t('messaging.thread.ownGymTitle')}
          message={t('messaging.thread.ownGymMessage')}
          action={{ label: t('messaging.thread.openInbox'), onPress: () => openScreen('Inbox') }}
        />
      </Screen>
    );
  }

  const threadKey = isOwnGym
    ? { gymId, memberId, role: 'owner' }
    : { gymId, memberId: userId, role: 'member' };
  return (
    <ThreadView
      key={getThreadId(threadKey)}
      threadKey={threadKey}
      suggestedText={planName ? t('messaging.composer.planQuestion', { plan: planName }) : ''}
    />
  );
}
