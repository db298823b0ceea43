import type { ItemOf, ItemType, Speech, TokenRange, When } from '@voice-planner/language';

import { decide, type AnswerTo, type Decision, type Model, type Question } from './model/model';
import type { Word } from './model/words';

/** The stretch of speech that holds one record, or the items of one list. */
export type Clause = {
  model: Model;
  speech: Speech;
  range: TokenRange;
  words: Word[];
  /** Answers that a second reading gave, in place of the model's. */
  given?: { [Q in Question]?: AnswerTo<Q> };
};

/** An item before its confidence is known. */
export type Draft<Type extends ItemType = ItemType> = { [T in Type]: Omit<ItemOf<T>, 'confidence'> }[Type] & {
  /** The model's chance that the fields that it chose are right. */
  chance?: number;
  /** Signs of trouble, each of which the calibration has a weight for. */
  doubts?: string[];
  /** It must not save itself, though no one field is a guess. */
  isHeld?: boolean;
};

/** A choice that the model gives less than this is named as a guess. */
export const GUESS_BELOW = 0.6;

export function ask<Q extends Question>({ model, words, given }: Clause, question: Q): Decision<AnswerTo<Q>> {
  const answer = given?.[question];
  return answer === undefined ? decide(model, question, words) : { answer, chance: 1, chances: [] };
}

/** The names whose condition holds. */
export function flagged(flags: Record<string, unknown>): string[] {
  const names: string[] = [];
  for (const name in flags) if (flags[name]) names.push(name);
  return names;
}

/** Whether the day is a guess. Doubt over am or pm leaves it certain. */
export const isDayInDoubt = (when: When | undefined): boolean => !!when?.doubts.some((doubt) => doubt !== 'meridiem');

/** The index of the first of `things` that starts at or after `offset`. */
export function indexAt(things: { start: number }[], offset: number): number {
  let [low, high] = [0, things.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (things[middle]!.start < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Whether `word` lies in one of `spans`, which are in order. */
export const liesIn = (spans: { start: number; end: number }[], { start }: Word): boolean =>
  start < (spans[indexAt(spans, start + 1) - 1]?.end ?? 0);

const JOINING = /^(?:[,;:\n-]|and|then|also|plus|but|so|oh|ok|okay|um+|uh+|er|erm)$/;

/** The tokens from `start` up to `end`, without the words that only join them to what follows. */
export function rangeBetween({ tokens }: Speech, start: number, end: number): TokenRange {
  const from = indexAt(tokens, start);
  let to = indexAt(tokens, end);
  while (to > from + 1 && to < tokens.length && JOINING.test(tokens[to - 1]!.word)) to--;
  return { from, to };
}

/** The words as the model spells them, for patterns to run on. */
export function spelled(words: Word[]): string {
  let line = words[0]?.text ?? '';
  for (let i = 1; i < words.length; i++) line += ` ${words[i]!.text}`;
  return line;
}
