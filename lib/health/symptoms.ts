import { addDays, dayOf, type Day } from '@voice-planner/language';
import { create } from 'zustand';

import { inTurn } from '@/lib/common/in-turn';
import { now, today, toInstant, toWallTime } from '@/lib/device/clock';
import { healthStore } from '@/lib/device/health';
import { symptomCache } from '@/lib/device/health-cache';
import type { HealthOff, SymptomSample } from '@/lib/device/health-types';
import { smallStorage } from '@/lib/device/small-storage';

export const HEALTH_DAYS = 30;
/** The system's permission outlives Delete all, and nothing may be read after that until the user connects again. */
const CONNECTED_KEY = 'health-connected';

export type SymptomDay = { day: Day; samples: SymptomSample[] };
type Health = {
  state: 'loading' | 'connected' | HealthOff;
  days: SymptomDay[];
  /** The store could not be read, so `days` is what the cache held. */
  failed: boolean;
};

export const useHealth = create<Health>(() => ({ state: 'loading', days: [], failed: false }));

const firstDay = (): Day => addDays(today(), 1 - HEALTH_DAYS);

/** Newest first. One that began before the 30 days and lasted into them shows on the day that it began. */
function byDay(samples: SymptomSample[]): SymptomDay[] {
  const from = toInstant(`${firstDay()}T00:00`);
  const days: SymptomDay[] = [];
  for (const sample of samples.filter(({ end }) => end >= from).sort((a, b) => b.start.localeCompare(a.start))) {
    const day = dayOf(toWallTime(sample.start));
    if (days.at(-1)?.day !== day) days.push({ day, samples: [] });
    days.at(-1)?.samples.push(sample);
  }
  return days;
}

async function readStore(): Promise<SymptomSample[] | HealthOff> {
  if (!(await smallStorage.getItem(CONNECTED_KEY))) return healthStore.requestAccess ? 'denied' : 'unavailable';
  if (useHealth.getState().state === 'loading') {
    const days = byDay(await symptomCache.load().catch(() => []));
    if (days.length) useHealth.setState({ state: 'connected', days });
  }
  return healthStore.symptomsBetween(toInstant(`${firstDay()}T00:00`), now());
}

const refresh = inTurn(async () => {
  const found = await readStore();
  const [state, samples] = Array.isArray(found) ? ['connected' as const, found] : [found, []];
  useHealth.setState({ state, days: byDay(samples), failed: false });
  await symptomCache.replace(samples);
});

export const refreshSymptoms = (): Promise<void> => refresh().catch(() => useHealth.setState({ failed: true }));

export async function connectHealth(): Promise<void> {
  await healthStore.requestAccess?.();
  await smallStorage.setItem(CONNECTED_KEY, 'yes');
  await refreshSymptoms();
}

/** Empties the cache, and reads nothing more until the user connects again. */
export async function clearSymptoms(): Promise<void> {
  await smallStorage.removeItem(CONNECTED_KEY);
  await refresh();
}
