import { addMinutes, foldText, minorDigits, timeOf, type ItemType, type Time } from '@voice-planner/language';

import type { CardFields, CardItem } from '@/lib/db/schema';

import { returnWords } from './return-words';

export type { CardFields, CardItem };
export type FieldName = Exclude<keyof CardFields, 'allDay' | 'taskId'>;
export type NameField = NonNullable<CardItem['create']>[number];

export const TYPE_NAMES: Record<ItemType, string> = {
  task: 'Task',
  event: 'Event',
  journal: 'Journal',
  transaction: 'Money',
  habit_log: 'Habit log',
  mood: 'Mood',
  goal: 'Goal',
  habit: 'New habit',
  money_goal: 'Money goal',
  task_change: 'Task change',
};

/** The field in which each type keeps its free words. */
export const WORDS_FIELD = {
  task: 'title',
  event: 'title',
  journal: 'text',
  transaction: 'note',
  habit_log: 'habit',
  mood: 'note',
  goal: 'name',
  habit: 'name',
  money_goal: 'name',
  task_change: 'match',
} as const satisfies Record<ItemType, FieldName>;

export const wordsOf = ({ type, fields }: CardItem): string => fields[WORDS_FIELD[type]] ?? '';

export const keptItems = (items: CardItem[]): CardItem[] => items.filter((item) => !item.dropped);

export const isSameName = (a = '', b = ''): boolean => foldText(a) === foldText(b);

/** A task that is given a time reminds at that time, unless the user has turned that off. */
export function reminderOf({ type, fields: { reminderMinutesBefore, time } }: CardItem): number | null {
  if (reminderMinutesBefore !== undefined) return reminderMinutesBefore;
  return type === 'task' && time ? 0 : null;
}

/** The same figure in another currency's minor units, or nothing if that currency cannot hold it. */
function rescale(amountMinor: number | undefined, from: string, to: string): number | undefined {
  const scaled = ((amountMinor ?? NaN) * 10 ** minorDigits(to)) / 10 ** minorDigits(from);
  return Number.isInteger(scaled) ? scaled : undefined;
}

/** What else has to change so that the item still makes sense. */
function knockOn({ type, fields }: CardItem, change: CardFields): CardFields {
  const { currency } = change;
  if (currency && fields.currency) {
    return {
      amountMinor: rescale(fields.amountMinor, fields.currency, currency),
      targetMinor: rescale(fields.targetMinor, fields.currency, currency),
    };
  }
  if ('match' in change) return { taskId: undefined };
  if (change.date && fields.endDate === fields.date) return { endDate: undefined };
  if ('date' in change && !change.date && type === 'task')
    return { time: undefined, repeat: undefined, reminderMinutesBefore: undefined };
  if ('time' in change && !change.time) return { endTime: undefined };
  return {};
}

/** The user's correction. The field is no longer a guess, and removing it gives its words back to the title. */
export function editItem(item: CardItem, change: CardFields): CardItem {
  const all = { ...knockOn(item, change), ...change };
  const changed = Object.keys(all) as FieldName[];
  const removed = changed.filter((name) => all[name] === undefined);
  const stillHeard = Object.entries(item.heard?.fields ?? {}).filter(([name]) => !(name in all));
  return {
    ...item,
    fields: { ...item.fields, ...returnWords(item, WORDS_FIELD[item.type], removed), ...all },
    unsure: item.unsure?.filter((name) => !(name in all)),
    heard: item.heard && { ...item.heard, fields: Object.fromEntries(stillHeard) },
    create: item.create?.filter((name) => !(name in all)),
    edited: true,
  };
}

export const agreeToCreate = (item: CardItem, name: NameField): CardItem => ({
  ...item,
  create: [...(item.create ?? []), name],
  edited: true,
});

export const otherHalfOfDay = (time: Time): Time => timeOf(addMinutes(`2000-01-01T${time}`, 12 * 60)) ?? time;

/** Swaps am and pm. An event keeps its length. */
export function flipTime(item: CardItem): CardItem {
  const { date, time, endDate, endTime } = item.fields;
  if (!time) return item;
  const end = endTime && (endDate ?? date) === date && { endTime: otherHalfOfDay(endTime), endDate: undefined };
  return editItem(item, { time: otherHalfOfDay(time), ...end });
}
