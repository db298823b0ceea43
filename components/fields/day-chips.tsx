import { addDays, type Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/ui/chip';
import { formatDay } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';

const WEEK_AHEAD = [0, 1, 2, 3, 4, 5, 6, 7];

type Props = {
  label?: string;
  /** The days on offer, counted from today. */
  offsets?: number[];
  /** What to call having no day. Without it, a day is required. */
  none?: string;
  value: Day | null | undefined;
  onChange: (day: Day | null) => void;
};

/** Days near today, each one tap away. */
export function DayChips({ label = 'Common days', offsets = WEEK_AHEAD, none, value, onChange }: Props): ReactNode {
  const today = useToday();
  const days = offsets.map((count) => addDays(today, count));
  const options = [
    ...days.map((day) => ({ value: day, label: formatDay(day, today) })),
    ...(none ? [{ value: null, label: none }] : []),
  ];
  return <ChoiceChips<Day | null> label={label} options={options} value={value} onChange={onChange} />;
}
