import { capitalise } from '../text';
import {
  BEFORE_A_DATE,
  BEFORE_AN_EVENTS_DATE,
  CARRIERS,
  CLOSERS,
  DESTINATION,
  EVENT_CARRIERS,
  MUSING,
  NEEDING,
  OPENERS,
  OWN_VERB,
  PLACING,
  WEAK_OPENERS,
} from './carriers';
import { Cursor } from './cursor';
import { isLink } from './links';
import { clue, wordSet, type Pattern } from './pattern';
import { spansIn } from './spans';
import { lineUp } from './tokens';
import { EDGE_MARKS, opensName, startOfEnding, unwrapped, type Wrapping } from './trim';
import type { Setting, Span, Speech, Token, TokenLine, TokenRange } from './types';

export type TitleOptions = {
  /** Tokens that belong to other records. */
  skip?: TokenRange[];
  /** Phrases that became fields. */
  lifted?: Span[];
  event?: boolean;
};

const RESTART_REACH = 6;
const HESITATION_REACH = 6;
const LOOSE_MARK = clue(',|.|;|:|!|-|&');
const LINK_TO_TITLE = clue('to|that|about|for|of');
const ARTICLE = clue('an?');
const COUNTING_ARTICLE = clue('a (few|couple|lot|dozen|hundred|half|quarter)|an? _ (before|after)');
const CONDITIONS = wordSet('after before when once during while if at on in every later soon sometime');
const COUNTED_FROM = wordSet('before after');
const GOING = wordSet('go get going drive come back way');
const ARTICLES = wordSet('the a an my some');

/** Takes back the words that those after a correction replace: "email Brian, I mean Ryan". */
function takeBack(kept: Token[], replacement: Token | undefined, following: Token | undefined): void {
  while (kept.at(-1)?.kind === 'mark') kept.pop();
  const recent = kept.slice(-RESTART_REACH);
  const restart = recent.findLastIndex(({ word }) => word === replacement?.word);
  // In "wash the car, no wait, mow the lawn" the phrase starts again one word before the shared "the",
  // as it does before the shared "milk" of "oat milk, no wait, soy milk".
  const parallel = recent.findLastIndex(({ word }) => word === following?.word && ARTICLES.has(word));
  if (restart >= 0) kept.length -= recent.length - restart;
  else if (recent.length > 1 && recent.at(-1)!.word === following?.word) kept.length -= 2;
  else if (parallel > 0) kept.length -= recent.length - parallel + 1;
  else if (kept.length > 1 || replacement) kept.pop();
}

/** The tokens that are left for the title, and whether a correction changed them. */
function keptTokens(speech: Speech, range: TokenRange, { skip = [], lifted = [] }: TitleOptions): [Token[], boolean] {
  const { tokens } = speech;
  const dropped = new Array<boolean>(Math.max(range.to - range.from, 0)).fill(false);
  for (const { from, to } of skip.concat(lifted))
    dropped.fill(true, Math.max(from - range.from, 0), Math.max(to - range.from, 0));
  const spans = spansIn(speech, range);
  const kept: Token[] = [];
  let reworded = false;
  let next = 0;
  for (let at = range.from; at < range.to; at++) {
    const span = spans[next]?.from === at ? spans[next++] : undefined;
    const token = tokens[at];
    if (!token || dropped[at - range.from]) continue;
    if (span?.kind !== 'filler' && span?.kind !== 'correction' && span?.kind !== 'retraction') {
      if (kept.length || token.word !== '\n') kept.push(token);
      continue;
    }
    at = span.to - 1;
    while (tokens[at + 1]?.word === ',') at++;
    if (span.kind === 'filler' || at + 1 >= range.to || dropped[at + 1 - range.from]) {
      if (kept.at(-1)?.word === ',') kept.pop();
      // A speaker who hesitates often says the article again.
      if (ARTICLES.has(kept.at(-1)?.word ?? '') && ARTICLES.has(tokens[at + 1]?.word ?? '')) kept.pop();
    } else if (kept.length) {
      if (span.kind === 'retraction') kept.length = 0;
      else takeBack(kept, tokens[at + 1], tokens[at + 2]);
      reworded = true;
    }
  }
  return [kept, reworded];
}

/** Drops "to my calendar" and the like. */
function withoutDestination(line: TokenLine, setting: Setting): Token[] {
  const { tokens } = line;
  const cursor = new Cursor(line, setting);
  for (let from = 0; from < tokens.length; cursor.at = ++from) {
    if (cursor.take(DESTINATION) && (cursor.atBreak() || from <= 1))
      return [...tokens.slice(0, from), ...tokens.slice(cursor.at)];
  }
  return tokens;
}

const takeCarrier = (cursor: Cursor): true | undefined =>
  (cursor.sees(MUSING) && cursor.take(OPENERS)) || cursor.take(CARRIERS) || cursor.take(OPENERS) || undefined;

/** Moves past all that comes before the title. `placed` says that the words named a list or the calendar. */
function skipOpening(cursor: Cursor, { lifted = [], event }: TitleOptions, placed: boolean): void {
  const listed = lifted.some(({ kind }) => kind === 'list');
  // "Remind me tomorrow to call" has lost the words before its "to".
  const followsGap = (): boolean => (cursor.token()?.start ?? 0) > (cursor.token(-1)?.end ?? 0) + 2;
  let placing = placed || listed || (lifted.some(({ kind }) => kind === 'goal') && cursor.word() === 'add');
  for (;;) {
    if (opensName(cursor)) break;
    if (cursor.take(LOOSE_MARK) || takeCarrier(cursor) || cursor.readAfter(WEAK_OPENERS, takeCarrier)) continue;
    if (followsGap() && cursor.take(LINK_TO_TITLE)) continue;
    if (placing && ((!(listed && cursor.sees(OWN_VERB)) && cursor.take(PLACING)) || (listed && cursor.take(NEEDING))))
      placing = false;
    else if (!event || !cursor.take(EVENT_CARRIERS)) break;
  }
  if (cursor.at > 0 && !listed && !cursor.sees(COUNTING_ARTICLE) && cursor.token(1)) cursor.take(ARTICLE);
}

/** The offset at which the last word before `span` ends, passing over a hesitation. */
function endBefore(speech: Speech, span: Span): number {
  const { tokens } = speech;
  const before = spansIn(speech, { from: Math.max(span.from - HESITATION_REACH, 0), to: span.from }).at(-1);
  if (before?.kind !== 'filler' || before.to + Number(tokens[before.to]!.word === ',') < span.from)
    return span.start - 1;
  return tokens[before.from - (tokens[before.from - 1]?.word === ',' ? 2 : 1)]?.end ?? 0;
}

/** Where the title that starts at the cursor ends. */
function endOfTitle(speech: Speech, cursor: Cursor, { lifted = [], event }: TitleOptions): number {
  const { tokens } = cursor.source;
  const from = cursor.at;
  let to = tokens.length;
  const dropLast = (pattern: Pattern): boolean => {
    const start = startOfEnding(cursor, pattern, from + 1, to);
    to = start ?? to;
    return start !== undefined;
  };
  const dropBeforeDate = (): boolean =>
    lifted.some((span) => span.kind !== 'list' && endBefore(speech, span) === tokens[to - 1]!.end) &&
    (dropLast(BEFORE_A_DATE) || (event === true && dropLast(BEFORE_AN_EVENTS_DATE)));
  while (to > from) {
    if (EDGE_MARKS.has(tokens[to - 1]?.word ?? '')) to--;
    else if (!dropLast(CLOSERS) && !dropBeforeDate()) break;
  }
  return to;
}

function withoutCarriers(speech: Speech, said: Token[], options: TitleOptions): Token[] {
  const { setting } = speech;
  const line = lineUp(said);
  const tokens = withoutDestination(line, setting);
  const placed = tokens.length < said.length;
  const cursor = new Cursor(placed ? lineUp(tokens) : line, setting);
  skipOpening(cursor, options, placed);
  return unquoted(tokens.slice(cursor.at, endOfTitle(speech, cursor, options)));
}

function unquoted(title: Token[]): Token[] {
  const quoted =
    title[0]?.word === '"' && title.findIndex(({ word }, at) => at > 0 && word === '"') === title.length - 1;
  return quoted ? title.slice(1, -1) : title;
}

/** Joins tokens with the spacing that they had, closing up the gaps that lifted words left. */
function spell({ text }: Speech, tokens: Token[]): string {
  let title = '';
  let previous: Token | undefined;
  for (const token of tokens) {
    const between = previous ? text.slice(previous.end, token.start) : '';
    if (between === ' ' || !/[^\s-]/.test(between)) title += between + token.text;
    else if (!EDGE_MARKS.has(token.word)) title += ` ${token.text}`;
    else if (!EDGE_MARKS.has(previous!.word)) title += token.text;
    previous = token;
  }
  return title.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** In "remind me after work to buy milk", where in `title` "buy milk" starts. */
function doingAfterCondition(kept: Token[], title: Token[]): number | undefined {
  if (!title[0] || kept[kept.indexOf(title[0]) - 1]?.word !== 'me') return undefined;
  if (!CONDITIONS.has(title[0].word) && !title.slice(1, 4).some(({ word }) => COUNTED_FROM.has(word))) return undefined;
  const to = title.slice(0, -1).findIndex(({ word }, at) => word === 'to' && at > 0 && !GOING.has(title[at - 1]!.word));
  return to < 0 ? undefined : to + 1;
}

/** With a capital, except that "iPhone" and an address keep their small first letter. */
export const asTitle = (words: string): string =>
  /^[a-z][A-Z]/.test(words) || isLink(words.split(' ', 1)[0]!) ? words : capitalise(words);

export function titleOf(
  speech: Speech,
  range: TokenRange,
  options: TitleOptions,
): { title: string; reworded: boolean } {
  const [kept, reworded] = keptTokens(speech, range, options);
  const tokens = withoutCarriers(speech, kept, options);
  const doing = doingAfterCondition(kept, tokens);
  const title = doing
    ? `${spell(speech, tokens.slice(doing))} ${spell(speech, tokens.slice(0, doing - 1)).replace(/,$/, '')}`
    : spell(speech, tokens);
  return { title: asTitle(title), reworded };
}

/** The words of `range` without fillers, corrected words, carriers such as "remind me to", and `skip`. May be empty. */
export const cleanTitle = (speech: Speech, range: TokenRange, skip?: TokenRange[]): string =>
  titleOf(speech, range, { skip }).title;

/** The same without `wrapping`, in the case that it was said in, and with its offsets. */
export function nameIn(
  speech: Speech,
  range: TokenRange,
  skip: TokenRange[],
  wrapping: Wrapping,
): { name: string; start: number; end: number } {
  const [kept] = keptTokens(speech, range, { skip });
  const tokens = unquoted(unwrapped(withoutCarriers(speech, kept, {}), speech.setting, wrapping));
  return { name: spell(speech, tokens), start: tokens[0]?.start ?? 0, end: tokens.at(-1)?.end ?? 0 };
}
