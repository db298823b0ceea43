import { REVIEW_BELOW, type ItemType, type ParsedItem, type Setting } from '@voice-planner/language';

import type { Db } from '@/lib/db';
import { mentionsSelfHarm } from '@/lib/mood/crisis';
import { findOpenTasks } from '@/lib/tasks/match';

import type { Capture } from './drafts';
import { withEarlierEdits } from './earlier-edits';
import { isSameName, type CardItem } from './items';
import { noteOf, retype } from './retype';
import { asNewTask, delayedFromDue, rejoinChanges } from './task-change';

/** Low enough to be flagged, so that the card asks what the item is. */
const DOUBTFUL = REVIEW_BELOW / 2;

const presetType = ({ preset }: Capture): ItemType | undefined => preset?.type ?? (preset?.list ? 'task' : undefined);

/** A list that was spoken wins over the link's. */
const inPresetList = (item: CardItem, { preset }: Capture): CardItem => ({
  ...item,
  fields: { ...item.fields, list: item.fields.list ?? preset?.list },
  edited: false,
});

/** A button that means one type settles any doubt about the type, unless the words plainly meant another. */
function asPresetType(item: CardItem, type: ItemType | undefined, setting: Setting): CardItem {
  if (!type || item.type === 'task_change') return item;
  const converted = retype(item, type, setting);
  if (item.type !== type && item.type !== 'journal') return { ...converted, confidence: DOUBTFUL };
  return converted.unsure?.length ? { ...converted, confidence: item.confidence } : converted;
}

/** Words of self-harm are kept as they were said, and never offered as something to do, whatever a link asks for. */
function withoutHarmfulPlan(item: CardItem): CardItem {
  const words = item.heard?.text ?? '';
  return item.type !== 'journal' && item.type !== 'mood' && mentionsSelfHarm(words) ? noteOf(words) : item;
}

/** A card from the phone's grammar alone. It cannot tell the type, so the user picks that. */
export function draftProposal(capture: Capture, setting: Setting): CardItem[] {
  if (mentionsSelfHarm(capture.transcript)) return withEarlierEdits([noteOf(capture.transcript)], capture, setting);
  const type = presetType(capture);
  const item = retype(noteOf(capture.transcript), type ?? 'task', setting);
  return withEarlierEdits(
    [inPresetList({ ...item, confidence: type ? REVIEW_BELOW : DOUBTFUL }, capture)],
    capture,
    setting,
  );
}

/** A change is held against the open tasks: "move the sofa on Friday" is a new one when none is about a sofa. */
async function againstTasks(db: Db, item: CardItem, setting: Setting): Promise<CardItem> {
  const { action, match = '' } = item.fields;
  if (item.type !== 'task_change' || action === 'complete') return item;
  const matches = await findOpenTasks(db, match);
  return matches.length ? delayedFromDue(item, matches, setting) : { ...asNewTask(item, setting), unmatched: match };
}

const ASKS_FOR_A_LIST = /\b(?:(?:create|make|start|set up)(?: me)? an? (?:\S+ ){0,3}|new )list\b/i;

/** A list that the words ask for needs no second yes. */
function withAskedLists(items: CardItem[], lists: string[] = []): CardItem[] {
  const known = [...lists];
  return items.map((item) => {
    const { list } = item.fields;
    if (!list || !ASKS_FOR_A_LIST.test(item.heard?.text ?? '')) return item;
    const isNew = !known.some((name) => isSameName(name, list));
    known.push(list);
    return { ...item, unsure: item.unsure?.filter((name) => name !== 'list'), create: isNew ? ['list'] : undefined };
  });
}

/** Turns the parser's answer into the card. */
export async function proposalFrom(
  db: Db,
  parsed: ParsedItem[],
  capture: Capture,
  setting: Setting,
): Promise<CardItem[]> {
  if (!parsed.length) return draftProposal(capture, setting);
  const type = presetType(capture);
  let heardItems = parsed.map((item): CardItem => ({ heard: { text: capture.transcript }, ...item, key: '' }));
  // A journal entry is the whole of what was said, however many things it mentions.
  if (type === 'journal') {
    const kind = heardItems.find(({ fields }) => fields.kind)?.fields.kind ?? 'note';
    heardItems = [{ ...noteOf(capture.transcript), fields: { kind, text: capture.transcript } }];
  }
  const items: CardItem[] = [];
  for (const item of await rejoinChanges(db, withAskedLists(heardItems, setting.context?.lists)))
    items.push(inPresetList(await againstTasks(db, asPresetType(item, type, setting), setting), capture));
  return withEarlierEdits(items.map(withoutHarmfulPlan), capture, setting);
}
