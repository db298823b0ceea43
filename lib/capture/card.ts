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

/** The keys of a new goal's tasks, or of a new habit's logs. */
export const followersOf = (items: CardItem[], { type, fields: { name } }: CardItem): string[] =>
  type === 'goal' || type === 'habit'
    ? items.filter(({ fields }) => fields[type] !== undefined && isSameName(fields[type], name)).map(({ key }) => key)
    : [];

/**
 * The user's correction to one item. A new name that they enter themselves needs no second yes. `followers` take
 * its new name too: choose them before typing begins, since a half-typed name may be another goal's.
 */
export function correctItem(
  items: CardItem[],
  item: CardItem,
  change: CardFields,
  context: ParseContext,
  followers: string[] = [],
): CardItem[] {
  const edited = editItem(item, change);
  const entered = unknownNames(edited, usableNames(context, replaceItem(items, edited))).filter(
    (field) => field in change,
  );
  const followed = items.map((other) =>
    'name' in change && followers.includes(other.key) ? editItem(other, { [item.type]: change.name }) : other,
  );
  return replaceItem(followed, entered.reduce(agreeToCreate, edited));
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
