import type { Day } from '@voice-planner/language';
import { create } from 'zustand';

import { today, useToday } from '@/lib/device/clock';

type PageName = 'Calendar' | 'Money';

const usePicks = create<Partial<Record<PageName, { day: Day; madeOn: Day }>>>(() => ({}));

/** Editors call this too, so that a record is in view once it is saved. */
export const showDay = (page: PageName, day: Day): void => usePicks.setState({ [page]: { day, madeOn: today() } });

/** The day that a page shows. A pick lasts until the day turns, and then it is the new today. */
export function useShownDay(page: PageName): Day {
  const current = useToday();
  const pick = usePicks((picks) => picks[page]);
  return pick?.madeOn === current ? pick.day : current;
}
