// A gym's whole public page. The owner's preview passes `plans`; Gym Detail passes their live `plansQuery`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTHS, SPACING } from '../../constants/theme';
import { useGymActions } from '../../hooks/useGymActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWide } from '../../hooks/useIsWide';
import { Column, Row, Screen, TextLink } from '..';
import LightStatusBar from '../LightStatusBar';
import AmenitiesSection from './AmenitiesSection';
import ContactSection from './ContactSection';
import GymIntroduction from './GymIntroduction';
import GymPhotos from './GymPhotos';
import GymTopBar from './GymTopBar';
import HoursSection from './HoursSection';
import PlansSection from './PlansSection';
import TextSection from './TextSection';

const PHOTO_ASPECT_RATIO = 1.5;
const MAX_PHOTO_HEIGHT = 380;
const TOP_BAR_HEIGHT = 60;

export default function GymDetailView({
  gym,
  plans,
  plansQuery = { data: plans, status: plans.length > 0 ? 'ready' : 'empty' },
  isPreview = false,
  notice,
}) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const actions = useGymActions(gym, isPreview);
  const [isPastPhotos, setIsPastPhotos] = useState(false);

  // The photo runs under the status bar, unless the offline banner is there.
  const topInset = isOnline && !isWide ? insets.top : 0;
  const photoHeight = Math.min(width / PHOTO_ASPECT_RATIO + topInset, MAX_PHOTO_HEIGHT);
  const handleScroll = ({ nativeEvent }) =>
    setIsPastPhotos(nativeEvent.contentOffset.y > photoHeight - topInset - TOP_BAR_HEIGHT);
  const plansSection = <PlansSection gym={gym} query={plansQuery} actions={actions} />;

  return (
    <Screen header={null} width="full" isScrollable={false} isEdgeToEdge={!isWide}>
      {topInset > 0 && gym.photos.length > 0 && !isPastPhotos && <LightStatusBar />}
      <GymTopBar
        gym={gym}
        actions={actions}
        isSolid={isWide || isPastPhotos}
        hasTitle={isPastPhotos}
        style={isWide ? styles.page : [styles.floatingBar, { paddingTop: topInset + SPACING.sm }]}
      />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={32}
        contentContainerStyle={isWide && styles.page}
      >
        <GymPhotos photos={gym.photos} height={photoHeight} />
        <Row gap="xl" align="flex-start" style={isWide ? styles.wideBody : styles.body}>
          <Column gap="md" isFlexible>
            {notice}
            <GymIntroduction gym={gym} actions={actions} isWide={isWide} />
            {!isWide && plansSection}
            <TextSection title={t('discover.detail.about')} text={gym.description} />
            <HoursSection gym={gym} />
            <AmenitiesSection amenities={gym.amenities} />
            <ContactSection gym={gym} actions={actions} />
            <TextSection title={t('discover.detail.houseRules')} text={gym.houseRules} />
            <TextLink
              icon="flag-outline"
              tone="secondary"
              label={t('discover.detail.report')}
              onPress={actions.reportListing}
              style={styles.report}
            />
          </Column>
          {isWide && <Column style={styles.sidebar}>{plansSection}</Column>}
        </Row>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: CONTENT_WIDTHS.wide, alignSelf: 'center', paddingHorizontal: SPACING.md },
  floatingBar: { position: 'absolute', width: '100%' },
  body: { padding: SPACING.md },
  wideBody: { paddingVertical: SPACING.lg },
  sidebar: { width: 390 },
  report: { alignSelf: 'flex-start' },
});
