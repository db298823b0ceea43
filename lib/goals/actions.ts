import { commit } from '@/lib/common/commit';
import { feel } from '@/lib/device/haptics';
import { commitEach, nameOf } from '@/lib/tasks/actions';
import { createTyped, type TypedTask } from '@/lib/tasks/quick-add';
import { updateTask, type Task } from '@/lib/tasks/tasks';

import { deleteGoal, setGoalAchieved, type Goal } from './goals';

export async function commitAchieved({ id, name }: Goal, achieved: boolean): Promise<void> {
  const message = `${achieved ? 'Achieved' : 'Reopened'} “${name}”`;
  if (await commit((tx) => setGoalAchieved(tx, id, achieved), message)) feel('saved');
}

export const commitDeleteGoal = ({ id, name }: Goal): Promise<boolean> =>
  commit((tx) => deleteGoal(tx, id), `Deleted “${name}”. Its tasks stay in their lists.`);

/** The new tasks go to Inbox and to this goal, unless they name another. */
export const commitNewSteps = (goal: Goal, steps: TypedTask[]): Promise<boolean> =>
  commitEach(steps, (tx, step) => createTyped(tx, step, { goalId: goal.id }), `Added ${nameOf(steps)}`);

export const commitLink = (goal: Goal, task: Task): Promise<boolean> =>
  commit((tx) => updateTask(tx, task.id, { goalId: goal.id }), `Linked ${nameOf([task])} to “${goal.name}”`);
