import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceChips, type Option } from '@/components/ui/chip';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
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
      <Inline wrap gap="none" role="group" aria-label={field.label}>
        {MONDAY_FIRST.map((weekday) => {
          const chosen = value.includes(weekday);
          return (
            <Tap
              key={weekday}
              role="checkbox"
              aria-checked={chosen}
              style={styles.weekday}
              onPress={() => onChange(chosen ? value.filter((other) => other !== weekday) : [...value, weekday].sort())}
            >
              <View style={styles.pill(chosen)}>
                <Txt kind="label" color={chosen ? 'onAccent' : 'textSoft'} center>
                  {formatWeekday(weekday)}
                </Txt>
              </View>
            </Tap>
          );
        })}
      </Inline>
    </Field>
  );
}

const USUAL_REMINDERS = [null, 0, 10, 30, 60, 1440];

/** Minutes before, or `null` for no reminder. A spoken offset such as 45 joins the choices. */
export function ReminderField(props: Props<number | null>): ReactNode {
  const offsets = USUAL_REMINDERS.includes(props.value) ? USUAL_REMINDERS : [...USUAL_REMINDERS, props.value];
  return <ChoiceField {...props} options={offsets.map((value) => ({ value, label: formatReminder(value) }))} />;
}

/** Seven targets side by side need a window this wide. In a narrower one the week takes two rows. */
const ROOM_FOR_A_WEEK = 384;

const styles = StyleSheet.create((theme, runtime) => ({
  weekday: {
    flexGrow: 1,
    minWidth: runtime.screen.width < ROOM_FOR_A_WEEK * runtime.fontScale ? '25%' : theme.size.touch,
    paddingHorizontal: 2,
  },
  pill: (chosen: boolean) => ({
    justifyContent: 'center',
    minHeight: 36,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: chosen ? theme.colors.accent : theme.colors.fieldLine,
    backgroundColor: chosen ? theme.colors.accent : theme.colors.card,
  }),
}));
