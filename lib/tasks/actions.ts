import { joinDayAndTime, timeOf, type Day } from '@voice-planner/language';

import { commit } from '@/lib/common/commit';
import { countOf, formatWhen } from '@/lib/common/format';
import type { Tx } from '@/lib/db';
import { today } from '@/lib/device/clock';
import { dayInSentence } from '@/lib/plan/day-names';
import { planTask, unplanTask } from '@/lib/plan/entries';

import { placeList, type TaskList } from './lists';
import { skipOccurrence } from './occurrences';
import { idsOf, type Task } from './rows';
import { createTask, rescheduleTask, setTaskDone, type NewTask } from './tasks';
import { deleteTasks } from './trash';
import { moveTasks, placeTask } from './tree';

// What the user can do to one task or several. Each is one transaction, with one Undo that names them.

type Named = Pick<Task, 'id' | 'title'>;

export const nameOf = (chosen: Pick<Task, 'title'>[]): string =>
  chosen.length === 1 ? `“${chosen[0]?.title}”` : countOf(chosen.length, 'task');

export const commitEach = <T>(
  chosen: T[],
  work: (tx: Tx, task: T) => Promise<unknown>,
  message: string,
): Promise<boolean> =>
  commit(async (tx) => {
    for (const task of chosen) await work(tx, task);
  }, message);

export const commitNewSubtasks = (parent: Task, subtasks: NewTask[]): Promise<boolean> =>
  commitEach(
    subtasks,
    (tx, subtask) => createTask(tx, { ...subtask, parentId: parent.id }),
    `Added ${nameOf(subtasks)}`,
  );

export const commitDone = (chosen: Task[], done: boolean): Promise<boolean> =>
  commitEach(chosen, (tx, { id }) => setTaskDone(tx, id, done), `${done ? 'Completed' : 'Reopened'} ${nameOf(chosen)}`);

export const commitDelete = (chosen: Named[]): Promise<boolean> =>
  commit((tx) => deleteTasks(tx, idsOf(chosen)), `Deleted ${nameOf(chosen)}`);

export const commitMove = (chosen: Task[], list: Pick<TaskList, 'id' | 'name'>): Promise<boolean> =>
  commit((tx) => moveTasks(tx, idsOf(chosen), list.id), `Moved ${nameOf(chosen)} to ${list.name}`);

export const commitPlan = (chosen: Task[], day: Day | null): Promise<boolean> =>
  commitEach(
    chosen,
    (tx, { id }) => (day ? planTask(tx, id, day) : unplanTask(tx, id)),
    day ? `Planned ${nameOf(chosen)} for ${dayInSentence(day, today())}` : `Took ${nameOf(chosen)} off the plan`,
  );

/** Each task keeps its time of day. */
export const commitDueDay = (chosen: Task[], day: Day | null): Promise<boolean> =>
  commitEach(
    chosen,
    (tx, { id, dueAt }) => rescheduleTask(tx, id, day && joinDayAndTime(day, timeOf(dueAt ?? ''))),
    day
      ? `Rescheduled ${nameOf(chosen)} to ${dayInSentence(day, today())}`
      : `Removed the due date of ${nameOf(chosen)}`,
  );

export const commitSkip = (task: Named): Promise<boolean> =>
  commit(
    (tx) => skipOccurrence(tx, task.id),
    (next) => `Skipped ${nameOf([task])}. Next: ${formatWhen(next, today())}`,
  );

// A change of order is plain to see, and so needs no message.

export const commitPlaceTask = (id: string, afterId: string | null): Promise<boolean> =>
  commit((tx) => placeTask(tx, id, afterId));

export const commitPlaceList = (id: string, afterId: string | null): Promise<boolean> =>
  commit((tx) => placeList(tx, id, afterId));
