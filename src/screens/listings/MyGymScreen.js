// The owner's listing at a glance: its status, what would strengthen it, and the way into every section.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Column,
  EmptyState,
  IconButton,
  Row,
  Screen,
  Skeleton,
  SkeletonList,
  Text,
} from '../../components';
import ListingNotices from '../../components/listings/ListingNotices';
import PhotoMosaic from '../../components/listings/PhotoMosaic';
import PublishButton from '../../components/listings/PublishButton';
import PublishedActions from '../../components/listings/PublishedActions';
import SectionList from '../../components/listings/SectionList';
import StrengthCard from '../../components/listings/StrengthCard';
import { RADII, SPACING } from '../../constants/theme';
import { useGymDraft } from '../../hooks/useGymDraft';
import { useIsWide } from '../../hooks/useIsWide';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useOwnerPlans } from '../../hooks/useOwnerPlans';
import { useSession } from '../../stores/session';
import { isQueryLoaded } from '../../utils/getQueryStatus';

const STATUS_BADGES = {
  draft: { tone: 'neutral', icon: 'eye-off-outline' },
  published: { tone: 'success', icon: 'radio-button-on' },
  suspended: { tone: 'danger', icon: 'alert-circle' },
};

// Every other section is a form of EditListing.
const SCREEN_BY_SECTION = {
  wizard: 'CreateGym',
  photos: 'GymPhotos',
  plans: 'Plans',
  currency: 'GymCurrency',
  payments: 'Payouts',
};

function ListingOverview({ gym }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const openScreen = useOpenScreen();
  const { data: draft } = useGymDraft();
  const plansQuery = useOwnerPlans();
  const plans = isQueryLoaded(plansQuery) ? plansQuery.data : null;

  function openSection(section) {
    if (SCREEN_BY_SECTION[section]) openScreen(SCREEN_BY_SECTION[section]);
    else openScreen('EditListing', { section });
  }

  return (
    <Screen
      title={t('common.tabs.MyGym')}
      width={isWide ? 'wide' : 'regular'}
      actions={
        <IconButton
          icon="eye-outline"
          label={t('listings.preview.action')}
          onPress={() => openScreen('GymPreview')}
        />
      }
      footer={gym.status === 'draft' && !isWide && <PublishButton gym={gym} onOpenSection={openSection} />}
    >
      <Column style={isWide && styles.columns}>
        <Column isFlexible={isWide}>
          <Row justify="space-between">
            <Text variant="title" isHeading aria-level={2} isUserText>
              {gym.name}
            </Text>
            <Badge {...STATUS_BADGES[gym.status]} label={t(`listings.statuses.${gym.status}`)} />
          </Row>
          <ListingNotices gym={gym} draft={draft} onOpenSection={openSection} />
          <PhotoMosaic photos={gym.photos} onPress={() => openSection('photos')} />
          {plans && <StrengthCard gym={gym} plans={plans} onOpenSection={openSection} />}
          {plansQuery.status === 'loading' && <Skeleton height={98} radius={RADII.lg} />}
          {isWide && gym.status === 'draft' && <PublishButton gym={gym} onOpenSection={openSection} />}
          {isWide && gym.status === 'published' && <PublishedActions gym={gym} />}
        </Column>
        <Column isFlexible={isWide}>
          <SectionList gym={gym} draft={draft} plans={plans} onOpenSection={openSection} />
          {!isWide && gym.status === 'published' && <PublishedActions gym={gym} />}
        </Column>
      </Column>
    </Screen>
  );
}

export default function MyGymScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const gym = useOwnerGym();
  const hasGym = useSession((state) => Boolean(state.profile?.gymId));
  if (gym) return <ListingOverview gym={gym} />;

  return (
    <Screen title={t('common.tabs.MyGym')}>
      {hasGym ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="storefront-outline"
          title={t('accounts.createGym.title')}
          message={t('accounts.createGym.message')}
          action={{ label: t('accounts.createGym.action'), onPress: () => openScreen('CreateGym') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
});
