import {
  addDays,
  addMinutes,
  daysBetween,
  foldText,
  rescale,
  timeOf,
  type Day,
  type ItemType,
  type Time,
} from '@voice-planner/language';

import type { CardFields, CardItem } from '@/lib/db/schema';
import { withStart } from '@/lib/events/event-form';
import { endDayOf } from '@/lib/events/span';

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

/** The end day, unless it goes without saying: the day of the start, or the next for "22:00 to 01:00". */
const endDayWorthSaying = ({ date, time, endDate, endTime }: CardFields): Day | undefined =>
  endDate === (date && time && endTime ? endDayOf(date, time, endTime) : date) ? undefined : endDate;

/** An event whose start moves keeps its length. */
function movedEnd(fields: CardFields, change: CardFields): CardFields {
  const { date, time, endDate, endTime } = fields;
  if (!date) return {};
  if (!time || !endTime) {
    const saidEnd = endDayWorthSaying(fields);
    return { endDate: saidEnd && addDays(saidEnd, daysBetween(date, change.date ?? date)) };
  }
  const times = { date, time, endTime, endDate: endDate ?? endDayOf(date, time, endTime) };
  const moved = withStart(times, change.date ?? date, change.time ?? time);
  return { endTime: moved.endTime, endDate: endDayWorthSaying(moved) };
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
  if (change.date || change.time) return movedEnd(fields, change);
  if (change.endTime) return { endDate: endDayWorthSaying(fields) };
  if ('date' in change && !change.date && type === 'task')
    return { time: undefined, repeat: undefined, reminderMinutesBefore: undefined };
  if ('time' in change && !change.time) return { endTime: undefined, endDate: endDayWorthSaying(fields) };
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

export const laterBy = (time: Time, minutes: number): Time => timeOf(addMinutes(`2000-01-01T${time}`, minutes)) ?? time;

export const otherHalfOfDay = (time: Time): Time => laterBy(time, 12 * 60);

export const flipTime = (item: CardItem): CardItem =>
  item.fields.time ? editItem(item, { time: otherHalfOfDay(item.fields.time) }) : item;
