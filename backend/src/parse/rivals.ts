import { spansIn, type Span, type Speech } from '@voice-planner/language';

import { indexAt, rangeBetween } from './clause';
import { startOfSecondChange } from './items/change-cues';
import type { Run } from './model/chain';
import { isPast } from './model/word-classes';
import type { Word } from './model/words';

const FAINT = 0.02;
/** Enough where the speaker also paused or said "and". */
const FAINTEST = 0.0005;

/** What `span` gives that a record has only one of. */
function soleFieldsOf(span: Span, { tokens }: Speech): string[] {
  if (span.kind === 'amount' || span.kind === 'list') return [span.kind];
  if (span.kind === 'number') return /^(?:on|for)$/.test(tokens[span.to]?.word ?? '') ? ['amount'] : [];
  if (span.kind !== 'when' || !span.rank) return [];
  return [...(span.parts.day ? ['day'] : []), ...(span.parts.clock ? ['clock'] : [])];
}

/** What was paid was not paid tomorrow. */
const isToCome = (span: Span, { setting }: Speech): boolean =>
  span.kind === 'when' && span.rank > 1 && (span.parts.day?.past ?? '') > setting.now;

/** In "210 on the cab 150 on lunch", each price opens its record. */
const isPriceOfNext = ({ start }: Word, span: Span, { tokens }: Speech): boolean =>
  start === span.start && span.kind !== 'when' && tokens[span.to]?.word === 'on';

/** Between two days, times, prices or lists, a faint chance of a cut is enough to make one. Two changes need none. */
export function withRivalsParted(speech: Speech, words: Word[], run: Run, cuts: number[]): Run[] {
  const second = startOfSecondChange(words.slice(run.from, run.to));
  if (second) {
    const rest = withRivalsParted(speech, words, { from: run.from + second, to: run.to }, cuts);
    return [{ from: run.from, to: run.from + second }, ...rest];
  }
  const starts = [run.from];
  const earlier = new Map<string, Span>();
  for (const span of spansIn(speech, rangeBetween(speech, words[run.from]!.start, words[run.to - 1]!.end))) {
    if (span.kind === 'correction') earlier.clear();
    const fields = soleFieldsOf(span, speech);
    const price = earlier.get('amount');
    const isPaid =
      price && isToCome(span, speech) && words.slice(starts.at(-1), indexAt(words, price.start)).some(isPast);
    const rival = isPaid ? price : fields.map((field) => earlier.get(field)).find(Boolean);
    let best: number | undefined;
    for (let i = rival ? indexAt(words, rival.end) : run.to; i < run.to && words[i]!.start <= span.start; i++) {
      const isEnough =
        cuts[i]! >= (/,|and|then/.test(words[i]!.gap) || isPriceOfNext(words[i]!, span, speech) ? FAINTEST : FAINT);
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
