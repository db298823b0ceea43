import type { Day } from '@voice-planner/language';
import { and, eq, inArray } from 'drizzle-orm';
import { useEffect, useState } from 'react';

import { read, useQuery } from '@/lib/db';
import { deviceMirrors } from '@/lib/db/schema';
import { deviceCalendar } from '@/lib/device/calendar';
import type { DeviceEvent } from '@/lib/device/calendar-types';
import { useClock } from '@/lib/device/clock';
import { eventsBetween, type CalendarEvent } from '@/lib/events/events';
import { byStart, touches } from '@/lib/events/span';

import { installId } from './install-id';
import { useSyncStatus } from './status';

export type AgendaEvent = CalendarEvent | DeviceEvent;

/** The phone's own events on these days, without the ones that mirror ours. */
export async function deviceEventsBetween(first: Day, last: Day, zone: string): Promise<DeviceEvent[]> {
  if ((await deviceCalendar.access()) !== 'granted') return [];
  const found = (await deviceCalendar.eventsAround(first, last)).filter((event) => touches(event, first, last, zone));
  const ids = [...new Set(found.map(({ deviceId }) => deviceId))];
  const ours = and(inArray(deviceMirrors.deviceId, ids), eq(deviceMirrors.installId, await installId()));
  const mirrors = await read((db) => db.select().from(deviceMirrors).where(ours));
  const hidden = new Set(mirrors.map(({ deviceId }) => deviceId));
  return found.filter(({ deviceId }) => !hidden.has(deviceId));
}

/** Our events and the phone's, in order. While other days load, it still holds the last ones asked for. */
export function useAgenda(first: Day, last: Day): { events?: AgendaEvent[]; deviceFailed: boolean; zone: string } {
  const zone = useClock((clock) => clock.zone);
  const own = useQuery(eventsBetween, first, last, zone);
  const round = useSyncStatus((status) => status.round);
  const [device, setDevice] = useState<DeviceEvent[] | 'failed'>([]);
  useEffect(() => {
    let wanted = true;
    void deviceEventsBetween(first, last, zone)
      .catch(() => 'failed' as const)
      .then((found) => wanted && setDevice(found));
    return () => {
      wanted = false;
    };
  }, [first, last, zone, round]);
  const deviceFailed = device === 'failed';
  return { events: own && [...own, ...(deviceFailed ? [] : device)].sort(byStart), deviceFailed, zone };
}
