import type { Day } from '@voice-planner/language';
import { useState } from 'react';

import { useToday } from '@/lib/device/clock';

/** The day on show. A choice lasts until the day turns, and then it is the new today. */
export function useChosenDay(): [day: Day, choose: (day: Day) => void] {
  const today = useToday();
  const [choice, setChoice] = useState({ madeOn: today, day: today });
  return [choice.madeOn === today ? choice.day : today, (day) => setChoice({ madeOn: today, day })];
}
