import { addDays, type Day } from '@voice-planner/language';

import { useAgenda, type AgendaEvent } from '@/lib/device-sync/agenda';
import { touches } from '@/lib/events/span';

export const STRIP_DAYS = 7;

/** Yesterday and the days ahead, so that tomorrow is one tap away on a Sunday too. */
export const stripAround = (today: Day): [first: Day, last: Day] => [
  addDays(today, -1),
  addDays(today, STRIP_DAYS - 2),
];

export type EventsOn = (day: Day) => AgendaEvent[] | undefined;

/** One reading of the agenda serves every day that Today can show. It answers `undefined` while that loads. */
export function useStripEvents(today: Day): EventsOn {
  const [first, last] = stripAround(today);
  const { events, zone } = useAgenda(first, last);
  return (day) => events?.filter((event) => touches(event, day, day, zone));
}
