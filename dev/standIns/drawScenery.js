// Invented streets, parks and rivers as SVG paths. They depend only on position, so they pan and zoom
// like a real map. Lengths are in map units: pixels at REFERENCE_ZOOM, about 8 m each.
import { projectPosition } from '../../src/utils/mapProjection';
import { DOWNTOWN_AUSTIN } from './austinLocation';

const REFERENCE_ZOOM = 14;
const GRID_ANGLE = 0.3;
const MIN_BLOCK_PIXELS = 90;
const RIVER_SPACING = 2600;
const RIVER_OFFSET = 95;
const RIVER_WIDTH = 30;
const HIGHWAY_SPACING = 900;
const HIGHWAY_OFFSET = 170;
const CURVE_STEP_PIXELS = 8;
const ORIGIN = projectPosition(DOWNTOWN_AUSTIN, REFERENCE_ZOOM);

/** Returns a repeatable pseudo-random number in [0, 1). */
function getNoise(first, second, salt) {
  const value = Math.sin(first * 12.9898 + second * 78.233 + salt * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

function listMultiples(step, centre, reach) {
  const firstIndex = Math.floor((centre - reach) / step) - 1;
  return Array.from(
    { length: Math.ceil((2 * reach) / step) + 3 },
    (_value, index) => (firstIndex + index) * step,
  );
}

function rotatePoint([x, y], angle) {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

function createBlocks({ centre, reach, scale }) {
  const blockSize = 2 ** Math.ceil(Math.log2(MIN_BLOCK_PIXELS / scale));
  const [centreU, centreV] = rotatePoint(centre, -GRID_ANGLE);
  const roads = [];
  const streets = [];
  const parks = [];

  for (const u of listMultiples(blockSize, centreU, reach)) {
    for (const v of listMultiples(blockSize, centreV, reach)) {
      const getPoint = (across, down) =>
        rotatePoint([u + across * blockSize, v + down * blockSize], GRID_ANGLE);
      const columnCount = 3 + Math.floor(getNoise(u, v, 1) * 4);
      const rowCount = 2 + Math.floor(getNoise(u, v, 2) * 4);

      (getNoise(u, v, 3) < 0.8 ? roads : streets).push([getPoint(0, 0), getPoint(1, 0)]);
      (getNoise(u, v, 4) < 0.8 ? roads : streets).push([getPoint(0, 0), getPoint(0, 1)]);
      for (let column = 1; column < columnCount; column += 1) {
        streets.push([getPoint(column / columnCount, 0), getPoint(column / columnCount, 1)]);
      }
      for (let row = 1; row < rowCount; row += 1) {
        streets.push([getPoint(0, row / rowCount), getPoint(1, row / rowCount)]);
      }
      if (getNoise(u, v, 5) < 0.24) {
        const [west, east, south] = [1 / columnCount, 3 / columnCount, Math.ceil(rowCount / 3) / rowCount];
        parks.push([getPoint(west, 0), getPoint(east, 0), getPoint(east, south), getPoint(west, south)]);
      }
    }
  }
  return { roads, streets, parks };
}

function createRivers({ centre: [centreX, centreY], reach, scale }) {
  return listMultiples(RIVER_SPACING, centreY, reach).map((baseY) =>
    listMultiples(CURVE_STEP_PIXELS / scale, centreX, reach).map((x) => [
      x,
      baseY + RIVER_OFFSET + 45 * Math.sin(x / 130 + baseY) + 260 * Math.sin(x / 1100 + baseY),
    ]),
  );
}

function createHighways({ centre: [centreX, centreY], reach, scale }) {
  const spacing = HIGHWAY_SPACING * 2 ** Math.max(Math.floor(-Math.log2(scale)) - 1, 0);
  return listMultiples(spacing, centreX, reach).map((baseX) =>
    listMultiples(CURVE_STEP_PIXELS / scale, centreY, reach).map((y) => [
      baseX + HIGHWAY_OFFSET - 280 * Math.sin(y / 700 + baseX),
      y,
    ]),
  );
}

/** Returns the path data of each layer, and the river's width in pixels, for a map of `size` at `camera`. */
export function drawScenery(camera, { width, height }) {
  const scale = 2 ** (camera.zoom - REFERENCE_ZOOM);
  const { x, y } = projectPosition(camera.centre, REFERENCE_ZOOM);
  const view = { centre: [x - ORIGIN.x, y - ORIGIN.y], reach: Math.hypot(width, height) / 2 / scale, scale };

  const formatPoint = ([pointX, pointY]) =>
    [(pointX - view.centre[0]) * scale + width / 2, (pointY - view.centre[1]) * scale + height / 2]
      .map((coordinate) => coordinate.toFixed(1))
      .join(' ');
  const formatPath = (lines) => lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');

  const { roads, streets, parks } = createBlocks(view);
  const riverWidth = RIVER_WIDTH * scale;
  const hasCurves = riverWidth >= 1;
  return {
    streets: formatPath(streets),
    roads: formatPath(roads),
    parks: formatPath(parks),
    rivers: hasCurves ? formatPath(createRivers(view)) : '',
    highways: hasCurves ? formatPath(createHighways(view)) : '',
    riverWidth,
  };
}
