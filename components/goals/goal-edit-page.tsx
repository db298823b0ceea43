import type { ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { DayField } from '@/components/fields/when-fields';
import { EditorPage, WithRecord } from '@/components/records/editor-page';
import { useEditor } from '@/components/records/use-editor';
import { fieldErrors } from '@/lib/common/errors';
import { useToday } from '@/lib/device/clock';
import { createGoal, findGoal, goalSchema, updateGoal, type Goal, type GoalFields } from '@/lib/goals/goals';

function GoalForm({ goal }: { goal?: Goal }): ReactNode {
  const today = useToday();
  const { form, change, errors, save } = useEditor<GoalFields>(
    { name: goal?.name ?? '', why: goal?.why ?? '', date: goal?.targetDay ?? undefined },
    (fields) => fieldErrors(goalSchema, fields),
  );
  const onSave = (): unknown =>
    save((tx) => (goal ? updateGoal(tx, goal.id, form) : createGoal(tx, form)), `Saved “${form.name.trim()}”`);
  return (
    <EditorPage noun="goal" isNew={!goal} onSave={onSave}>
      <TextField
        label="Name"
        wrap
        placeholder="What do you want to achieve?"
        autoFocus={!goal}
        value={form.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
      />
      <TextField
        label="Why it matters"
        placeholder="A line to read when it gets hard"
        multiline
        value={form.why}
        onChangeText={(why) => change({ why })}
      />
      <DayField
        label="Target day"
        value={form.date}
        error={errors.date}
        hint={form.date && form.date < today ? 'That day has passed.' : 'Optional'}
        onChange={(date) => change({ date })}
        onClear={() => change({ date: undefined })}
      />
    </EditorPage>
  );
}

export const GoalEditPage = ({ id }: { id?: string }): ReactNode => (
  <WithRecord noun="goal" id={id} find={findGoal}>
    {(goal) => <GoalForm goal={goal} />}
  </WithRecord>
);
