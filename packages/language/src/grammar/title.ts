import { capitalise } from '../text';
import {
  BEFORE_A_DATE,
  CARRIERS,
  CLOSERS,
  DESTINATION,
  EVENT_CARRIERS,
  NEEDING,
  OPENERS,
  PLACING,
  WEAK_OPENERS,
} from './carriers';
import { Cursor } from './cursor';
import { spansIn } from './spans';
import { lineUp } from './tokens';
import type { Span, Speech, Token, TokenRange } from './types';

export type TitleOptions = {
  /** Tokens that belong to other records. */
  skip?: TokenRange[];
  /** Phrases that became fields. */
  lifted?: Span[];
  event?: boolean;
};

const RESTART_REACH = 6;
const EDGE_MARK = /^[,.;:!\n-]$/;
const JOINING = /^(?:[,&]|and)$/;

/** Takes back the words that those after a correction replace: "email Brian, I mean Ryan". */
function takeBack(kept: Token[], replacement: Token | undefined): void {
  while (kept.at(-1)?.kind === 'mark') kept.pop();
  const recent = kept.slice(-RESTART_REACH);
  const restart = recent.findLastIndex(({ word }) => word === replacement?.word);
  if (restart >= 0) kept.length -= recent.length - restart;
  else if (kept.length > 1 || replacement) kept.pop();
}

/** The tokens that are left for the title, and whether a correction changed them. */
function keptTokens(speech: Speech, range: TokenRange, { skip = [], lifted = [] }: TitleOptions): [Token[], boolean] {
  const { tokens } = speech;
  const dropped = new Uint8Array(Math.max(range.to - range.from, 0));
  for (const { from, to } of [...skip, ...lifted])
    dropped.fill(1, Math.max(from - range.from, 0), Math.max(to - range.from, 0));
  const spans = spansIn(speech, range);
  const kept: Token[] = [];
  let reworded = false;
  let next = 0;
  for (let at = range.from; at < range.to; at++) {
    const span = spans[next]?.from === at ? spans[next++] : undefined;
    const token = tokens[at];
    if (!token || dropped[at - range.from]) continue;
    if (span?.kind !== 'filler' && span?.kind !== 'correction' && span?.kind !== 'retraction') {
      kept.push(token);
      continue;
    }
    at = span.to - 1;
    while (tokens[at + 1]?.word === ',') at++;
    if (span.kind === 'filler' || at + 1 >= range.to || dropped[at + 1 - range.from]) {
      if (kept.at(-1)?.word === ',') kept.pop();
    } else if (kept.length) {
      if (span.kind === 'retraction') kept.length = 0;
      else takeBack(kept, tokens[at + 1]);
      reworded = true;
    }
  }
  return [kept, reworded];
}

/** Drops "to my calendar" and the like, and says whether there was one. */
function withoutDestination(speech: Speech, tokens: Token[]): Token[] {
  const cursor = new Cursor(lineUp(tokens), speech.setting);
  for (let from = 0; from < tokens.length; cursor.at = ++from) {
    if (cursor.take(DESTINATION) && (cursor.atBreak() || from <= 1))
      return [...tokens.slice(0, from), ...tokens.slice(cursor.at)];
  }
  return tokens;
}

function withoutCarriers(speech: Speech, said: Token[], { lifted = [], event }: TitleOptions): Token[] {
  const tokens = withoutDestination(speech, said);
  const listed = lifted.some(({ kind }) => kind === 'list');
  let placed =
    listed || tokens.length < said.length || (lifted.some(({ kind }) => kind === 'goal') && tokens[0]?.word === 'add');
  const cursor = new Cursor(lineUp(tokens), speech.setting);
  const skipMark = (): boolean =>
    (EDGE_MARK.test(cursor.word()) || JOINING.test(cursor.word())) && cursor.skip(cursor.word());
  const opens = (): boolean => cursor.take(CARRIERS) || cursor.take(OPENERS);
  const afterLifted = (): boolean =>
    lifted.some(({ end }) => end <= (cursor.token()?.start ?? 0) && end > (cursor.token(-1)?.end ?? -1));
  for (;;) {
    if (skipMark() || opens() || cursor.readAfter(WEAK_OPENERS, () => opens() || undefined)) continue;
    if (
      /^(?:to|that|about)$/.test(cursor.word()) &&
      (afterLifted() || tokens.length < said.length) &&
      cursor.skip(cursor.word())
    )
      continue;
    if (placed && (cursor.take(PLACING) || (listed && cursor.take(NEEDING)))) placed = false;
    else if (!event || !cursor.take(EVENT_CARRIERS)) break;
  }
  const from = cursor.at;
  let to = tokens.length;
  const endsWith = (pattern: RegExp): boolean => {
    for (let start = Math.max(from + 1, to - 7); start < to; start++) {
      cursor.at = start;
      if (cursor.take(pattern) && cursor.at === to) {
        to = start;
        return true;
      }
    }
    return false;
  };
  const beforeDate = (): boolean =>
    lifted.some(
      ({ kind, start }) =>
        kind !== 'list' && start > (tokens[to - 1]?.start ?? 0) && start <= (tokens[to - 1]?.end ?? 0) + 2,
    );
  while (to > from) {
    if (EDGE_MARK.test(tokens[to - 1]?.word ?? '') || tokens[to - 1]?.word === '?') to--;
    else if (!endsWith(CLOSERS) && !(beforeDate() && endsWith(BEFORE_A_DATE))) break;
  }
  const quoted = tokens[from]?.word === '"' && tokens.findIndex(({ word }, at) => at > from && word === '"') === to - 1;
  return quoted ? tokens.slice(from + 1, to - 1) : tokens.slice(from, to);
}

/** Joins tokens with the spacing that they had, closing up the gaps that lifted words left. */
function spell({ text }: Speech, tokens: Token[]): string {
  let title = '';
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    const between = previous ? text.slice(previous.end, token.start) : '';
    const hasGap = /[^\s-]/.test(between);
    if (hasGap && EDGE_MARK.test(token.word) && EDGE_MARK.test(previous?.word ?? '')) return;
    title += (hasGap ? (EDGE_MARK.test(token.word) ? '' : ' ') : between) + token.text;
  });
  return title.replace(/\s+/g, ' ').trim();
}

export function titleOf(
  speech: Speech,
  range: TokenRange,
  options: TitleOptions,
): { title: string; reworded: boolean } {
  const [kept, reworded] = keptTokens(speech, range, options);
  const title = spell(speech, withoutCarriers(speech, kept, options));
  // "iPhone" and "eBay" keep their small first letter.
  return { title: /^[a-z][A-Z]/.test(title) ? title : capitalise(title), reworded };
}

/** The words of `range` without fillers, corrected words, carriers such as "remind me to", and `skip`. May be empty. */
export const cleanTitle = (speech: Speech, range: TokenRange, skip?: TokenRange[]): string =>
  titleOf(speech, range, { skip }).title;
