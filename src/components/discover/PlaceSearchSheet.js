// PlaceSearch in a sheet, which closes itself before calling `onSelect(place)`.
import { useTranslation } from 'react-i18next';
import { Sheet } from '..';
import PlaceSearch from './PlaceSearch';

export default function PlaceSearchSheet({ isVisible = true, onSelect, onClose, ...searchProps }) {
  const { t } = useTranslation();

  function selectPlace(place) {
    onClose();
    onSelect(place);
  }

  return (
    <Sheet isVisible={isVisible} title={t('discover.places.title')} onClose={onClose} isTall>
      <PlaceSearch autoFocus onSelect={selectPlace} {...searchProps} />
    </Sheet>
  );
}
