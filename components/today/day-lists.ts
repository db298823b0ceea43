import { addDays, type Day } from '@voice-planner/language';

import type { Shift } from '@/components/tasks/task-swipes';
import { doneTasks, dueTasks, overdueTasks } from '@/lib/plan/beside-plan';
import { plannedTasks } from '@/lib/plan/day-plan';

export const DAY_LISTS = {
  Plan: { query: plannedTasks, empty: 'Nothing is planned' },
  Due: { query: dueTasks, empty: 'Nothing more is due' },
  Overdue: { query: overdueTasks, empty: 'You have caught up' },
  Done: { query: doneTasks, empty: 'Nothing else was done' },
};
export type DayListName = keyof typeof DAY_LISTS;

/** Putting a task off moves whichever of its days brought it into the list. */
export const putOff = (list: DayListName, day: Day): Shift => ({
  of: list === 'Plan' ? 'plan' : 'due',
  to: addDays(day, 1),
});
