// My Memberships: the member's active, upcoming and expired memberships at every gym.
import { useTranslation } from 'react-i18next';
import { groupMemberships } from '../../../functions/domain/desk/memberPasses';
import { IconButton, PagedList, Screen, SectionHeader } from '../../components';
import PushPromptCard from '../../components/messaging/PushPromptCard';
import MemberMembershipCard from '../../components/passes/MemberMembershipCard';
import { useMemberMemberships } from '../../hooks/useMemberMemberships';
import { useNow } from '../../hooks/useNow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePushPermission } from '../../hooks/usePushPermission';

function listRows(memberships, now) {
  return Object.entries(groupMemberships(memberships, now))
    .filter(([, group]) => group.length > 0)
    .flatMap(([groupName, group]) => [{ id: groupName, isHeading: true }, ...group]);
}

export default function MembershipsScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const now = useNow();
  const query = useMemberMemberships();
  const { permission, requestPermission } = usePushPermission();
  const rows = listRows(query.data, now);
  const canOfferPush = rows.length > 0 && permission === 'undetermined';
  const claimAction = { label: t('passes.list.enterCode'), onPress: () => openScreen('Claim') };

  function openMembership({ id, status, gymId, planId }) {
    if (status === 'pending_payment') openScreen('Checkout', { gymId, planId });
    else openScreen('Pass', { membershipId: id });
  }

  function renderItem({ item }) {
    if (item.isHeading) return <SectionHeader title={t(`passes.list.groups.${item.id}`)} />;
    return <MemberMembershipCard membership={item} now={now} onPress={() => openMembership(item)} />;
  }

  return (
    <Screen
      title={t('passes.list.title')}
      isScrollable={false}
      actions={<IconButton icon="add" {...claimAction} />}
    >
      <PagedList
        query={query}
        data={rows}
        renderItem={renderItem}
        getItemType={(item) => (item.isHeading ? 'heading' : 'membership')}
        footer={canOfferPush && <PushPromptCard role="member" onAccept={requestPermission} />}
        empty={{
          icon: 'card-outline',
          title: t('passes.list.emptyTitle'),
          message: t('passes.list.emptyMessage'),
          action: { label: t('passes.list.findGym'), onPress: () => openScreen('Discover') },
          secondaryAction: claimAction,
        }}
      />
    </Screen>
  );
}
