/** Returns the key of the one-degree grid cell that holds a point. Longitudes wrap at the antimeridian. */
export function getCellKey({ lat, lng }) {
  const row = Math.floor(lat + 90);
  const column = Math.floor(lng + 540) % 360;
  return [row, column].map((index) => String(index).padStart(3, '0')).join('');
}
