import type { ParseContext } from '@voice-planner/language';

import {
  agreeToCreate,
  editItem,
  isSameName,
  keptItems,
  type CardFields,
  type CardItem,
  type NameField,
} from './items';
import { unknownNames, usableNames } from './problems';

export const replaceItem = (items: CardItem[], next: CardItem): CardItem[] =>
  items.map((item) => (item.key === next.key ? next : item));

/** The user's yes to a name that was heard. It is no longer a guess, on any item that has it. */
export const createName = (items: CardItem[], item: CardItem, field: NameField): CardItem[] =>
  replaceItem(items, agreeToCreate(item, field)).map((other) =>
    isSameName(other.fields[field], item.fields[field])
      ? { ...other, unsure: other.unsure?.filter((name) => name !== field) }
      : other,
  );

/** The tasks of a new goal, and the logs of a new habit, follow it to another name. */
function followRename(items: CardItem[], { type, fields }: CardItem, { name }: CardFields): CardItem[] {
  if (name === undefined || (type !== 'goal' && type !== 'habit')) return items;
  const refers = (other: CardItem): boolean =>
    other.fields[type] !== undefined && isSameName(other.fields[type], fields.name);
  return items.map((other) => (refers(other) ? editItem(other, { [type]: name }) : other));
}

/** The user's correction to one item. A new name that they enter themselves needs no second yes. */
export function correctItem(items: CardItem[], item: CardItem, change: CardFields, context: ParseContext): CardItem[] {
  const edited = editItem(item, change);
  const entered = unknownNames(edited, usableNames(context, replaceItem(items, edited))).filter(
    (field) => field in change,
  );
  return replaceItem(followRename(items, item, change), entered.reduce(agreeToCreate, edited));
}

/** What the tasks of one breath often have in common, as the lines of a shopping list do. */
const SHARED_FIELDS = ['list', 'date', 'goal'] as const;
export type SharedField = (typeof SHARED_FIELDS)[number];

export const isShared = (field: string): field is SharedField => SHARED_FIELDS.some((shared) => shared === field);

/** The card's other tasks that have something else in this field. */
export const tasksUnlike = (items: CardItem[], task: CardItem, field: SharedField): CardItem[] =>
  task.type === 'task'
    ? keptItems(items).filter(({ type, fields }) => type === 'task' && fields[field] !== task.fields[field])
    : [];

/** Gives one task's list, date or goal to all the others. */
export const shareField = (items: CardItem[], task: CardItem, field: SharedField): CardItem[] =>
  tasksUnlike(items, task, field).reduce(
    (all, other) => replaceItem(all, editItem(other, { [field]: task.fields[field] })),
    items,
  );
