// Calendar dates are 'YYYY-MM-DD' strings, which sort as text. Instants are epoch milliseconds.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';
const WALL_CLOCK_OPTIONS = {
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};

// Hermes accepts only the zone names that the system lists. iOS omits Asia/Kolkata, and older systems omit
// zones that were added or renamed since their release. Both zones of a pair have the same current rules.
const EQUIVALENT_TIME_ZONES = [
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
];

const wallClockFormatters = new Map();

export function isValidDate(date) {
  return /^\d{4}-\d{2}-\d{2}$/.test(date) && dayjs.utc(date).format(DATE_FORMAT) === date;
}

/** Adds `count` of `unit` (day, week, month or year), clamping to the last day of the resulting month. */
export function addDuration(date, count, unit) {
  return dayjs.utc(date).add(count, unit).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return addDuration(date, dayCount, 'day');
}

/** Returns `endDate - startDate` in days: 0 for equal dates, negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return dayjs.utc(date).day();
}

export function getLatestDate(...dates) {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}

export function getEarliestDate(...dates) {
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest));
}

function createWallClockFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone });
  } catch (error) {
    const equivalentZone = EQUIVALENT_TIME_ZONES.find((pair) => pair.includes(timeZone))?.find(
      (name) => name !== timeZone,
    );
    if (!equivalentZone) throw error;
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone: equivalentZone });
  }
}

function getWallClockFormatter(timeZone) {
  if (!wallClockFormatters.has(timeZone))
    wallClockFormatters.set(timeZone, createWallClockFormatter(timeZone));
  return wallClockFormatters.get(timeZone);
}

export function isValidTimeZone(timeZone) {
  try {
    getWallClockFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the local `{ date, time, hour, minute }` of `instant` in `timeZone`.
 * Parses format() because dayjs's timezone plugin and formatToParts() are unreliable on Hermes.
 */
export function getWallClock(instant, timeZone) {
  const [month, day, year, rawHour, minute] = getWallClockFormatter(timeZone).format(instant).match(/\d+/g);
  const hour = Number(rawHour) % 24;
  const time = `${String(hour).padStart(2, '0')}:${minute}`;
  return { date: `${year}-${month}-${day}`, time, hour, minute: Number(minute) };
}

export function getLocalDate(instant, timeZone) {
  return getWallClock(instant, timeZone).date;
}

function getUtcOffset(instant, timeZone) {
  const { date, time } = getWallClock(instant, timeZone);
  return Date.parse(`${date}T${time}:00Z`) - instant;
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time` ('HH:mm').
 * A repeated time resolves to its first occurrence; a skipped time moves forward by the gap.
 */
export function getInstant(date, time, timeZone) {
  const utcInstant = Date.parse(`${date}T${time}:00Z`);
  const candidates = [-DAY_MS, DAY_MS].map(
    (shift) => utcInstant - getUtcOffset(utcInstant + shift, timeZone),
  );
  return (
    candidates.find((instant) => instant + getUtcOffset(instant, timeZone) === utcInstant) ?? candidates[0]
  );
}
