import { isCurrency } from '../currency';
import { dayOf, type Day } from '../day';
import { VOCABULARY, wordSet, type Pattern } from './pattern';
import type { Setting, Token, TokenLine } from './types';

/** Words that cannot be what a number counts or a date describes, so that the phrase before them is complete. */
const LINKING_WORDS = wordSet(`
  a about actually after again also an and around at because before but by can don't er erm for from his her hmm i i'd
  i'll i'm i've if im in instead is it it's latest make my need next no not now of oh ok okay on or our please plus remind
  scratch sharp so sorry starting thanks that the then there this though til till to today tomorrow tonight too uh um until
  wait was we we're when with yeah yesterday every each monday tuesday wednesday thursday friday saturday sunday last`);

const LEADING_WORDS = wordSet('a about an and at by for from i in is it me my of on that the to up with');
const LONGEST_LEAD = 4;
const LONGEST_PHRASE = 12;
/** Forms that no pattern lists: "Fridays", "tomorrow's", and the R of rands. */
const DERIVED_WORD = /(?:hour|day|week|month|year|tomorrow|night|morning)'?s$|^[rt]$/;

export type Reader<T> = (cursor: Cursor) => T | undefined;

/** A place in a line of tokens. Readers move it forward, and `read` puts it back when one fails. */
export class Cursor {
  constructor(
    readonly source: TokenLine,
    readonly setting: Setting,
    public at = 0,
  ) {}

  get today(): Day {
    return dayOf(this.setting.now);
  }

  token(ahead = 0): Token | undefined {
    const at = this.at + ahead;
    return at < 0 ? undefined : this.source.tokens[at];
  }

  word(ahead = 0): string {
    const at = this.at + ahead;
    return at < 0 ? '' : (this.source.tokens[at]?.word ?? '');
  }

  /** Where in the line a match of `pattern` from the token `at` ends, or −1. */
  private endOf(pattern: Pattern, at: number): number {
    const { tokens, line, offsets } = this.source;
    if (at < 0 || at > tokens.length) return -1;
    if (at < tokens.length && pattern.firsts?.has(tokens[at]!.word) !== false) return pattern.endIn(line, offsets[at]!);
    return pattern.optional ? 0 : -1;
  }

  sees(pattern: Pattern, ahead = 0): boolean {
    return this.endOf(pattern, this.at + ahead) >= 0;
  }

  /** Whether one of `words` is among the next few. A reader that needs such a word gives up at once without it. */
  nears(words: { has(word: string): boolean }, reach = LONGEST_PHRASE): boolean {
    const { tokens } = this.source;
    const to = Math.min(this.at + reach, tokens.length);
    for (let at = this.at; at < to; at++) if (words.has(tokens[at]!.word)) return true;
    return false;
  }

  /** Whether `pattern` starts within the last `reach` tokens. */
  saw(pattern: Pattern, reach: number): boolean {
    for (let back = 1; back <= reach && back <= this.at; back++) if (this.sees(pattern, -back)) return true;
    return false;
  }

  take(pattern: Pattern): boolean {
    const end = this.endOf(pattern, this.at);
    while (end > 0 && this.source.offsets[this.at]! < end) this.at++;
    return end >= 0;
  }

  skip(word: string): boolean {
    if (this.source.tokens[this.at]?.word !== word) return false;
    this.at++;
    return true;
  }

  /** Takes the next word if `values` has it. */
  pick<T>(values: Map<string, T>): T | undefined {
    const value = values.get(this.source.tokens[this.at]?.word ?? '');
    if (value !== undefined) this.at++;
    return value;
  }

  /** Takes the first of the phrases that fits. */
  choose<T>(choices: [Pattern, T][]): T | undefined {
    for (const choice of choices) if (this.take(choice[0])) return choice[1];
    return undefined;
  }

  read<T>(reader: Reader<T>): T | undefined;
  read<T, G>(reader: (cursor: Cursor, given: G) => T | undefined, given: G): T | undefined;
  read<T>(reader: (cursor: Cursor, given: unknown) => T | undefined, given?: unknown): T | undefined {
    const from = this.at;
    const value = reader(this, given);
    if (value === undefined) this.at = from;
    return value;
  }

  /** Reads `reader` after `pattern`, or neither. */
  readAfter<T>(pattern: Pattern, reader: Reader<T>): T | undefined {
    const from = this.at;
    const value = this.take(pattern) ? reader(this) : undefined;
    if (value === undefined) this.at = from;
    return value;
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
    // Of punctuation, only the point of ".50" starts a value.
    if (token.word === ',' || token.word === '.') return token.word === '.' && this.token(ahead + 1)?.kind === 'number';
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
