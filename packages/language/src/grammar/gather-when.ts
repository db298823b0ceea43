import { MINUTES_PER_DAY } from '../day';
import type { Repeat } from '../record-rules';
import type { Clock, Doubt, Span, Token, WhenParts } from './types';
import { RANK } from './when-rank';

type Gathered = { parts: WhenParts; repeat?: Repeat; spans: Span[]; doubts: Doubt[]; rank: number };

const clash = (one: Gathered, other: Gathered): boolean =>
  Boolean((one.parts.day && other.parts.day) ?? (one.parts.clock && other.parts.clock) ?? (one.repeat && other.repeat));

/** "Tomorrow, Thursday" names one day twice. */
const restates = ({ parts: one }: Gathered, { parts: other, rank }: Gathered): boolean =>
  rank > RANK.purpose && Boolean(one.day && one.day.future === other.day?.future && !(one.clock && other.clock));

/** "At 8 pm, no, 9" is still in the evening. */
function keptHalfOfDay(old: Clock | undefined, next: Clock | undefined): WhenParts {
  if (!old?.settled || !next || next.settled || Math.abs((old.hour % 12) - (next.hour % 12)) > 3) return {};
  return { partOfDay: old.hour >= 12 ? 'afternoon' : 'morning' };
}

function correct(old: Gathered, next: Gathered): void {
  const { clock, day } = next.parts;
  old.parts = {
    ...keptHalfOfDay(old.parts.clock, clock),
    ...old.parts,
    ...(clock && { endClock: undefined }),
    ...(day && { endDay: undefined }),
    ...next.parts,
  };
  if (next.repeat) old.repeat = next.repeat;
  else if (old.repeat?.weekdays && day?.weekday !== undefined) old.repeat = { ...old.repeat, weekdays: [day.weekday] };
  old.rank = Math.max(old.rank, next.rank);
  old.spans.push(...next.spans);
}

/** Each phrase, with its corrections applied. */
function corrected(spans: Span[]): Gathered[] {
  const phrases: Gathered[] = [];
  let correctionEnd = -1;
  for (const span of spans) {
    if (span.kind === 'correction') correctionEnd = span.to;
    if (span.kind !== 'when' && span.kind !== 'repeat') continue;
    const phrase: Gathered =
      span.kind === 'when'
        ? { parts: span.parts, rank: span.rank, doubts: [], spans: [span] }
        : {
            parts: span.parts,
            repeat: span.repeat,
            rank: RANK.asked,
            doubts: span.doubt ? [span.doubt] : [],
            spans: [span],
          };
    const recent = correctionEnd < 0 ? [] : phrases.slice(-3);
    const old =
      recent.findLast((each) => clash(each, phrase)) ?? (span.from === correctionEnd ? recent.at(-1) : undefined);
    if (old) correct(old, phrase);
    else phrases.push(phrase);
    correctionEnd = -1;
  }
  return phrases;
}

/** Of "Monday or Tuesday", the first is the date, and both stay words. */
function withChoicesJoined(phrases: Gathered[], tokens: Token[]): Gathered[] {
  const joined: Gathered[] = [];
  let end = -Infinity;
  for (const phrase of phrases) {
    const before = joined.at(-1);
    const { day } = phrase.parts;
    const isDay = day && !phrase.repeat && phrase.rank > RANK.mention;
    const gap = phrase.spans[0]!.from - end;
    const areWeekdays = day?.weekday !== undefined && before?.parts.day?.weekday !== undefined;
    if (before && isDay && gap <= 1 && (areWeekdays || /^(?:and|or)$/.test(tokens[end]!.word))) {
      before.parts = { ...phrase.parts, ...before.parts };
      before.spans = [];
      before.doubts = ['rival'];
    } else joined.push(phrase);
    end = isDay && !phrase.parts.clock && phrase.rank > RANK.purpose ? phrase.spans.at(-1)!.to : -Infinity;
  }
  return joined;
}

/** A task cannot hold the end of its repeat, so "until Friday" and "for six weeks" stay words, and date nothing. */
function withoutEndOfRepeat(phrases: Gathered[]): Gathered[] {
  const repeating = phrases.find(({ repeat }) => repeat);
  const others = phrases.filter(({ parts }) => !parts.until && (parts.minutes ?? 0) <= MINUTES_PER_DAY);
  if (!repeating || others.length === phrases.length) return phrases;
  repeating.doubts.push('pattern');
  return others;
}

/** Joins the phrases of one record. Of rivals, the firmest wins, and then the later. */
export function gatherWhen(spans: Span[], tokens: Token[], useMentions: boolean): Gathered {
  const said = corrected(spans);
  const phrases = said.length > 1 ? withoutEndOfRepeat(withChoicesJoined(said, tokens)) : said;
  if (phrases.length === 1 && (useMentions || phrases[0]!.rank > RANK.mention)) return phrases[0]!;
  const result: Gathered = { parts: {}, spans: [], doubts: [], rank: RANK.mention };
  const firmestFirst = phrases
    .map((phrase, index) => ({ phrase, order: phrase.rank * spans.length + index }))
    .sort((one, other) => other.order - one.order);
  for (const { phrase } of firmestFirst) {
    if (phrase.rank === RANK.mention && !useMentions) continue;
    if (clash(result, phrase) && !restates(result, phrase)) {
      if (phrase.rank >= Math.min(result.rank, RANK.bare)) result.doubts.push('rival');
      continue;
    }
    result.parts = { ...phrase.parts, ...result.parts };
    result.repeat ??= phrase.repeat;
    result.rank = Math.max(result.rank, phrase.rank);
    result.doubts.push(...phrase.doubts);
    result.spans.push(...phrase.spans);
  }
  result.spans.sort((one, other) => one.from - other.from);
  return result;
}
