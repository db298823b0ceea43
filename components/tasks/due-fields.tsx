import { dayOf, joinDayAndTime, timeOf } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { DayChips } from '@/components/fields/day-chips';
import { DayField, TimeField } from '@/components/fields/when-fields';
import { useToday } from '@/lib/device/clock';

type Props = {
  value: string | null;
  onChange: (dueAt: string | null) => void;
  /** Called after a choice that leaves nothing to type. */
  onSettled?: () => void;
};

/** A day, and a time if one is wanted. A time by itself means today. */
export function DueFields({ value, onChange, onSettled }: Props): ReactNode {
  const today = useToday();
  const day = value && dayOf(value);
  const time = timeOf(value ?? '');
  const setDay = (next: string | null): void => onChange(next && joinDayAndTime(next, time));
  return (
    <>
      <DayChips
        none="None"
        value={day}
        onChange={(next) => {
          setDay(next);
          onSettled?.();
        }}
      />
      <DayField label="Due date" value={day ?? undefined} onChange={setDay} />
      <TimeField
        label="Time"
        value={time}
        onChange={(next) => onChange(joinDayAndTime(day ?? today, next))}
        onClear={() => onChange(day)}
      />
    </>
  );
}
