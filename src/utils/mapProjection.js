// Web Mercator arithmetic. A camera is `{ centre: { lat, lng }, zoom }`, with Google's zoom levels.
const TILE_SIZE = 256;
const EQUATOR_KM = 40_075;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

export function clampZoom(zoom) {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

function wrapAroundZero(value, period) {
  return value - period * Math.round(value / period);
}

/** Returns the pixel offset of a position from latitude 0, longitude 0. `y` grows southwards. */
export function projectPosition({ lat, lng }, zoom) {
  const latRadians = Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE) * RADIANS_PER_DEGREE;
  const worldSize = getWorldSize(zoom);
  return { x: (lng / 360) * worldSize, y: (-Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSize };
}

/** Returns the pixel offset of `position` from the middle of the map. */
export function getPixelOffset(position, { centre, zoom }) {
  const point = projectPosition(position, zoom);
  const origin = projectPosition(centre, zoom);
  return { x: wrapAroundZero(point.x - origin.x, getWorldSize(zoom)), y: point.y - origin.y };
}

/** Inverts getPixelOffset. */
export function getPositionAtOffset({ x, y }, { centre, zoom }) {
  const origin = projectPosition(centre, zoom);
  const worldSize = getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh((-2 * Math.PI * (origin.y + y)) / worldSize)) / RADIANS_PER_DEGREE,
    lng: wrapAroundZero(((origin.x + x) / worldSize) * 360, 360),
  };
}

export function getPixelsPerKm({ centre, zoom }) {
  return getWorldSize(zoom) / (EQUATOR_KM * Math.cos(centre.lat * RADIANS_PER_DEGREE));
}

/** Returns the camera at which a circle of `radiusKm` around `centre` just fits a map of `size`. */
export function fitCamera(centre, radiusKm, { width, height }) {
  const pixelsPerKm = Math.min(width, height) / (2 * radiusKm);
  return { centre, zoom: clampZoom(Math.log2(pixelsPerKm / getPixelsPerKm({ centre, zoom: 0 }))) };
}

/** Returns the zoom at which `width` pixels span `longitudeDelta` degrees. */
export function getZoomForSpan(longitudeDelta, width) {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeDelta));
}
