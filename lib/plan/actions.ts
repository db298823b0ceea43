import { addDays, type Day } from '@voice-planner/language';

import { commit } from '@/lib/common/commit';
import { countOf, formatDay } from '@/lib/common/format';
import { today } from '@/lib/device/clock';
import { nameOf } from '@/lib/tasks/actions';
import { createTask, type NewTask } from '@/lib/tasks/tasks';

import { carryOver, placeInPlan, planTask } from './entries';

export function commitRestToNextDay(day: Day): Promise<boolean> {
  const next = addDays(day, 1);
  return commit(
    (tx) => carryOver(tx, day, next),
    (moved) => `Moved ${countOf(moved, 'task')} to ${formatDay(next, today())}`,
  );
}

export const commitPlaceInPlan = (day: Day, id: string, afterId: string | null): Promise<boolean> =>
  commit((tx) => placeInPlan(tx, day, id, afterId));

/** The new tasks go to Inbox, unless they name a list. */
export const commitNewPlanned = (tasks: NewTask[], day: Day): Promise<boolean> =>
  commit(
    async (tx) => {
      for (const task of tasks) await planTask(tx, await createTask(tx, task), day);
    },
    `Planned ${nameOf(tasks)} for ${formatDay(day, today())}`,
  );
