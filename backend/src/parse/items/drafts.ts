import { mentionsSelfHarm, textOf, type ItemType } from '@voice-planner/language';

import type { Clause, Draft } from '../clause';
import { taskChangesOf } from './changes';
import { isCommand } from './commands';
import { goalsOf, moneyGoalsOf } from './goals';
import { habitLogsOf, habitsOf } from './habits';
import { transactionsOf } from './money';
import { isQuestion } from './look-alikes';
import { eventsOf, tasksOf } from './tasks';
import { entriesOf, moodsOf } from './writing';

const BUILDERS: Record<ItemType, (clause: Clause) => Draft[] | undefined> = {
  task: tasksOf,
  event: eventsOf,
  journal: entriesOf,
  habit_log: habitLogsOf,
  transaction: transactionsOf,
  mood: moodsOf,
  goal: goalsOf,
  task_change: taskChangesOf,
  habit: habitsOf,
  money_goal: moneyGoalsOf,
};

/** A client that sends no context may know only the first six types. */
const NEEDS_CONTEXT = new Set<ItemType>(['goal', 'task_change', 'habit', 'money_goal']);

/** `clause` as items of `type`; undefined if it lacks what they need, as an expense needs an amount. */
export function draftsOf(type: ItemType, clause: Clause): Draft[] | undefined {
  if (NEEDS_CONTEXT.has(type) && !clause.speech.setting.context) return undefined;
  const text = textOf(clause.speech, clause.range);
  // Words of self-harm are kept as they were said, and are never offered as something to do.
  if (type !== 'journal' && type !== 'mood' && mentionsSelfHarm(text)) return [plainNote(text)];
  // No item deletes, renames, refiles or adds to a task, and a near miss would do harm.
  if (isCommand(clause.speech, clause.words)) return [plainNote(text)];
  if (type !== 'journal' && type !== 'mood' && isQuestion(clause)) return [plainNote(text)];
  const drafts = BUILDERS[type](clause);
  for (const draft of drafts ?? []) draft.heard ??= { text };
  return drafts;
}

/** For words that fit nothing, so that none are lost. */
export const plainNote = (text: string): Draft => ({
  type: 'journal',
  fields: { kind: 'note', text },
  unsure: ['kind'],
  heard: { text },
  doubts: ['unread'],
});
