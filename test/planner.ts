import { instantIn } from '@voice-planner/language';

import { read } from '@/lib/db';
import { eraseRecords } from '@/lib/db/erase';
import { useClock } from '@/lib/device/clock';

/** Fixes the clock at a wall time in a zone. Timers are fake: move them with `jest.advanceTimersByTimeAsync`. */
export function setClock(wall = '2027-01-06T10:00', zone = 'America/New_York') {
  jest.setSystemTime(Date.parse(instantIn(wall, zone)));
  useClock.setState({ zone, today: wall.slice(0, 10) });
}

/** For `beforeEach`: an empty database, on Wednesday 2027-01-06 at 10:00 in New York. */
export async function freshPlanner() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  setClock();
  await eraseRecords();
}

export const rowsIn = (table) => read(async (db) => db.select().from(table));

/** Lets queued reads, writes and whatever they set off finish. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
