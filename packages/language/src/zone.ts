import type { Instant, WallTime } from './day';

const MS_PER_DAY = 86_400_000;
const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(zone: string): Intl.DateTimeFormat {
  // Zone names ignore case; without this, callers could grow the cache without bound.
  const key = zone.toLowerCase();
  let format = formats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formats.set(key, format);
  }
  return format;
}

/** The wall clock's reading, as if it were UTC. Hermes on iOS has no dependable `formatToParts`. */
function wallMs(ms: number, zone: string): number {
  const [month = 0, date = 0, year = 0, hour = 0, minute = 0] = formatIn(zone).format(ms).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, date, hour % 24, minute);
}

export function isTimeZone(zone: string): boolean {
  try {
    formatIn(zone);
    return true;
  } catch {
    return false;
  }
}

export const wallTimeIn = (instant: Instant, zone: string): WallTime =>
  new Date(wallMs(Date.parse(instant), zone)).toISOString().slice(0, 16);

/** A time that a clock change skips moves forward by the gap; one that it repeats is the earlier. */
export function instantIn(wall: WallTime, zone: string): Instant {
  const target = Date.parse(`${wall}:00Z`);
  const withOffsetAt = (ms: number): number => target - (wallMs(ms, zone) - ms);
  const before = withOffsetAt(target - MS_PER_DAY);
  if (wallMs(before, zone) === target) return new Date(before).toISOString();
  const after = withOffsetAt(target + MS_PER_DAY);
  return new Date(wallMs(after, zone) === target ? after : before).toISOString();
}
