import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { DayField } from '@/components/fields/when-fields';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { useAction } from '@/components/ui/use-action';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { commit } from '@/lib/common/commit';
import { fieldErrors } from '@/lib/common/errors';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { feel } from '@/lib/device/haptics';
import { createGoal, findGoal, goalSchema, updateGoal, type Goal, type GoalFields } from '@/lib/goals/goals';

import { MissingGoal } from './missing-goal';

function GoalForm({ goal }: { goal?: Goal }): ReactNode {
  const today = useToday();
  const [before] = useState<GoalFields>({ name: goal?.name ?? '', why: goal?.why ?? '', date: goal?.targetDay ?? undefined });
  const [fields, setFields] = useState(before);
  const [tried, setTried] = useState(false);
  const { run } = useAction();
  const close = useLeaveGuard(fields.name !== before.name || fields.why !== before.why || fields.date !== before.date);
  const errors = fieldErrors(goalSchema, fields);
  const change = (edit: Partial<GoalFields>): void => setFields({ ...fields, ...edit });

  async function save(): Promise<void> {
    setTried(true);
    if (Object.keys(errors).length) return;
    if (!(await commit<unknown>((tx) => (goal ? updateGoal(tx, goal.id, fields) : createGoal(tx, fields))))) return;
    feel('saved');
    close();
  }
  return (
    <Page title={goal ? 'Edit goal' : 'New goal'} leave="close" footer={<Button label="Save" onPress={() => run(save)} />}>
      <TextField
        label="Name"
        placeholder="What do you want to achieve?"
        autoFocus={!goal}
        value={fields.name}
        error={tried || fields.name.trim() ? errors.name : undefined}
        onChangeText={(name) => change({ name })}
      />
      <TextField
        label="Why it matters"
        placeholder="A line to read when it gets hard"
        multiline
        value={fields.why}
        onChangeText={(why) => change({ why })}
      />
      <DayField
        label="Target day"
        value={fields.date}
        error={errors.date}
        hint={fields.date && fields.date < today ? 'That day has passed.' : 'Optional'}
        onChange={(date) => change({ date })}
        onClear={() => change({ date: undefined })}
      />
    </Page>
  );
}

function ExistingGoal({ id }: { id: string }): ReactNode {
  const goal = useQuery(findGoal, id);
  return goal ? <GoalForm goal={goal} /> : <MissingGoal loading={goal === undefined} />;
}

export const GoalEditPage = ({ id }: { id?: string }): ReactNode => (id ? <ExistingGoal id={id} /> : <GoalForm />);
