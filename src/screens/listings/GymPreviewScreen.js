// The owner's gym on the real Gym Detail, as it looks once published.
import { useTranslation } from 'react-i18next';
import { isPublicPlan } from '../../../functions/domain/listings/plans';
import { Notice, QueryState, Screen } from '../../components';
import GymDetailView from '../../components/discover/GymDetailView';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useOwnerPlans } from '../../hooks/useOwnerPlans';
import { isQueryLoaded } from '../../utils/getQueryStatus';

export default function GymPreviewScreen() {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const plansQuery = useOwnerPlans();

  if (!isQueryLoaded(plansQuery)) {
    return (
      <Screen title={t('listings.preview.action')}>
        <QueryState query={plansQuery} />
      </Screen>
    );
  }

  return (
    <GymDetailView
      gym={{ ...gym, status: 'published' }}
      plans={plansQuery.data.filter(isPublicPlan)}
      isPreview
      notice={<Notice tone="info" icon="eye-outline" message={t(`listings.preview.notices.${gym.status}`)} />}
    />
  );
}
