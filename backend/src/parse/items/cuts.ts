import { spansIn, type Span, type TokenRange } from '@voice-planner/language';

import { rangeBetween, type Clause } from '../clause';
import { itemEvidence } from '../model/evidence';
import { softmax } from '../model/rows';
import { isContent } from '../model/word-classes';
import type { Word } from '../model/words';

/** The items of something that was listed, with the chance that every cut between them is right. */
export type Cuts = { ranges: TokenRange[]; firsts: Word[]; chance: number };

/** Each item is built from its whole clause, so a longer list would take time that grows with its square. */
export const MOST_LIST_WORDS = 150;

/** Whether no item can begin at `word`: inside a date, or in "milk, no wait, oat milk", which is one item. */
const isBound = (spans: Span[], { start, end }: Word, before: Word): boolean =>
  spans.some((span) =>
    span.kind === 'correction' ? span.start < end && before.start < span.end : span.start < start && start < span.end,
  );

/** In "oil the chain check the brakes" and "the slides the budget", word `i` starts as the item at `first` did. */
function echoes(words: Word[], first: number, i: number): boolean {
  const lag = words[first]!.text === 'the' ? 0 : 1;
  const isParallel = words[first + lag]?.text === 'the' && words[i + lag]?.text === 'the' && i > first + lag + 1;
  return isParallel && isContent(words[i - 1]!.wordClass) && (!lag || /open|verb/.test(words[i]!.wordClass));
}

/** Cuts "milk eggs and peanut butter" into its items. */
export function cutsIn({ model, speech }: Clause, words: Word[]): Cuts {
  const end = words.at(-1)!.end;
  const spans = spansIn(speech, rangeBetween(speech, words[0]!.start, end));
  const firsts = [words[0]!];
  // With no pause or "and" in it, "the bike repair" is one thing.
  const isOneThing = words[0]!.wordClass === 'determiner' && words.every(({ gap }, i) => !i || !gap);
  const lastJoint = words.findLastIndex(({ gap }) => gap.includes('and'));
  let [first, chance] = [0, 1];
  for (let i = 1; i < words.length && !isOneThing; i++) {
    const word = words[i]!;
    if (word.gap === '-' || isBound(spans, word, words[i - 1]!)) continue;
    const cut = softmax(model.layers.item.score(itemEvidence(words, i)))[1]!;
    // People say "and" before the last item, so after it, or with none, two words are seldom two items.
    const bar = word.gap || i < lastJoint || opensWithVerb(word) ? 0.5 : 0.9;
    const isCut = word.gap.includes('then') || cut > (echoes(words, first, i) ? 0.05 : bar);
    if (isCut) firsts.push(words[(first = i)]!);
    chance *= isCut ? cut : 1 - cut;
  }
  const ranges = firsts.map(({ start }, i) => rangeBetween(speech, start, firsts[i + 1]?.start ?? end));
  return { ranges, firsts, chance };
}

/** For each item, the tokens of all the others. */
export const othersOf = (ranges: TokenRange[]): TokenRange[][] =>
  ranges.map(({ from, to }) => [
    { from: ranges[0]!.from, to: from },
    { from: to, to: ranges.at(-1)!.to },
  ]);

export const opensWithVerb = ({ wordClass }: Word): boolean => wordClass === 'verb';
