import { useMemo, useState } from 'react';
import { fitCamera, getPixelOffset } from '../utils/mapProjection';

const EDGE_MARGIN = 24;

function isInView(position, camera, { width, height }) {
  const { x, y } = getPixelOffset(position, camera);
  return Math.abs(x) <= width / 2 - EDGE_MARGIN && Math.abs(y) <= height / 2 - EDGE_MARGIN;
}

/**
 * Returns `camera`, where the map was last told to go, and `visibleCamera`, where the user left it.
 * `isUserMoved` is true from the user's first move until the map is refitted.
 * A new `centre` or `viewRadiusKm` refits the map, and a newly selected pin is brought into view.
 */
export function useMapCamera({ centre: { lat, lng }, viewRadiusKm, size, selectedPin }) {
  const fittedCamera = useMemo(
    () => fitCamera({ lat, lng }, viewRadiusKm, size),
    [lat, lng, viewRadiusKm, size],
  );
  // Each move records the camera that it started from, and lapses when that camera is replaced.
  const [requestedMove, setRequestedMove] = useState(null);
  const [reportedMove, setReportedMove] = useState(null);
  const [userMoveOrigin, setUserMoveOrigin] = useState(null);
  const camera = requestedMove?.from === fittedCamera ? requestedMove.to : fittedCamera;
  const visibleCamera = reportedMove?.from === camera ? reportedMove.to : camera;
  const requestCamera = (to) => setRequestedMove({ from: fittedCamera, to });

  const [revealedPinId, setRevealedPinId] = useState();
  if (selectedPin?.id !== revealedPinId) {
    setRevealedPinId(selectedPin?.id);
    if (selectedPin && !isInView(selectedPin, visibleCamera, size)) {
      requestCamera({ centre: { lat: selectedPin.lat, lng: selectedPin.lng }, zoom: visibleCamera.zoom });
    }
  }

  return {
    camera,
    visibleCamera,
    isUserMoved: userMoveOrigin === fittedCamera,
    moveCamera(to) {
      requestCamera(to);
      setUserMoveOrigin(fittedCamera);
    },
    reportCamera(to, { isGesture }) {
      setReportedMove({ from: camera, to });
      if (isGesture) setUserMoveOrigin(fittedCamera);
    },
  };
}
