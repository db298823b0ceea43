import { addMonths, startOfMonth, type Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { formatCalendar } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';

/** The month of `day` between two arrows. They lead to the first of a month, or to today in this one. */
export function MonthStepper({ day, onChange }: { day: Day; onChange: (day: Day) => void }): ReactNode {
  const today = useToday();
  function step(months: number): void {
    const first = addMonths(startOfMonth(day), months);
    onChange(first === startOfMonth(today) ? today : first);
  }
  return (
    <Inline spread gap="none">
      <IconButton label="Previous month" icon="chevron-left" onPress={() => step(-1)} />
      <Txt kind="section" center aria-live="polite">
        {formatCalendar(day, { month: 'long', year: 'numeric' })}
      </Txt>
      <IconButton label="Next month" icon="chevron-right" onPress={() => step(1)} />
    </Inline>
  );
}
