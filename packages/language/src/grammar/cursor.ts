import { isCurrency } from '../currency';
import { dayOf, type Day } from '../day';
import type { Setting, Token, TokenLine } from './types';

const SYNTAX = new Map(Object.entries({ '(': '(?:', '[': '(?:', ']': ')?', ')': ')', '|': '|', _: '[a-z][^ ]* ' }));

/** Every word that a `phrase` or a `wordMap` holds, so that the scan can pass over all others at once. */
const VOCABULARY = new Set<string>();

function learn(word: string): void {
  for (const form of [word.replace(/\?/g, ''), word.replace(/.\?/g, '')]) {
    VOCABULARY.add(form).add(form.replace(/'/g, ''));
  }
}

/**
 * Compiles a pattern of whole words: `(a|b c)` is a choice, `[a|b]` may be left out, `days?` has an optional letter,
 * and `_` is any one word. An apostrophe may be missing. The first choice that fits wins, so longer ones go first.
 * Nothing can repeat, which bounds the time that a match takes.
 */
export function clue(pattern: string): RegExp {
  const parts = pattern.match(/[()[\]|]|[^\s()[\]|]+/g) ?? [];
  const source = parts.map((part) => SYNTAX.get(part) ?? `${part.replace(/[.$\\]/g, '\\$&').replace(/'/g, "'?")} `);
  return new RegExp(`(?:${source.join('')})`, 'y');
}

/** A `clue` only tells what is around a value. A `phrase` is part of one, so its words are worth stopping at. */
export function phrase(pattern: string): RegExp {
  pattern.split(/[\s()[\]|]+/).forEach(learn);
  return clue(pattern);
}

/** One pattern for all of `choices`, to rule them out in a single step. */
export const anyOf = (choices: [RegExp, unknown][]): RegExp =>
  new RegExp(choices.map(([pattern]) => pattern.source).join('|'), 'y');

export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Maps each word of a group to the group's value. */
export function wordMap<T>(groups: [words: string, value: T][]): Map<string, T> {
  const values = new Map<string, T>();
  for (const [words, value] of groups) for (const word of wordSet(words)) values.set(word, value);
  values.forEach((_, word) => learn(word));
  return values;
}

/** Words that cannot be what a number counts or a date describes, so that the phrase before them is complete. */
const LINKING_WORDS = wordSet(`
  a about actually after again also an and around at because before but by can don't er erm for from his her hmm i i'd
  i'll i'm i've if im in instead is it it's latest make my need next no not now of oh ok okay on or our please plus remind
  scratch sharp so sorry starting thanks that the then there this though til till to today tomorrow tonight too uh um until
  wait was we we're when with yeah yesterday every each monday tuesday wednesday thursday friday saturday sunday last`);

const LEADING_WORDS = wordSet('a an and at by for from i in is it me my of on that the to up with');
const LONGEST_LEAD = 4;
/** Forms that no pattern lists: "Fridays", "tomorrow's", and the R of rands. */
const DERIVED_WORD = /(?:hour|day|week|month|year|tomorrow|night|morning)'?s$|^[rt]$/;

export type Reader<T> = (cursor: Cursor) => T | undefined;

/** A place in a line of tokens. Readers move it forward, and `read` puts it back when one fails. */
export class Cursor {
  readonly today: Day;

  constructor(
    readonly source: TokenLine,
    readonly setting: Setting,
    public at = 0,
  ) {
    this.today = dayOf(setting.now);
  }

  token(ahead = 0): Token | undefined {
    return this.source.tokens[this.at + ahead];
  }

  word(ahead = 0): string {
    return this.token(ahead)?.word ?? '';
  }

  sees(pattern: RegExp, ahead = 0): boolean {
    const offset = this.source.offsets[this.at + ahead];
    if (offset === undefined) return false;
    pattern.lastIndex = offset;
    return pattern.test(this.source.line);
  }

  /** Whether `pattern` starts within the last `reach` tokens. */
  saw(pattern: RegExp, reach: number): boolean {
    for (let back = 1; back <= reach; back++) if (this.sees(pattern, -back)) return true;
    return false;
  }

  take(pattern: RegExp): boolean {
    if (!this.sees(pattern)) return false;
    while ((this.source.offsets[this.at] ?? Infinity) < pattern.lastIndex) this.at++;
    return true;
  }

  skip(word: string): boolean {
    if (this.word() !== word) return false;
    this.at++;
    return true;
  }

  /** Takes the next word if `values` has it. */
  pick<T>(values: Map<string, T>): T | undefined {
    const value = values.get(this.word());
    if (value !== undefined) this.at++;
    return value;
  }

  /** Takes the first of the phrases that fits. */
  choose<T>(choices: [RegExp, T][]): T | undefined {
    for (const choice of choices) if (this.take(choice[0])) return choice[1];
    return undefined;
  }

  read<T>(reader: Reader<T>): T | undefined {
    const from = this.at;
    const value = reader(this);
    if (value === undefined) this.at = from;
    return value;
  }

  /** Reads `reader` after `pattern`, or neither. */
  readAfter<T>(pattern: RegExp, reader: Reader<T>): T | undefined {
    return this.sees(pattern) ? this.read(() => (this.take(pattern) ? reader(this) : undefined)) : undefined;
  }

  peek<T>(reader: Reader<T>): T | undefined {
    const from = this.at;
    const value = reader(this);
    this.at = from;
    return value;
  }

  /** False for most words: those that no pattern holds, and those that only lead up to such a word. */
  mayStartValue(): boolean {
    let ahead = 0;
    while (ahead < LONGEST_LEAD && LEADING_WORDS.has(this.word(ahead))) ahead++;
    const token = this.token(ahead);
    if (!token) return false;
    return (
      token.kind === 'number' || VOCABULARY.has(token.word) || DERIVED_WORD.test(token.word) || isCurrency(token.text)
    );
  }

  /** The text ends here, or punctuation follows. */
  atStop(): boolean {
    const next = this.token();
    if (next?.kind !== 'mark') return !next;
    const joins = next.glued && this.token(1)?.start === next.end && this.token(1)?.kind !== 'mark';
    return !joins && next.word !== '%';
  }

  /** What comes next cannot continue a noun phrase. */
  atBreak(): boolean {
    return this.atStop() || (!this.token()?.glued && LINKING_WORDS.has(this.word()));
  }

  /** The text or a clause starts here. */
  atOpening(): boolean {
    return (this.token(-1)?.kind ?? 'mark') === 'mark';
  }
}
