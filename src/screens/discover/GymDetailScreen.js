// A published gym's page, opened from a card or a shared link.
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';
import GymCardSkeleton from '../../components/discover/GymCardSkeleton';
import GymDetailView from '../../components/discover/GymDetailView';
import { useGym } from '../../hooks/useGym';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getPublicPlansQuery } from '../../services/backend/discover';

export default function GymDetailScreen({ route }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const gymQuery = useGym(route.params.gymId);
  const gym = gymQuery.data;
  const plansQuery = useLiveList(gym && getPublicPlansQuery(gym.id));
  if (gym) return <GymDetailView key={gym.id} gym={gym} plansQuery={plansQuery} />;

  const unlistedState = {
    icon: 'eye-off-outline',
    title: t('discover.detail.unlistedTitle'),
    message: t('discover.detail.unlistedMessage'),
    action: { label: t('discover.detail.findGyms'), onPress: () => openScreen('Discover') },
  };
  return (
    <Screen title={t('discover.detail.title')}>
      <QueryState query={gymQuery} empty={unlistedState} skeleton={<GymCardSkeleton cardCount={1} />} />
    </Screen>
  );
}
