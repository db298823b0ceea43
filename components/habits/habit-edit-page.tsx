import type { FieldsOf } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { ChoiceField, WeekdaysField } from '@/components/fields/choice-fields';
import { CountField } from '@/components/fields/number-fields';
import { TextField } from '@/components/fields/text-field';
import { EditorPage, WithRecord } from '@/components/records/editor-page';
import { useEditor, type Errors } from '@/components/records/use-editor';
import { useFirstValue } from '@/components/records/use-first-value';
import { fieldErrors } from '@/lib/common/errors';
import { useQuery } from '@/lib/db';
import {
  activeHabits,
  createHabit,
  findHabit,
  habitNameClash,
  habitSchema,
  updateHabit,
  type Habit,
} from '@/lib/habits/habits';

type Form = Omit<FieldsOf<'habit'>, 'target'> & { target?: number };

const TYPES = [
  { value: 'check', label: 'Check off', icon: 'check' },
  { value: 'count', label: 'Count', icon: 'tag' },
] as const;

const formOf = (habit?: Habit): Form => ({
  name: habit?.name ?? '',
  type: habit?.type ?? 'check',
  target: habit?.type === 'count' ? habit.target : undefined,
  unit: habit?.unit ?? '',
  weekdays: habit?.weekdays ?? [0, 1, 2, 3, 4, 5, 6],
});

const fieldsOf = (form: Form): Form => (form.type === 'check' ? { ...form, target: 1 } : form);

function HabitEditor({ habit }: { habit?: Habit }): ReactNode {
  // As they were on opening, or the saved habit would clash with itself while its editor closes.
  const others = useFirstValue(useQuery(activeHabits)) ?? [];
  const { form, change, errors, save } = useEditor(formOf(habit), (values): Errors => ({
    name: habitNameClash(others, habit?.id, values.name),
    ...fieldErrors(habitSchema, fieldsOf(values)),
  }));
  const submit = (): unknown =>
    save((tx) => {
      const fields = habitSchema.parse(fieldsOf(form));
      return habit ? updateHabit(tx, habit.id, fields) : createHabit(tx, fields);
    }, `Saved “${form.name.trim()}”`);
  return (
    <EditorPage noun="habit" isNew={!habit} onSave={submit}>
      <TextField
        label="Name"
        wrap
        autoFocus={!habit}
        value={form.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
      />
      <ChoiceField label="Kind" options={TYPES} value={form.type} onChange={(type) => change({ type })} />
      {form.type === 'count' && (
        <>
          <CountField
            label="Daily target"
            value={form.target}
            error={errors.target}
            onChange={(target) => change({ target })}
          />
          <TextField
            label="Unit"
            hint="Optional, such as glasses or pages."
            autoCapitalize="none"
            maxLength={30}
            value={form.unit}
            onChangeText={(unit) => change({ unit })}
          />
        </>
      )}
      <WeekdaysField
        label="Days"
        hint={habit && 'Past weeks and the streak are counted by these settings too.'}
        value={form.weekdays}
        error={errors.weekdays}
        onChange={(weekdays) => change({ weekdays })}
      />
    </EditorPage>
  );
}

export const HabitEditPage = ({ id }: { id?: string }): ReactNode => (
  <WithRecord noun="habit" id={id} find={findHabit}>
    {(habit) => <HabitEditor habit={habit} />}
  </WithRecord>
);
