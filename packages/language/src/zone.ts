import { addMinutes, type Instant, type WallTime } from './day';

const MS_PER_DAY = 86_400_000;
const MS_PER_QUARTER = 900_000;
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

/** Clocks change only on a quarter of an hour, and reading one is slow, so the last offset serves until the next. */
let last = { zone: '', quarter: NaN, offset: 0 };

export function wallTimeIn(instant: Instant, zone: string): WallTime {
  const ms = Date.parse(instant);
  const quarter = Math.floor(ms / MS_PER_QUARTER) * MS_PER_QUARTER;
  if (quarter !== last.quarter || zone !== last.zone) last = { zone, quarter, offset: wallMs(quarter, zone) - quarter };
  return addMinutes('1970-01-01T00:00', (ms + last.offset) / 60_000);
}

/** A time that a clock change skips moves forward by the gap; one that it repeats is the earlier. */
export function instantIn(wall: WallTime, zone: string): Instant {
  const target = Date.parse(`${wall}:00Z`);
  const withOffsetAt = (ms: number): number => target - (wallMs(ms, zone) - ms);
  const before = withOffsetAt(target - MS_PER_DAY);
  if (wallMs(before, zone) === target) return new Date(before).toISOString();
  const after = withOffsetAt(target + MS_PER_DAY);
  return new Date(wallMs(after, zone) === target ? after : before).toISOString();
}
