// Ends the result list: says why there is nothing (more) to show, and offers the one tap that helps.
import { useTranslation } from 'react-i18next';
import { getDistanceKm } from '../../../functions/domain/discover/distance';
import {
  findBlockingFilterName,
  NO_FILTERS,
  RADIUS_OPTIONS_KM,
} from '../../../functions/domain/discover/gymFilters';
import { SPACING } from '../../constants/theme';
import { useFilterLabels } from '../../hooks/useFilterLabels';
import { useGymText } from '../../hooks/useGymText';
import { useNow } from '../../hooks/useNow';
import { useDiscoverStore, useSearchCentre } from '../../stores/discover';
import { EmptyState } from '..';

export default function ResultsOutcome({ results, onChangePlace }) {
  const { t } = useTranslation();
  const { formatDistance } = useGymText();
  const now = useNow();
  const centre = useSearchCentre();
  const { radiusKm, filters, setRadiusKm, updateFilters } = useDiscoverStore();
  const filterLabels = useFilterLabels(filters);
  const { data: matches, gymsInRadius, stopReason } = results;
  const distance = formatDistance(radiusKm);

  function getWidenAction() {
    const widerKm = RADIUS_OPTIONS_KM.find((optionKm) => optionKm > radiusKm);
    if (!widerKm) return { label: t('discover.results.anotherPlace'), onPress: onChangePlace };
    return {
      label: t('discover.results.widen', { distance: formatDistance(widerKm) }),
      onPress: () => setRadiusKm(widerKm),
    };
  }

  function describeBlockingFilter(searchedDistance) {
    const name = findBlockingFilterName(gymsInRadius, filters, now);
    if (!name) {
      return {
        message: t('discover.results.blockedByFilters', { distance: searchedDistance }),
        action: { label: t('discover.results.clearFilters'), onPress: () => updateFilters(NO_FILTERS) },
      };
    }
    return {
      message: t('discover.results.blockedByFilter', {
        distance: searchedDistance,
        filter: filterLabels[name],
      }),
      action: {
        label: t('discover.results.removeFilter'),
        onPress: () => updateFilters({ [name]: NO_FILTERS[name] }),
      },
    };
  }

  function describePause() {
    const searchedDistance = formatDistance(getDistanceKm(centre, gymsInRadius.at(-1)));
    const action = { label: t('discover.results.keepLooking'), onPress: results.loadMore };
    if (matches.length > 0)
      return { message: t('discover.results.paused', { distance: searchedDistance }), action };
    const blocking = describeBlockingFilter(searchedDistance);
    return { icon: 'options-outline', message: blocking.message, action, secondaryAction: blocking.action };
  }

  function describeOutcome() {
    if (results.isStale && matches.length > 0) {
      return {
        message: t('discover.results.stale'),
        action: { label: t('common.retry'), variant: 'grey', onPress: results.retry },
      };
    }
    if (stopReason === 'readLimit') return describePause();
    if (stopReason !== 'exhausted') return null;
    if (gymsInRadius.length === 0)
      return { icon: 'compass-outline', message: t('discover.results.noGyms'), action: getWidenAction() };
    if (matches.length === 0)
      return {
        icon: 'options-outline',
        ...describeBlockingFilter(distance),
        secondaryAction: getWidenAction(),
      };

    const values = { count: matches.length, distance };
    const isFiltered = matches.length < gymsInRadius.length;
    return {
      message: isFiltered
        ? t('discover.results.completeFiltered', values)
        : t('discover.results.complete', values),
      action: { ...getWidenAction(), variant: 'grey' },
    };
  }

  const outcome = describeOutcome();
  return outcome && <EmptyState {...outcome} style={{ paddingVertical: SPACING.md }} />;
}
