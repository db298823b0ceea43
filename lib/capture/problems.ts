import { fieldSchemas, nameSchema, titleSchema, type ParseContext } from '@voice-planner/language';

import { fieldErrors } from '@/lib/common/errors';
import { today } from '@/lib/device/clock';
import { eventSchema } from '@/lib/events/span';

import { isSameName, keptItems, reminderOf, type CardFields, type CardItem, type NameField } from './items';

export type Problems = Record<string, string | undefined>;
export type Names = Record<NameField, string[]>;

const NAME_FIELDS: Partial<Record<CardItem['type'], NameField[]>> = { task: ['list', 'goal'], habit_log: ['habit'] };

/** The item's fields whose unknown names the user agreed to create. */
export const agreedNames = ({ type, create = [] }: CardItem): NameField[] =>
  create.filter((field) => NAME_FIELDS[type]?.includes(field));

/** The names that an item may use: the user's own, and those that this card is about to make. */
export function usableNames({ lists, goals, habits }: ParseContext, items: CardItem[]): Names {
  function usable(field: NameField, own: string[]): string[] {
    const kept = keptItems(items);
    const names = [...own, ...kept.flatMap(({ type, fields }) => (type === field && fields.name) || [])];
    const agreed = kept.flatMap((item) => (agreedNames(item).includes(field) && item.fields[field]) || []);
    return [...names, ...agreed.filter((name) => !names.some((other) => isSameName(other, name)))];
  }
  const habitNames = habits.map(({ name }) => name);
  return { list: usable('list', lists), goal: usable('goal', goals), habit: usable('habit', habitNames) };
}

/** The item's fields that name a list, goal or habit which does not exist. */
export const unknownNames = ({ type, fields }: CardItem, names: Names): NameField[] =>
  (NAME_FIELDS[type] ?? []).filter(
    (field) => fields[field]?.trim() && !names[field].some((name) => isSameName(name, fields[field])),
  );

/** The fields in the shape that the type's schema takes. */
export function recordFields(item: CardItem): CardFields {
  const { fields } = item;
  return {
    ...fields,
    allDay: !fields.time,
    reminderMinutesBefore: reminderOf(item) ?? undefined,
    note: fields.note?.trim() || undefined,
    notes: fields.notes?.trim() || undefined,
    ...(fields.type === 'check' ? { target: 1, unit: undefined } : { unit: fields.unit?.trim() || undefined }),
  };
}

/** What keeps the item from being saved, by field. Empty when all is well. */
export function problemsOf(item: CardItem, names: Names): Problems {
  const { type, fields } = item;
  const problems = fieldErrors(type === 'event' ? eventSchema : fieldSchemas[type], recordFields(item));
  for (const field of agreedNames(item)) {
    const tooLong = fieldErrors(field === 'goal' ? titleSchema : nameSchema, fields[field])[''];
    if (tooLong) problems[field] = tooLong;
  }
  // A task can do without its list or goal, but a log cannot do without its habit.
  if (unknownNames(item, names).includes('habit')) problems.habit ??= 'Choose a habit, or create this one.';
  if (type === 'task_change' && !fields.match?.trim()) problems.match = 'Enter the task to change.';
  if (type === 'task_change' && fields.action === 'reschedule' && !fields.date && !fields.time)
    problems.date = 'Choose the day to move it to.';
  if (type === 'task_change' && fields.action === 'plan' && fields.date && fields.date < today())
    problems.date = 'That day is over. Choose another.';
  // Steps and logs find theirs by name, and would go to the older one.
  if ((type === 'goal' || type === 'habit') && names[type].filter((name) => isSameName(name, fields.name)).length > 1)
    problems.name = `You already have a ${type} with this name.`;
  return problems;
}

/** The first thing that keeps the card from being saved. */
export function firstProblem(
  items: CardItem[],
  context: ParseContext,
): { key: string; field: string; message: string } | undefined {
  const names = usableNames(context, items);
  return keptItems(items).flatMap((item) =>
    Object.entries(problemsOf(item, names)).map(([field, message = '']) => ({ key: item.key, field, message })),
  )[0];
}
