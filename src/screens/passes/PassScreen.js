// A membership's pass. It reads My Memberships' stored list, so it works offline without having been opened.
import { useTranslation } from 'react-i18next';
import { isCharged } from '../../../functions/domain/memberships/membershipState';
import { QueryState, Screen } from '../../components';
import PassView from '../../components/passes/PassView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLoadMoreWhile } from '../../hooks/useLoadMoreWhile';
import { useMemberMemberships } from '../../hooks/useMemberMemberships';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getQueryStatus } from '../../utils/getQueryStatus';

export default function PassScreen({ route }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isOnline = useIsOnline();
  const list = useMemberMemberships();
  const { data, error, isLive, hasMore, retry } = list;
  const memberships = data.filter(isCharged);
  const membership = memberships.find(({ id }) => id === route.params.membershipId);

  // The visit total adds up every membership at this gym, so the member's later pages are needed too.
  useLoadMoreWhile(list, true);

  if (membership) {
    const gymMemberships = memberships.filter(({ gymId }) => gymId === membership.gymId);
    return <PassView membership={membership} gymMemberships={gymMemberships} />;
  }

  const isMissing = isLive && !hasMore;
  return (
    <Screen title={t('passes.pass.title')} width="narrow">
      <QueryState
        query={{ status: isMissing ? 'empty' : getQueryStatus({ error, isOnline }), retry }}
        empty={{
          icon: 'card-outline',
          title: t('passes.pass.missingTitle'),
          message: t('passes.pass.missingMessage'),
          action: { label: t('passes.list.title'), onPress: () => openScreen('Memberships') },
        }}
      />
    </Screen>
  );
}
