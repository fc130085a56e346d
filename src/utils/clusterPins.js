import { getPixelOffset } from './mapProjection';

// The space that a price pin needs to stay readable and tappable.
const PIN_WIDTH = 60;
const PIN_HEIGHT = 44;

/** Groups the pins that would overlap at `zoom`. A group is drawn at its first pin, so order sets priority. */
export function clusterPins(pins, zoom) {
  const clusters = [];
  for (const pin of pins) {
    const { x, y } = getPixelOffset(pin, { centre: pins[0], zoom });
    const cluster = clusters.find(
      (other) => Math.abs(other.x - x) < PIN_WIDTH && Math.abs(other.y - y) < PIN_HEIGHT,
    );
    if (cluster) cluster.pins.push(pin);
    else clusters.push({ x, y, pins: [pin] });
  }
  return clusters.map((cluster) => cluster.pins);
}
