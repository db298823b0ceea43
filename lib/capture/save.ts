import { foldText, joinDayAndTime, type ParsedItem } from '@voice-planner/language';

import { RuleError } from '@/lib/common/errors';
import type { Tx } from '@/lib/db';
import { createEvent } from '@/lib/events/events';
import { createGoal } from '@/lib/goals/goals';
import { activeHabits, addToHabit, createHabit } from '@/lib/habits/habits';
import { createEntry } from '@/lib/journal/entries';
import { createMoneyGoal } from '@/lib/money/money-goals';
import { createTransaction } from '@/lib/money/transactions';
import { createMood } from '@/lib/mood/moods';
import { allLists } from '@/lib/tasks/lists';
import { createTask } from '@/lib/tasks/tasks';

import { removeCapture, type Capture } from './drafts';

const idNamed = (rows: { id: string; name: string }[], name = ''): string | undefined =>
  rows.find((row) => foldText(row.name) === foldText(name))?.id;

async function saveItem(tx: Tx, { type, fields }: ParsedItem, capture: Capture): Promise<unknown> {
  switch (type) {
    case 'task': {
      const { title, notes, date, time, list, subtasks, repeat, reminderMinutesBefore } = fields;
      const listId = idNamed(await allLists(tx), list);
      return createTask(tx, {
        title,
        notes,
        subtasks,
        repeat,
        reminderMinutesBefore,
        listId,
        dueAt: date && joinDayAndTime(date, time),
      });
    }
    case 'habit_log': {
      const habitId = idNamed(await activeHabits(tx), fields.habit);
      if (!habitId) throw new RuleError(`There is no habit called “${fields.habit}”.`);
      return addToHabit(tx, habitId, fields.date, fields.value);
    }
    case 'event':
      return createEvent(tx, fields);
    case 'journal':
      return createEntry(tx, fields, capture.createdAt, capture.id);
    case 'transaction':
      return createTransaction(tx, fields);
    case 'mood':
      return createMood(tx, fields, capture.createdAt);
    case 'goal':
      return createGoal(tx, fields);
    case 'habit':
      return createHabit(tx, fields);
    case 'money_goal':
      return createMoneyGoal(tx, fields);
    case 'task_change':
      throw new RuleError('Choose the task to change.');
  }
}

/** Removing the capture in the same transaction is what makes a second Save do nothing. */
export async function saveCapture(tx: Tx, id: string, items: ParsedItem[]): Promise<void> {
  const capture = await removeCapture(tx, id);
  if (capture) for (const item of items) await saveItem(tx, item, capture);
}
