import { spansIn, type Span, type Speech } from '@voice-planner/language';

import { indexAt, rangeBetween } from './clause';
import { startOfSecondChange } from './items/change-cues';
import { MOST_LIST_WORDS, opensWithVerb } from './items/cuts';
import { opensDoing } from './items/doings';
import type { Run } from './model/chain';
import { isContent, isPast } from './model/word-classes';
import type { Word } from './model/words';

const ADDING = /^(?:add|put)$/;
const FILING = /^(?:add|put|make|set|let)$/;
const COSTING = /^(?:was|were|cost)$/;
/** "Was 12" is a price, but not in "was 5 stars" or "was 12, er, 13". */
const NO_END_OF_PRICE = /s$|^(?:,|er|um|uh|or)$/;
const FAINT = 0.02;
/** Enough where the speaker also paused or said "and". */
const FAINTEST = 0.0005;

/** What `span` gives that a record has only one of. */
function soleFieldsOf(span: Span, { tokens }: Speech, isPriceList: boolean): string[] {
  if (span.kind === 'amount' || span.kind === 'list') return [span.kind];
  if (span.kind === 'number') {
    const [before = '', after = ''] = [tokens[span.from - 1]?.word, tokens[span.to]?.word];
    const isPrice = /^(?:on|for)$/.test(after) || (COSTING.test(before) && !NO_END_OF_PRICE.test(after));
    return isPriceList || isPrice ? ['amount'] : [];
  }
  if (span.kind !== 'when' || !span.rank) return [];
  return [...(span.parts.day ? ['day'] : []), ...(span.parts.clock ? ['clock'] : [])];
}

/** What was paid was not paid tomorrow. */
const isToCome = (span: Span, { setting }: Speech): boolean =>
  span.kind === 'when' && span.rank > 1 && (span.parts.day?.past ?? '') > setting.now;

/** In "210 on the cab 150 on lunch", each price opens its record. */
const isPriceOfNext = ({ start }: Word, span: Span, { tokens }: Speech): boolean =>
  start === span.start && span.kind !== 'when' && tokens[span.to]?.word === 'on';

/** "On Monday call the school on Tuesday pay the bill" puts each day before its verb. */
function startOfSecondDay(words: Word[], spans: Span[]): number | undefined {
  const [first, second] = spans.filter((span) => span.kind === 'when' && span.parts.day && span.rank > 1);
  if (
    words.length > MOST_LIST_WORDS ||
    !first ||
    !second ||
    first.start !== words[0]!.start ||
    spans.some(({ kind }) => kind === 'correction')
  )
    return undefined;
  const [verb, next] = [indexAt(words, first.end), indexAt(words, second.end)];
  const at = indexAt(words, second.start);
  const isDoing = (i: number): boolean =>
    i < words.length - 1 && opensDoing(words[i]!) && !/and|then|\./.test(words[i]!.gap);
  return at > verb + 1 && words[at - 1]!.wordClass !== 'link' && isDoing(verb) && isDoing(next) ? at : undefined;
}

/** "Add milk to groceries and call the bank" has finished with the list. */
function startAfterListing(words: Word[], spans: Span[]): number | undefined {
  const list = spans.find(({ kind }) => kind === 'list');
  if (!list || !ADDING.test(words[0]!.text) || indexAt(words, list.start) < 2) return undefined;
  const at = indexAt(words, list.end);
  const [verb, object] = [words[at], words[at + 1]];
  const isErrand = verb?.gap.includes('and') && opensWithVerb(verb) && !FILING.test(verb.text);
  return isErrand && object && object.wordClass !== 'pronoun' ? at : undefined;
}

/** "Lunch 14 coffee 5 parking 8" is nothing but things, each with its price. */
const listsPrices = (words: Word[], spans: Span[]): boolean =>
  spans.length * 2 === words.length &&
  spans.every(
    ({ kind, start }, i) =>
      (kind === 'number' || kind === 'amount') &&
      start === words[i * 2 + 1]!.start &&
      isContent(words[i * 2]!.wordClass),
  );

/** Between two days, times, prices or lists, a faint chance of a cut is enough to make one. A plain pattern needs none. */
export function withRivalsParted(speech: Speech, words: Word[], run: Run, cuts: number[]): Run[] {
  const own = words.slice(run.from, run.to);
  const spans = spansIn(speech, rangeBetween(speech, own[0]!.start, own.at(-1)!.end));
  const second = startOfSecondChange(own) ?? startOfSecondDay(own, spans) ?? startAfterListing(own, spans);
  if (second) {
    const rest = withRivalsParted(speech, words, { from: run.from + second, to: run.to }, cuts);
    return [{ from: run.from, to: run.from + second }, ...rest];
  }
  const isPriceList = listsPrices(own, spans);
  const starts = [run.from];
  const earlier = new Map<string, Span>();
  for (const span of spans) {
    if (span.kind === 'correction') earlier.clear();
    const fields = soleFieldsOf(span, speech, isPriceList);
    const price = earlier.get('amount');
    const isPaid =
      price && isToCome(span, speech) && words.slice(starts.at(-1), indexAt(words, price.start)).some(isPast);
    const rival = isPaid ? price : fields.map((field) => earlier.get(field)).find(Boolean);
    let best: number | undefined;
    for (let i = rival ? indexAt(words, rival.end) : run.to; i < run.to && words[i]!.start <= span.start; i++) {
      const isEnough =
        cuts[i]! >=
        (isPriceList || /,|and|then/.test(words[i]!.gap) || isPriceOfNext(words[i]!, span, speech) ? FAINTEST : FAINT);
      if (isEnough && i > starts.at(-1)! && cuts[i]! > (best ? cuts[best]! : 0)) best = i;
    }
    if (best) {
      starts.push(best);
      earlier.clear();
    }
    for (const field of fields) earlier.set(field, span);
  }
  return starts.map((from, i) => ({ from, to: starts[i + 1] ?? run.to }));
}
