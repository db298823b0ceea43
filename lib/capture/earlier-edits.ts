import { foldText, type Setting } from '@voice-planner/language';

import type { Capture } from './drafts';
import { editItem, wordsOf, type CardFields, type CardItem } from './items';
import { retype } from './retype';

const isSame = (one: unknown, other: unknown): boolean => JSON.stringify(one) === JSON.stringify(other);

/** An item's key is what was proposed, so the same proposal has the same key each time that the words are read. */
function keyed(items: CardItem[]): CardItem[] {
  const proposals = items.map(({ type, fields }) => JSON.stringify([type, fields]));
  return items.map((item, index) => {
    const repeats = proposals.slice(0, index).filter((earlier) => earlier === proposals[index]).length;
    return { ...item, key: `${proposals[index]}${repeats}`, proposed: { type: item.type, fields: item.fields } };
  });
}

const spokenFor = ({ heard }: CardItem): string => foldText(heard?.text ?? '').replace(/[.!?]+$/, '');

/** The one item that carries on from the words of an edited one, as "dentist on Friday at 3" does. */
function sequelOf(edit: CardItem, items: CardItem[]): CardItem | undefined {
  const longer = items.filter((item) => spokenFor(item).startsWith(spokenFor(edit)));
  const words = wordsOf({ ...edit, ...edit.proposed });
  const found = longer.length > 1 ? longer.filter((item) => wordsOf(item) === words) : longer;
  return found.length === 1 ? found[0] : undefined;
}

/** Lays the user's changes over a new proposal, but for the fields that the new words changed. */
function carryOver(edit: CardItem, item: CardItem, setting: Setting): CardItem {
  const before = edit.proposed ?? item;
  const names = Object.keys({ ...before.fields, ...edit.fields }) as (keyof CardFields)[];
  const changed = names.filter(
    (name) => !isSame(edit.fields[name], before.fields[name]) && isSame(item.fields[name], before.fields[name]),
  );
  const typed = edit.type === before.type ? item : retype(item, edit.type, setting);
  const change = Object.fromEntries(changed.map((name) => [name, edit.fields[name]]));
  return { ...editItem(typed, change), create: edit.create, dropped: edit.dropped };
}

/** After more speech or a corrected transcript, an item that is proposed again keeps the user's edits. */
export function withEarlierEdits(fresh: CardItem[], { proposal }: Capture, setting: Setting): CardItem[] {
  const earlier = proposal ?? [];
  const edits = earlier.filter(({ edited }) => edited);
  const items = keyed(fresh);
  const kept = new Map(edits.map((edit) => [edit.key, edit]));
  for (const edit of edits.filter(({ key, heard }) => heard && !items.some((item) => item.key === key))) {
    const unclaimed = items.filter(({ key }) => !kept.has(key) && !earlier.some((item) => item.key === key));
    const sequel = sequelOf(edit, unclaimed);
    if (sequel) kept.set(sequel.key, carryOver(edit, sequel, setting));
  }
  return [...items.map((item) => kept.get(item.key) ?? item), ...edits.filter(({ heard }) => !heard)];
}
