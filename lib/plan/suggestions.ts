import { addDays, type Day } from '@voice-planner/language';
import { and, desc, not, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { INBOX_ID, tasks } from '@/lib/db/schema';
import { openGoalProgress } from '@/lib/goals/progress';
import { firstRows } from '@/lib/tasks/queries';
import { siblingsAt, type Task } from '@/lib/tasks/rows';

import { isPlanned, unfinishedBefore } from './day-plan';
import { dueBefore, dueBetween } from './beside-plan';

const DAYS_AHEAD = 3;

export type Reason = 'unfinished' | 'due' | 'goal' | 'overdue' | 'inbox';
type Suggestion = { task: Task; goalName?: string };
/** `more` says that the limit cut the group short. */
type SuggestionGroup = { reason: Reason; suggestions: Suggestion[]; more: boolean };

/** What is worth planning for a day. A task is offered once, and not at all if a coming day has it. */
export async function suggestionsFor(db: Db, limit: number, day: Day, today: Day): Promise<SuggestionGroup[]> {
  const plain = (rows: Task[]): Suggestion[] => rows.map((task) => ({ task }));
  const unplanned = async (filter: SQL | undefined, order: SQL): Promise<Suggestion[]> =>
    plain(await firstRows(db, limit + 1, and(filter, not(isPlanned())), order));
  const nextSteps = (await openGoalProgress(db, today)).flatMap(({ name, next }) =>
    next && !next.plannedDay ? [{ task: next.task, goalName: name }] : [],
  );
  const undatedInInbox = and(siblingsAt({ listId: INBOX_ID, parentId: null }), sql`+${tasks.dueAt} is null`);
  const tomorrow = addDays(today, 1);
  // Tomorrow's plan is the last chance for what is due today; a later day's is too late.
  const soonFrom = day > tomorrow ? day : today;
  const found: [Reason, Suggestion[]][] = [
    // Days that have not begun have left nothing unfinished.
    ['unfinished', plain(await unfinishedBefore(db, limit + 1, day > today ? tomorrow : today))],
    ['due', await unplanned(dueBetween(soonFrom, addDays(day, DAYS_AHEAD)), sql`${tasks.dueAt}`)],
    ['goal', nextSteps],
    ['overdue', await unplanned(dueBefore(today), desc(tasks.dueAt))],
    ['inbox', await unplanned(undatedInInbox, sql`${tasks.sortOrder}`)],
  ];
  const offered = new Set<string>();
  return found.flatMap(([reason, candidates]) => {
    const suggestions = candidates.slice(0, limit).filter(({ task }) => !offered.has(task.id));
    for (const { task } of suggestions) offered.add(task.id);
    return suggestions.length ? [{ reason, suggestions, more: candidates.length > limit }] : [];
  });
}
