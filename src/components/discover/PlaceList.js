import { formatPlaceName, formatPlaceRegion } from '../../utils/formatPlace';
import { ListRow, RowGroup } from '..';

export default function PlaceList({ places, icon, onSelect }) {
  return (
    <RowGroup>
      {places.map((place) => (
        <ListRow
          key={`${formatPlaceName(place)}:${place.lat}:${place.lng}`}
          icon={icon}
          title={formatPlaceName(place)}
          hint={formatPlaceRegion(place)}
          hasChevron={false}
          isUserText
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}
