import { cleanTitle, MAX_TITLE_LENGTH, type Span } from '@voice-planner/language';

import { liesIn, type Clause, type Draft } from '../clause';
import { isContent } from '../model/word-classes';

/** `hints` are the words that may tell which item `title` replaces. */
type Swap = { start: number; title: string; hints: string[] };

/** The "sorry, not grapes, blueberries" that follows "add yogurt and grapes to Groceries". */
export function findSwap({ speech, range, words }: Clause, spans: Span[]): Swap | undefined {
  const [named, correction] = spans.filter(({ kind }) => kind !== 'filler').slice(-2);
  if (named?.kind !== 'list' || correction?.kind !== 'correction' || correction.from > named.to + 1) return undefined;
  const title = cleanTitle(speech, { from: correction.to, to: range.to });
  const hints = [...words.filter((word) => liesIn([correction], word) && isContent(word.wordClass)), words.at(-1)!];
  return title && title.length <= MAX_TITLE_LENGTH
    ? { start: correction.start, title, hints: hints.map(({ text }) => text) }
    : undefined;
}

/** Retitles the item that a hint names, or else the last. */
export function swapItem(tasks: Draft<'task'>[], { title, hints }: Swap): void {
  const named = hints.flatMap((hint) =>
    tasks.filter(({ fields }) => fields.title.toLowerCase().split(' ').includes(hint)),
  );
  const task = named[0] ?? tasks.at(-1)!;
  task.fields.title = title;
  task.unsure = [...new Set([...(task.unsure ?? []), 'title'])];
}
