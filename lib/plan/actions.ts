import { addDays, dayOf, type Day } from '@voice-planner/language';

import { commit } from '@/lib/common/commit';
import { countOf, formatWhen } from '@/lib/common/format';
import { today } from '@/lib/device/clock';
import { commitEach, nameOf } from '@/lib/tasks/actions';
import { createTyped, type TypedTask } from '@/lib/tasks/quick-add';

import { dayInSentence } from './day-names';
import { carryOver, placeInPlan, planTask } from './entries';

export function commitRestToNextDay(day: Day): Promise<boolean> {
  const next = addDays(day, 1);
  return commit(
    (tx) => carryOver(tx, day, next),
    (moved) => `Moved ${countOf(moved, 'task')} to ${dayInSentence(next, today())}`,
  );
}

export const commitPlaceInPlan = (day: Day, id: string, afterId: string | null): Promise<boolean> =>
  commit((tx) => placeInPlan(tx, day, id, afterId));

/** The new tasks go to Inbox, unless they name a list. */
export const commitNewPlanned = (tasks: TypedTask[], day: Day): Promise<boolean> =>
  commitEach(
    tasks,
    async (tx, task) => planTask(tx, await createTyped(tx, task), day),
    `Planned ${nameOf(tasks)} for ${dayInSentence(day, today())}`,
  );

/** The same, but a task that names a later day is meant for that day, and stays off this one's plan. */
export function commitNewOnDay(tasks: TypedTask[], day: Day): Promise<boolean> {
  const isLater = ({ dueAt }: TypedTask): boolean => !!dueAt && dayOf(dueAt) > day;
  const laterDue = tasks.length === 1 && tasks.find(isLater)?.dueAt;
  return commitEach(
    tasks,
    async (tx, task) => {
      const id = await createTyped(tx, task);
      if (!isLater(task)) await planTask(tx, id, day);
    },
    `Added ${nameOf(tasks)}${laterDue ? ` for ${formatWhen(laterDue, today())}` : ''}`,
  );
}
