import { dayOf, instantIn, wallTimeIn, type Day, type Instant, type WallTime } from '@voice-planner/language';
import { create } from 'zustand';

import { onForeground } from './foreground';

// Hermes keeps `Date`'s old offset after a change of zone, so local time always goes through Intl.
const readZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const now = (): Instant => new Date().toISOString();

function reading(): { zone: string; today: Day } {
  const zone = readZone();
  return { zone, today: dayOf(wallTimeIn(now(), zone)) };
}

/** The zone and the day. It changes at midnight and when the app comes back. */
export const useClock = create(reading);

export const timeZone = (): string => useClock.getState().zone;
export const toWallTime = (instant: Instant): WallTime => wallTimeIn(instant, timeZone());
export const toInstant = (wall: WallTime): Instant => instantIn(wall, timeZone());
export const wallNow = (): WallTime => toWallTime(now());
export const today = (): Day => dayOf(wallNow());
export const useToday = (): Day => useClock((clock) => clock.today);

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    const next = reading();
    const last = useClock.getState();
    if (next.zone !== last.zone || next.today !== last.today) useClock.setState(next);
    // On the minute, since neither midnight nor a new zone comes with an event.
    clearTimeout(timer);
    timer = setTimeout(tick, 60_000 - (Date.now() % 60_000));
  }
  tick();
  const unsubscribe = onForeground(tick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
