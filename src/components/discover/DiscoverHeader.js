// Names the search centre, and opens place search, name search and the filters.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listActiveFilterNames } from '../../../functions/domain/discover/gymFilters';
import { useDiscoverStore } from '../../stores/discover';
import { Icon, IconButton, Row, Text, Touchable } from '..';

export default function DiscoverHeader({ placeName, onOpenPlaces, onOpenNames, onOpenFilters }) {
  const { t } = useTranslation();
  const filterCount = useDiscoverStore((state) => listActiveFilterNames(state.filters).length);

  return (
    <Row gap="sm">
      <Row isFlexible>
        <Touchable
          label={placeName ? t('discover.changePlace', { place: placeName }) : undefined}
          onPress={onOpenPlaces}
          style={styles.place}
        >
          <Text variant="caption" tone="secondary">
            {t('discover.gymsNear')}
          </Text>
          <Row gap="xs">
            <Text variant="title" isUserText numberOfLines={1}>
              {placeName ?? t('discover.choosePlace')}
            </Text>
            <Icon name="chevron-down" tone="accent" />
          </Row>
        </Touchable>
      </Row>
      <IconButton icon="search" label={t('discover.names.title')} onPress={onOpenNames} />
      {placeName && (
        <IconButton
          icon="options-outline"
          variant={filterCount > 0 ? 'filled' : 'outlined'}
          label={
            filterCount > 0
              ? t('discover.filters.titleWithCount', { count: filterCount })
              : t('discover.filters.title')
          }
          onPress={onOpenFilters}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ place: { flexShrink: 1 } });
