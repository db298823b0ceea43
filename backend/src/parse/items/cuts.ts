import { spansIn, type Span, type Speech, type TokenRange } from '@voice-planner/language';

import { rangeBetween, type Clause } from '../clause';
import type { Run } from '../model/chain';
import { itemEvidence } from '../model/evidence';
import { softmax } from '../model/rows';
import { isContent } from '../model/word-classes';
import type { Word } from '../model/words';

/** The items of something that was listed, with the chance that every cut between them is right. */
export type Cuts = { ranges: TokenRange[]; firsts: Word[]; chance: number };

/** Each item is built from its whole clause, so a longer list would take time that grows with its square. */
export const MOST_LIST_WORDS = 150;

/** No item ends with one of these. */
const UNFINISHED =
  /^(?:kg|kilos?|grams?|lit(?:re|er)s?|dozen|of|finally|lastly|(?:ic|slic|dri|tinn|cann|smok|minc|chopp)ed)$/;
const LAST_OF_ALL = /^(?:finally|lastly)$/;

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

/** Whether the verb at `i` may be part of what the first verb is done to, as in "check the snow load figures". */
const mayBeNoun = (words: Word[], i: number): boolean =>
  words[1]!.wordClass === 'determiner' && !/determiner|particle/.test(words[i + 1]?.wordClass ?? '');

const opensStep = (word: Word | undefined): boolean =>
  word !== undefined && word.text !== 'step' && word.wordClass !== 'preposition';

/** The "step one" and "step two" of steps that are numbered aloud. */
export function numberedStepsIn(words: Word[]): Run[] {
  const numbers = words.flatMap(({ text }, i) =>
    text === 'step' && words[i + 1]?.wordClass === 'number' && opensStep(words[i + 2]) ? [{ from: i, to: i + 2 }] : [],
  );
  return numbers.length > 1 ? numbers : [];
}

function numberedCuts(speech: Speech, words: Word[], numbers: Run[]): Cuts {
  const firsts = numbers.map(({ to }) => words[to]!);
  const ends = [...numbers.slice(1).map(({ from }) => words[from]!.start), words.at(-1)!.end];
  return { ranges: firsts.map(({ start }, i) => rangeBetween(speech, start, ends[i]!)), firsts, chance: 1 };
}

/** Cuts "milk eggs and peanut butter" into its items. */
export function cutsIn({ model, speech }: Clause, words: Word[]): Cuts {
  const numbers = numberedStepsIn(words);
  if (numbers[0]?.from === 0) return numberedCuts(speech, words, numbers);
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
    const isObject = word.text === 'the' && i === first + 1 && actsAsVerb(words, first);
    if (!word.gap && (isObject || UNFINISHED.test(words[i - 1]!.text))) continue;
    const cut = softmax(model.layers.item.score(itemEvidence(words, i)))[1]!;
    // People say "and" before the last item, so after it, or with none, two words are seldom two items.
    const bar = word.gap || i < lastJoint || (opensWithVerb(word) && (first > 0 || !mayBeNoun(words, i))) ? 0.5 : 0.9;
    const isCut =
      /then|um and|, plus/.test(word.gap) ||
      LAST_OF_ALL.test(word.text) ||
      cut > (echoes(words, first, i) ? 0.05 : bar);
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

/** Whether word `i` is a verb, or is used as one: "price a fridge". */
export const actsAsVerb = (words: Word[], i: number): boolean =>
  opensWithVerb(words[i]!) ||
  (words[i]!.wordClass === 'open' && /determiner|particle/.test(words[i + 1]?.wordClass ?? '') && !words[i + 1]!.gap);
