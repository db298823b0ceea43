import { commit } from '@/lib/common/commit';
import { nameOf } from '@/lib/tasks/actions';
import { createTask, updateTask, type NewTask, type Task } from '@/lib/tasks/tasks';

import { deleteGoal, setGoalAchieved, type Goal } from './goals';

export const commitAchieved = ({ id, name }: Goal, achieved: boolean): Promise<boolean> =>
  commit((tx) => setGoalAchieved(tx, id, achieved), `${achieved ? 'Achieved' : 'Reopened'} “${name}”`);

export const commitDeleteGoal = ({ id, name }: Goal): Promise<boolean> =>
  commit((tx) => deleteGoal(tx, id), `Deleted “${name}”. Its tasks stay in their lists.`);

/** The new tasks go to Inbox and to this goal, unless they name another. */
export const commitNewSteps = (goal: Goal, steps: NewTask[]): Promise<boolean> =>
  commit(
    async (tx) => {
      for (const step of steps) await createTask(tx, { ...step, goalId: step.goalId ?? goal.id });
    },
    `Added ${nameOf(steps)}`,
  );

export const commitLink = (goal: Goal, task: Task): Promise<boolean> =>
  commit((tx) => updateTask(tx, task.id, { goalId: goal.id }), `Linked ${nameOf([task])} to “${goal.name}”`);
