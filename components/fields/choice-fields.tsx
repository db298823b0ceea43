import type { ReactNode } from 'react';

import { Chip, ChipRow, ChoiceChips, type Option } from '@/components/ui/chip';
import { formatReminder, formatWeekday } from '@/lib/common/format';

import { Field, type FieldProps } from './field';

type Props<T> = FieldProps & { value: T; onChange: (value: T) => void };

export function ChoiceField<T>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & { options: readonly Option<T>[]; value: T | undefined; onChange: (value: T) => void }): ReactNode {
  return (
    <Field {...field}>
      <ChoiceChips label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export function WeekdaysField({ value, onChange, ...field }: Props<number[]>): ReactNode {
  return (
    <Field {...field}>
      <ChipRow role="group" aria-label={field.label}>
        {MONDAY_FIRST.map((weekday) => {
          const chosen = value.includes(weekday);
          return (
            <Chip
              key={weekday}
              role="checkbox"
              aria-checked={chosen}
              label={formatWeekday(weekday)}
              look={chosen ? 'chosen' : 'neutral'}
              onPress={() => onChange(chosen ? value.filter((other) => other !== weekday) : [...value, weekday].sort())}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}

const USUAL_REMINDERS = [null, 0, 10, 30, 60, 1440];

/** Minutes before, or `null` for no reminder. A spoken offset such as 45 joins the choices. */
export function ReminderField(props: Props<number | null>): ReactNode {
  const offsets = USUAL_REMINDERS.includes(props.value) ? USUAL_REMINDERS : [...USUAL_REMINDERS, props.value];
  return <ChoiceField {...props} options={offsets.map((value) => ({ value, label: formatReminder(value) }))} />;
}
