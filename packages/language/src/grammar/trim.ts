import { Cursor } from './cursor';
import { clue, type Pattern } from './pattern';
import { isHyphenated, lineUp } from './tokens';
import type { Setting, Token } from './types';

/** The words around a name that only ask for its record, such as the "new goal is to" of a goal. */
export type Wrapping = {
  /** Dropped wherever it is. */
  aside?: Pattern;
  /** Dropped with all that follows it. */
  afterword?: Pattern;
  tail: Pattern;
  /** Dropped with all that comes before it. */
  heading?: Pattern;
  /** Dropped for as long as it fits, as the tail is. */
  lead: Pattern;
  /** Dropped once after the leads, so that "tick off check tyres" keeps its second verb. */
  verb?: Pattern;
};

export const EDGE_MARKS = new Set(',.;:!?\n-');
const LONGEST_TAIL = 9;
const LONGEST_HEADING = 12;
const CAPITALISED = /^\p{Lu}\p{Ll}/u;
const FILLER_LIKE = clue('just|plus|well|now|right|like|maybe');
const KNOWN_NAMES = clue('just eat');
const EATEN = clue('the|an?|my|some|something|more|less|breakfast|lunch|dinner');

const seesCapitals = (cursor: Cursor): boolean =>
  CAPITALISED.test(cursor.token()?.text ?? '') && CAPITALISED.test(cursor.token(1)?.text ?? '');

/** "Just Eat" and "Well Pharmacy" only look as if they opened with a filler. Dictation may give no capitals. */
export const opensName = (cursor: Cursor): boolean =>
  cursor.sees(FILLER_LIKE) && (seesCapitals(cursor) || (cursor.sees(KNOWN_NAMES) && !cursor.sees(EATEN, 2)));

/** Where a match of `pattern` starts that ends at `to` and starts at `from` or later. */
export function startOfEnding(cursor: Cursor, pattern: Pattern, from: number, to: number): number | undefined {
  for (let start = Math.max(from, to - LONGEST_TAIL); start < to; start++) {
    cursor.at = start;
    if (cursor.take(pattern) && cursor.at === to) return start;
  }
  return undefined;
}

/** The first match of `pattern` that starts from `from` and before `to`. */
function search(cursor: Cursor, pattern: Pattern, from: number, to: number): [number, number] | undefined {
  for (let start = from; start < to; start++) {
    cursor.at = start;
    if (cursor.take(pattern)) return [start, cursor.at];
  }
  return undefined;
}

function withoutAsides(tokens: Token[], setting: Setting, aside: Pattern): Token[] {
  const cursor = new Cursor(lineUp(tokens), setting);
  const kept: Token[] = [];
  while (cursor.at < tokens.length) if (!cursor.take(aside)) kept.push(tokens[cursor.at++]!);
  return kept;
}

/** Takes `lead`, unless it is the start of a name such as "The Range" or "In-N-Out". */
function takeLead(cursor: Cursor, lead: Pattern): true | undefined {
  const inName = opensName(cursor) || (!cursor.atOpening() && seesCapitals(cursor));
  if (inName || !cursor.take(lead)) return undefined;
  return isHyphenated(cursor.token()) ? undefined : true;
}

const skipMark = (cursor: Cursor): boolean => EDGE_MARKS.has(cursor.word()) && cursor.skip(cursor.word());

/** What is left of `said` without its wrapping. May be empty. */
export function unwrapped(said: Token[], setting: Setting, wrapping: Wrapping): Token[] {
  const { aside, afterword, tail, heading, lead, verb } = wrapping;
  const tokens = aside ? withoutAsides(said, setting, aside) : said;
  const cursor = new Cursor(lineUp(tokens), setting);
  let to = (afterword && search(cursor, afterword, 1, tokens.length)?.[0]) ?? tokens.length;
  while (to > 0) {
    const start = EDGE_MARKS.has(tokens[to - 1]!.word) ? to - 1 : startOfEnding(cursor, tail, 0, to);
    if (start === undefined || isHyphenated(tokens[start])) break;
    to = start;
  }
  const headed = heading && search(cursor, heading, 0, Math.min(to, LONGEST_HEADING))?.[1];
  cursor.at = headed && headed < to ? headed : 0;
  while (cursor.at < to && (skipMark(cursor) || cursor.read(takeLead, lead)));
  if (verb) cursor.take(verb);
  skipMark(cursor);
  return tokens.slice(cursor.at, to);
}
