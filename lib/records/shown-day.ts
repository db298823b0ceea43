import type { Day } from '@voice-planner/language';
import { create } from 'zustand';

import { today, useToday } from '@/lib/device/clock';

type PageName = 'Calendar' | 'Money';

const usePicks = create<Partial<Record<PageName, Day>>>(() => ({}));

/** Editors call this too, so that a record is in view once it is saved. */
export const showDay = (page: PageName, day: Day): void =>
  usePicks.setState({ [page]: day === today() ? undefined : day });

/** The day that a page shows. With no other day picked, it follows today past midnight. */
export function useShownDay(page: PageName): Day {
  const current = useToday();
  return usePicks((picks) => picks[page]) ?? current;
}
