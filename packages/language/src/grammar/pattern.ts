const ANY_WORD = '_';
const SYNTAX = new Map(Object.entries({ '(': '(?:', '[': '(?:', ']': ')?', ')': ')', '|': '|', _: '[a-z][^ ]* ' }));

/** Words in a row. Most are ruled out by their first word, which is far quicker than running the expression. */
export class Pattern {
  /** The words that it can begin with, unless any will do. */
  readonly firsts?: Set<string>;
  /** All of it may be left out. */
  readonly optional: boolean;
  private readonly parts: string[];
  private expression?: RegExp;

  constructor(source: string) {
    this.parts = source.match(/[()[\]|]|[^\s()[\]|]+/g) ?? [];
    const firsts = new Set<string>();
    this.optional = gatherFirsts([...this.parts].reverse(), firsts);
    this.firsts = firsts.has(ANY_WORD) ? undefined : firsts;
  }

  /** Where a match that starts at `offset` of a line of words ends, or −1. */
  endIn(line: string, offset: number): number {
    const escaped = (word: string): string => `${word.replace(/[.$\\]/g, '\\$&').replace(/'/g, "'?")} `;
    this.expression ??= new RegExp(this.parts.map((part) => SYNTAX.get(part) ?? escaped(part)).join(''), 'y');
    this.expression.lastIndex = offset;
    return this.expression.test(line) ? this.expression.lastIndex : -1;
  }
}

/** Each way to spell a word of a pattern, with and without its optional letters and apostrophes. */
function spellingsOf(word: string): string[] {
  const optional = /(.)\?|'/.exec(word);
  if (!optional) return [word];
  const head = word.slice(0, optional.index);
  const tails = spellingsOf(word.slice(optional.index + optional[0].length));
  return tails.flatMap((tail) => [head + (optional[1] ?? "'") + tail, head + tail]);
}

/** Pops `parts` up to the end of a group, adding its first words to `firsts`. Answers whether it may be empty. */
function gatherFirsts(parts: string[], firsts?: Set<string>): boolean {
  let [someEmpty, emptySoFar] = [false, true];
  for (let part = parts.pop(); part && part !== ')' && part !== ']'; part = parts.pop()) {
    if (part === '|') [someEmpty, emptySoFar] = [someEmpty || emptySoFar, true];
    else if (part === '(' || part === '[') {
      const skippable = gatherFirsts(parts, emptySoFar ? firsts : undefined) || part === '[';
      emptySoFar &&= skippable;
    } else {
      if (emptySoFar) for (const spelling of spellingsOf(part)) firsts?.add(spelling);
      emptySoFar = false;
    }
  }
  return someEmpty || emptySoFar;
}

/** Every word that a `phrase` or a `wordMap` holds, so that the scan can pass over all others at once. */
export const VOCABULARY = new Set<string>();

/**
 * Compiles a pattern of whole words: `(a|b c)` is a choice, `[a|b]` may be left out, `days?` has an optional letter,
 * and `_` is any one word. An apostrophe may be missing. The first choice that fits wins, so longer ones go first.
 * Nothing can repeat, which bounds the time that a match takes.
 */
export const clue = (source: string): Pattern => new Pattern(source);

/** A `clue` only tells what is around a value. A `phrase` is part of one, so its words are worth stopping at. */
export function phrase(source: string): Pattern {
  for (const word of source.split(/[\s()[\]|]+/).flatMap(spellingsOf)) VOCABULARY.add(word);
  return clue(source);
}

/** The words that any of `patterns` begins with, to rule them all out in one step. */
export const firstsOf = (patterns: (Pattern | [Pattern, unknown])[]): Set<string> =>
  new Set(patterns.flatMap((each) => [...((Array.isArray(each) ? each[0] : each).firsts ?? [])]));

export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Maps each word of a group to the group's value. */
export function wordMap<T>(groups: [words: string, value: T][]): Map<string, T> {
  const values = new Map<string, T>();
  for (const [words, value] of groups) for (const word of wordSet(words)) values.set(word, value);
  values.forEach((_, word) => VOCABULARY.add(word));
  return values;
}
