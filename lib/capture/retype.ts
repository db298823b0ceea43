import {
  capitalise,
  dayOf,
  draftTask,
  findAmount,
  findHabits,
  findHighlights,
  findWhen,
  foldText,
  OTHER_CATEGORY,
  readSpeech,
  type ItemType,
  type Setting,
} from '@voice-planner/language';

import { newId } from '@/lib/device/ids';

import { isSameName, WORDS_FIELD, wordsOf, type CardFields, type CardItem } from './items';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Types that keep whole sentences, where the others keep a short title with the dates taken out. */
const PROSE: ItemType[] = ['journal', 'mood'];
/** Types that record what has happened, so that "Monday" is the last one. */
const PAST: ItemType[] = ['transaction', 'habit_log'];

/** All that was said for the item, unless the user has since written something else. */
function sentenceOf(item: CardItem): string {
  const [words, spoken] = [wordsOf(item), item.heard?.text ?? ''];
  if (item.type === 'journal' && words) return words;
  const heard = foldText(spoken);
  const unchanged = foldText(words)
    .split(' ')
    .every((word) => heard.includes(word));
  return unchanged ? capitalise(spoken) : words;
}

/** The 7 of "at 7" is no amount. */
const withoutTimes = (sentence: string, setting: Setting): string =>
  findHighlights(sentence, setting)
    .filter(({ kind }) => kind === 'when')
    .reduceRight((rest, { start, end }) => rest.slice(0, start) + rest.slice(end), sentence);

/** What a type needs that the item may not have yet. */
function startingFields(type: ItemType, fields: CardFields, sentence: string, setting: Setting): CardFields {
  const date = dayOf(setting.now);
  const spoken = findAmount(withoutTimes(sentence, setting), setting);
  const amount = fields.amountMinor ?? fields.targetMinor ?? spoken?.amountMinor;
  const currency = spoken?.currency ?? setting.currency;
  const speech = readSpeech(sentence, setting);
  const habit = findHabits(speech, { from: 0, to: speech.tokens.length }).find(({ exact }) => exact);
  const byType: Partial<Record<ItemType, CardFields>> = {
    event: { date },
    journal: { kind: 'note' },
    habit_log: { date, value: habit?.value ?? 1, habit: habit?.name },
    transaction: { date, amountMinor: amount, currency, direction: 'expense', category: OTHER_CATEGORY },
    mood: { tags: [] },
    task_change: { action: fields.date ? 'reschedule' : 'complete' },
    habit: { type: 'check', target: 1, weekdays: fields.repeat?.weekdays ?? EVERY_DAY },
    money_goal: { targetMinor: amount, currency, deadline: fields.date },
  };
  return byType[type] ?? {};
}

const given = (fields: CardFields): CardFields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** The words and every shared field carry over. With `keptWords`, the sentence is not read again for a title. */
function converted(item: CardItem, type: ItemType, setting: Setting, keptWords?: string): CardItem {
  const sentence = sentenceOf(item);
  const titled = !PROSE.includes(type);
  const wasTitled = !PROSE.includes(item.type) && item.type !== 'task_change' && !!wordsOf(item);
  const draft = titled && !wasTitled && sentence && !keptWords ? draftTask(sentence, setting) : undefined;
  const words = titled ? (draft?.fields.title ?? capitalise(wordsOf(item))) : sentence;

  // What the user has written since is newer than what was heard.
  const rewritten = !isSameName(sentence, item.heard?.text);
  const merged = <T>(drafted: T, held: T): T => (rewritten ? { ...held, ...drafted } : { ...drafted, ...held });
  const fields = merged(given(draft?.fields ?? {}), given({ date: item.fields.deadline, ...given(item.fields) }));
  const heard = item.heard && { ...item.heard, fields: merged(draft?.heard?.fields ?? {}, item.heard.fields ?? {}) };
  if (PAST.includes(type) && heard?.fields.date) fields.date = findWhen(sentence, setting, false)?.date ?? fields.date;
  const starting = startingFields(type, fields, sentence, setting);
  return {
    ...item,
    type,
    heard,
    unsure: [...(item.unsure ?? []), ...(draft?.unsure ?? [])],
    fields: {
      ...starting,
      ...given(fields),
      [WORDS_FIELD[type]]: keptWords ?? starting.habit ?? words,
    },
  };
}

/** The words that the item had when it was last of this type, if its present ones are only what came of those. */
function wordsBefore(item: CardItem, type: ItemType, setting: Setting): string | undefined {
  const before = { ...item, type };
  if (WORDS_FIELD[type] === WORDS_FIELD[item.type] || !wordsOf(before)) return undefined;
  return wordsOf(converted(before, item.type, setting)) === wordsOf(item) ? wordsOf(before) : undefined;
}

/** The item as another type, which the user has chosen. */
export const retype = (item: CardItem, type: ItemType, setting: Setting): CardItem => ({
  ...(type === item.type ? item : converted(item, type, setting, wordsBefore(item, type, setting))),
  confidence: 1,
  unmatched: undefined,
  edited: true,
});

/** The words as they are, as a plain note. */
export const noteOf = (text: string): CardItem => ({
  key: newId(),
  type: 'journal',
  fields: { kind: 'note', text },
  confidence: 1,
  heard: { text },
});

/** An item that the user adds by hand. */
export const blankItem = (type: ItemType, setting: Setting): CardItem =>
  retype({ ...noteOf(''), heard: undefined }, type, setting);
