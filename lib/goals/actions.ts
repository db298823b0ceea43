import { commit } from '@/lib/common/commit';
import { nameOf } from '@/lib/tasks/actions';
import { createTask, updateTask, type Task } from '@/lib/tasks/tasks';

import { deleteGoal, setGoalAchieved, type Goal } from './goals';

export const commitAchieved = ({ id, name }: Goal, achieved: boolean): Promise<boolean> =>
  commit((tx) => setGoalAchieved(tx, id, achieved), `${achieved ? 'Achieved' : 'Reopened'} “${name}”`);

export const commitDeleteGoal = ({ id, name }: Goal): Promise<boolean> =>
  commit((tx) => deleteGoal(tx, id), `Deleted “${name}”. Its tasks stay in their lists.`);

/** The new tasks go to Inbox. */
export const commitNewSteps = (goal: Goal, titles: string[]): Promise<boolean> =>
  commit(
    async (tx) => {
      for (const title of titles) await createTask(tx, { title, goalId: goal.id });
    },
    `Added ${nameOf(titles.map((title) => ({ title })))}`,
  );

export const commitLink = (goal: Goal, task: Task): Promise<boolean> =>
  commit((tx) => updateTask(tx, task.id, { goalId: goal.id }), `Linked ${nameOf([task])} to “${goal.name}”`);
