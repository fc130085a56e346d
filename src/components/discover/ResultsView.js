// Lays out the map and the list: stacked on phones, side by side on wide screens, or the map alone.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useSavedGyms } from '../../hooks/useSavedGyms';
import { useSearchCentre } from '../../stores/discover';
import { Card, DirectionView, IconButton } from '..';
import GymCard from './GymCard';
import ResultsList from './ResultsList';
import ResultsMap from './ResultsMap';
import ResultsOutcome from './ResultsOutcome';

const SMALL_MAP_HEIGHT_RATIO = 0.21;
const NO_SELECTION = { gymId: null, source: 'list' };

export default function ResultsView({ results, isMapExpanded, onToggleMap, onChangePlace }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const centre = useSearchCentre();
  const saved = useSavedGyms();
  const [lastSelection, setLastSelection] = useState(NO_SELECTION);
  const selection = lastSelection.centre === centre ? lastSelection : NO_SELECTION;
  // The map follows the selected gym, so an area that the user framed starts with none.
  const defaultGym = centre.name === null ? undefined : results.data[0];
  const selectedGym = results.data.find((gym) => gym.id === selection.gymId) ?? defaultGym;
  const embeddedStyle = isWide
    ? styles.sideMap
    : [styles.topMap, { height: height * SMALL_MAP_HEIGHT_RATIO }];

  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      <ResultsMap
        results={results}
        selectedGymId={selectedGym?.id}
        isLarge={isWide || isMapExpanded}
        onSelect={(gymId) => setLastSelection({ gymId, centre, source: 'map' })}
        style={
          isMapExpanded ? [styles.expandedMap, !isWide && { marginBottom: insets.bottom }] : embeddedStyle
        }
      >
        {/* The zoom buttons keep the opposite corner in every language. */}
        <DirectionView direction="ltr" style={styles.toggle}>
          <IconButton
            icon={isMapExpanded ? 'list' : 'expand-outline'}
            label={isMapExpanded ? t('discover.map.showList') : t('discover.map.expand')}
            onPress={onToggleMap}
          />
        </DirectionView>
        {isMapExpanded && (
          <View style={[styles.preview, isWide && styles.cornerPreview]}>
            {selectedGym && (
              <GymCard
                gym={selectedGym}
                isCompact
                isSaved={saved.gymIds.includes(selectedGym.id)}
                onToggleSaved={saved.toggleSaved}
              />
            )}
            {results.status === 'empty' && (
              <Card isPadded={false}>
                <ResultsOutcome results={results} onChangePlace={onChangePlace} />
              </Card>
            )}
          </View>
        )}
      </ResultsMap>
      {!isMapExpanded && (
        <ResultsList
          results={results}
          saved={saved}
          selection={selection}
          onSelect={(gymId) => setLastSelection({ gymId, centre, source: 'list' })}
          onChangePlace={onChangePlace}
          style={isWide && styles.sideList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  topMap: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  sideMap: { flex: 3, marginTop: SPACING.xs, marginEnd: SPACING.md, marginBottom: SPACING.md },
  sideList: { flex: 5 },
  expandedMap: { flex: 1, borderRadius: 0 },
  toggle: { alignItems: 'flex-start', padding: SPACING.gap, pointerEvents: 'box-none' },
  cornerPreview: { alignSelf: 'flex-end' },
  // The bottom margin leaves Google's logo and terms visible.
  preview: {
    position: 'absolute',
    bottom: SPACING.xl,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: SPACING.md,
  },
});
