// Two or three gyms side by side: price, distance, hours and amenities.
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../functions/domain/calendar';
import { findCheapestGym, findNearestGym } from '../../../functions/domain/discover/compareGyms';
import { getDistanceKm } from '../../../functions/domain/discover/distance';
import { listWeekDates } from '../../../functions/domain/discover/weekSchedule';
import { getRangesForDate } from '../../../functions/domain/hours';
import { AMENITY_IDS } from '../../../functions/domain/listings/catalogue';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useFormat } from '../../hooks/useFormat';
import { useGymText } from '../../hooks/useGymText';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { usePlanText } from '../../hooks/usePlanText';
import { useSearchCentre } from '../../stores/discover';
import { formatPlaceName } from '../../utils/formatPlace';
import { Badge, Column, Icon, Row, RowGroup, SectionHeader, Text } from '..';
import ComparisonRow from './ComparisonRow';
import OpenStatusText from './OpenStatusText';

function Figure({ value, hint, badge }) {
  const { t } = useTranslation();
  return (
    <>
      {value && <Text variant="heading">{value}</Text>}
      {(hint || !value) && (
        <Text variant="caption" tone="secondary">
          {hint ?? t('discover.compare.notListed')}
        </Text>
      )}
      {badge && <Badge tone="success" label={badge} />}
    </>
  );
}

function Answer({ isYes }) {
  const { t } = useTranslation();
  const tone = isYes ? 'success' : 'faint';
  return (
    <Row gap="xs">
      <Icon name={isYes ? 'checkmark-circle' : 'remove'} size={18} tone={tone} />
      <Text variant="caption" tone={tone}>
        {isYes ? t('discover.compare.yes') : t('discover.compare.no')}
      </Text>
    </Row>
  );
}

export default function ComparisonTable({ gyms }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatPrice } = usePlanText();
  const { describeLowestPrice, formatDistance, formatRanges } = useGymText();
  const capabilities = useCapabilities();
  const centre = useSearchCentre();
  const isWide = useIsWide();
  const today = getLocalDate(useNow(), gyms[0].timeZone);
  const amenityIds = AMENITY_IDS.filter((id) => gyms.some((gym) => gym.amenities.includes(id)));

  const renderRow = (label, renderCell) => (
    <ComparisonRow key={label} label={label} gyms={gyms} renderCell={renderCell} />
  );

  function renderMonthlyPrice(gym) {
    const { monthlyMinor } = gym.priceSummary;
    const badge = gym === findCheapestGym(gyms) && t('discover.compare.cheapest');
    return <Figure value={monthlyMinor !== null && formatPrice(monthlyMinor, gym.currency)} badge={badge} />;
  }

  function renderLowestPrice(gym) {
    const lowest = describeLowestPrice(gym);
    return <Figure value={lowest?.price} hint={lowest?.term} />;
  }

  function renderDistance(gym) {
    const badge = gym === findNearestGym(gyms, centre) && t('discover.compare.nearest');
    return <Figure value={formatDistance(getDistanceKm(centre, gym))} badge={badge} />;
  }

  const renderHoursRow = (date) =>
    renderRow(formatDate(date, 'weekday'), (gym) => (
      <Text variant={isWide ? 'caption' : 'small'}>
        {gym.hours.length > 0 ? formatRanges(getRangesForDate(gym, date)) : t('discover.compare.notListed')}
      </Text>
    ));
  const distanceLabel = centre?.name
    ? t('discover.compare.distanceFrom', { place: formatPlaceName(centre) })
    : t('discover.compare.distance');

  return (
    <Column>
      <RowGroup>
        {renderRow(t('discover.compare.monthlyPrice'), renderMonthlyPrice)}
        {renderRow(t('discover.compare.lowestPrice'), renderLowestPrice)}
        {centre && renderRow(distanceLabel, renderDistance)}
        {renderRow(t('discover.card.freeTrial'), (gym) => (
          <Answer isYes={gym.priceSummary.hasFreeTrial} />
        ))}
        {capabilities.payments &&
          renderRow(t('discover.card.onlinePurchase'), (gym) => (
            <Answer isYes={gym.priceSummary.hasOnlinePurchase} />
          ))}
      </RowGroup>
      <SectionHeader title={t('discover.hours.title')} />
      <RowGroup>
        {renderRow(t('discover.compare.rightNow'), (gym) => (
          <OpenStatusText gym={gym} />
        ))}
        {listWeekDates(today).map(renderHoursRow)}
      </RowGroup>
      {amenityIds.length > 0 && (
        <>
          <SectionHeader title={t('discover.filters.amenities')} />
          <RowGroup>
            {amenityIds.map((id) =>
              renderRow(t(`listings.amenities.${id}`), (gym) => (
                <Answer isYes={gym.amenities.includes(id)} />
              )),
            )}
          </RowGroup>
        </>
      )}
    </Column>
  );
}
