import { repeatSchema, type Repeat } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { ChoiceField, WeekdaysField } from '@/components/fields/choice-fields';
import { CountField } from '@/components/fields/number-fields';
import type { Option } from '@/components/ui/chip';
import { Column } from '@/components/ui/stack';
import { describeMonthDay, describeRepeat, LAST_DAY } from '@/lib/tasks/repeat';

type Period = Repeat['every'] | 'never';
const PERIODS: Option<Period>[] = [
  { value: 'never', label: 'Never' },
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
  { value: 'year', label: 'Yearly' },
];

export const isWholeRepeat = (repeat: Repeat): boolean => repeatSchema.safeParse(repeat).success;

type Props = { value: Repeat | null | undefined; onChange: (value: Repeat | null) => void };

/** While the number cannot be read the interval is 0, which no schema lets through. */
export function RepeatField({ value, onChange }: Props): ReactNode {
  const monthDays = [...new Set([0, value?.monthDay ?? 0, LAST_DAY])].map((day) => ({
    value: day,
    label: day ? `On ${describeMonthDay(day)}` : 'On the due date',
  }));
  return (
    <Column>
      <ChoiceField<Period>
        label="Repeat"
        hint={value && isWholeRepeat(value) ? describeRepeat(value) : undefined}
        options={PERIODS}
        value={value?.every ?? 'never'}
        onChange={(every) => every !== value?.every && onChange(every === 'never' ? null : { every, interval: 1 })}
      />
      {value && (
        <CountField
          key={value.every}
          label={`Every how many ${value.every}s`}
          value={value.interval || undefined}
          error={isWholeRepeat(value) ? undefined : 'Enter a number from 1 to 999.'}
          onChange={(interval = 0) => onChange({ ...value, interval })}
        />
      )}
      {value?.every === 'week' && (
        <WeekdaysField
          label="On these days"
          hint={value.weekdays ? undefined : 'With none chosen, it keeps the weekday of its due date.'}
          value={value.weekdays ?? []}
          onChange={(weekdays) => onChange({ ...value, weekdays: weekdays.length ? weekdays : undefined })}
        />
      )}
      {value?.every === 'month' && (
        <ChoiceField
          label="Day of the month"
          options={monthDays}
          value={value.monthDay ?? 0}
          onChange={(monthDay) => onChange({ ...value, monthDay: monthDay || undefined })}
        />
      )}
    </Column>
  );
}
