import { useState } from 'react';
import { hasPin } from '../../functions/domain/listings/publicListing';
import { assertReason } from '../../functions/domain/ReasonError';
import { useServices } from '../services/ServicesContext';
import { useAction } from './useAction';

const REGION_FIELDS = ['countryCode', 'timeZone'];

const describePoint = (backend, { lat, lng }) => backend.callEndpoint('describePoint', { lat, lng });

/** Moves the pin of the location `form` through `setFields(values)`. Country and time zone follow the pin. */
export function usePinPlacement(form, setFields) {
  const { location } = useServices();
  const getPosition = () => ({ lat: form.getValues('lat'), lng: form.getValues('lng') });
  const [mapCentre, setMapCentre] = useState(() => (hasPin(getPosition()) ? getPosition() : null));

  const deviceLookup = useAction(async (backend) => {
    const { position } = await location.getPosition();
    assertReason(position, 'pin_position_unavailable');
    return describePoint(backend, position);
  });
  const moveLookup = useAction((backend, { positions }) =>
    Promise.all(positions.map((position) => describePoint(backend, position))),
  );

  function selectPlace({ lat, lng, countryCode, timeZone }) {
    deviceLookup.reset();
    setMapCentre({ lat, lng });
    setFields({ lat, lng, timeZone, ...(countryCode && { countryCode }) });
  }

  async function locateDevice() {
    const { ok, data } = await deviceLookup.run();
    if (ok) selectPlace(data);
  }

  // Only a move across a border changes a field, so a small adjustment keeps the owner's corrections.
  async function movePin({ lat, lng }) {
    const positions = [getPosition(), { lat, lng }];
    setFields({ lat, lng });
    const { ok, data } = await moveLookup.run({ positions });
    if (!ok) return;
    const [origin, destination] = data;
    const changedFields = REGION_FIELDS.filter(
      (name) => destination[name] && destination[name] !== origin[name],
    );
    setFields(Object.fromEntries(changedFields.map((name) => [name, destination[name]])));
  }

  const errorMessage = deviceLookup.errorMessage ?? moveLookup.errorMessage;
  return { mapCentre, selectPlace, locateDevice, movePin, isLocating: deviceLookup.isBusy, errorMessage };
}
