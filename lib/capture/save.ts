import { dayOf, fieldSchemas, joinDayAndTime, wallTimeIn } from '@voice-planner/language';

import { RuleError } from '@/lib/common/errors';
import type { Db, Tx } from '@/lib/db';
import { today } from '@/lib/device/clock';
import { createEvent } from '@/lib/events/events';
import { createGoal, openGoals } from '@/lib/goals/goals';
import { activeHabits, addToHabit, createHabit } from '@/lib/habits/habits';
import { createEntry } from '@/lib/journal/entries';
import { createMoneyGoal } from '@/lib/money/money-goals';
import { createTransaction } from '@/lib/money/transactions';
import { createMood } from '@/lib/mood/moods';
import { planTask } from '@/lib/plan/entries';
import { allLists, createList } from '@/lib/tasks/lists';
import { idNamed, type Named } from '@/lib/tasks/names';
import { createTask } from '@/lib/tasks/tasks';

import { removeCapture, type Capture } from './drafts';
import { keptItems, reminderOf, type CardItem, type NameField } from './items';
import { agreedNames, recordFields } from './problems';
import { EVERY_DAY } from './retype';
import { applyChanges } from './task-change';

type Kind = {
  all: (db: Db) => Promise<Named[]>;
  make: (tx: Tx, name: string, count: number) => Promise<string>;
};

const NAMED: Record<NameField, Kind> = {
  list: { all: allLists, make: (tx, name) => createList(tx, name) },
  goal: { all: openGoals, make: (tx, name) => createGoal(tx, { name }) },
  habit: {
    all: activeHabits,
    make: (tx, name, target) =>
      createHabit(tx, { name, type: target > 1 ? 'count' : 'check', target, weekdays: EVERY_DAY }),
  },
};

async function idOf(tx: Tx, { fields }: CardItem, field: NameField): Promise<string | undefined> {
  return fields[field] ? idNamed(await NAMED[field].all(tx), fields[field]) : undefined;
}

/** Makes the lists, goals and habits that the user agreed to create, each once. */
async function createAgreedNames(tx: Tx, items: CardItem[]): Promise<void> {
  for (const item of items) {
    for (const field of agreedNames(item)) {
      const { [field]: name = '', value = 1 } = item.fields;
      if (!(await idOf(tx, item, field))) await NAMED[field].make(tx, name, value);
    }
  }
}

async function saveTask(tx: Tx, item: CardItem, { createdAt, timezone }: Capture): Promise<string> {
  const { title, notes, date, time, subtasks, repeat } = fieldSchemas.task.parse(recordFields(item));
  const day = date ?? (time ? dayOf(wallTimeIn(createdAt, timezone)) : undefined);
  const id = await createTask(tx, {
    title,
    notes,
    subtasks,
    repeat,
    dueAt: day && joinDayAndTime(day, time),
    reminderMinutesBefore: reminderOf(item),
    listId: await idOf(tx, item, 'list'),
    goalId: await idOf(tx, item, 'goal'),
  });
  const { plannedFor } = item.fields;
  // A card can wait until its day is over.
  if (plannedFor) await planTask(tx, id, plannedFor < today() ? today() : plannedFor);
  return id;
}

async function saveItem(tx: Tx, item: CardItem, capture: Capture): Promise<unknown> {
  const fields = recordFields(item);
  switch (item.type) {
    case 'task':
      return saveTask(tx, item, capture);
    case 'habit_log': {
      const { habit, date, value } = fieldSchemas.habit_log.parse(fields);
      const habitId = await idOf(tx, item, 'habit');
      if (!habitId) throw new RuleError(`There is no habit called “${habit}”.`);
      return addToHabit(tx, habitId, date, value);
    }
    case 'event':
      return createEvent(tx, fieldSchemas.event.parse(fields));
    case 'journal':
      return createEntry(tx, fieldSchemas.journal.parse(fields), capture.createdAt, capture.id);
    case 'transaction':
      return createTransaction(tx, fieldSchemas.transaction.parse(fields));
    case 'mood':
      return createMood(tx, fieldSchemas.mood.parse(fields), capture.createdAt);
    case 'goal':
      return createGoal(tx, fieldSchemas.goal.parse(fields));
    case 'habit':
      return createHabit(tx, fieldSchemas.habit.parse(fields));
    case 'money_goal':
      return createMoneyGoal(tx, fieldSchemas.money_goal.parse(fields));
  }
}

/** Other items may name a new goal or habit. */
const goesFirst = ({ type }: CardItem): boolean => type === 'goal' || type === 'habit';

/**
 * Removing the capture in the same transaction is what makes a second Save do nothing.
 * Answers the id of the last mood saved, which is owed a supportive message.
 */
export async function saveCapture(tx: Tx, id: string, items: CardItem[]): Promise<string | undefined> {
  const capture = await removeCapture(tx, id);
  if (!capture) return undefined;
  const kept = keptItems(items);
  // Changes must match the tasks that the card showed, not new ones.
  await applyChanges(tx, kept.filter(({ type }) => type === 'task_change').map(recordFields));
  for (const item of kept.filter(goesFirst)) await saveItem(tx, item, capture);
  await createAgreedNames(tx, kept);
  let moodId: string | undefined;
  for (const item of kept.filter((one) => !goesFirst(one))) {
    const saved = await saveItem(tx, item, capture);
    if (item.type === 'mood') moodId = String(saved);
  }
  return moodId;
}
