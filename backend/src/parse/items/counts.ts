import {
  findMinutes,
  MINUTES_PER_DAY,
  spansIn,
  type Span,
  type Speech,
  type TokenRange,
} from '@voice-planner/language';

const NO_UNIT = /^(?:an?|per|each|every|on|in|at|and|of|daily|no|actually|sorry|more|new|habits?)$/;
const MEASURE =
  /^(?:minutes?|mins?|hours?|glass(?:es)?|cups?|lit(?:re|er)s?|pages?|reps|steps|times|km|miles?|portions?|servings?)$/;

/** `from` and `to` hold the words that say nothing of what is counted, so that "three chess puzzles" keeps its puzzles. */
type Count = TokenRange & { value: number; unit?: string };

function countOf({ tokens }: Speech, span: Span, end: number): Count | undefined {
  const { from, to } = span;
  if (span.kind === 'repeat') {
    return span.times && span.repeat.every === 'day' ? { from, to, value: span.times, unit: 'times' } : undefined;
  }
  if (span.kind === 'when') {
    const { minutes = 0 } = span.parts;
    if (minutes > 0 && /^sec/.test(tokens[to - 1]!.word))
      return { from, to, value: Math.round(minutes * 60), unit: 'seconds' };
    return minutes > 0 && minutes < MINUTES_PER_DAY ? { from, to, value: minutes, unit: 'minutes' } : undefined;
  }
  if (span.kind !== 'number' || span.value < 1 || span.value > 1e6 || !Number.isInteger(span.value)) return undefined;
  const nouns = tokens.slice(to, Math.min(to + 3, end));
  const stop = nouns.findIndex(({ kind, word }) => kind !== 'word' || NO_UNIT.test(word));
  const words = nouns.slice(0, stop < 0 ? undefined : stop).map(({ word }) => word);
  const [first = ''] = words;
  // "One new habit" and "run 5k" count nothing.
  if (/^(?:new|habits?)$/.test(tokens[to]?.word ?? '') || (tokens[to - 1]!.word === 'k' && first !== 'steps'))
    return undefined;
  const unit = MEASURE.test(first) ? first : (words.find((word) => /[^s]s$/.test(word)) ?? words.at(-1));
  if (unit === 'ups') return { from, to, value: span.value, unit: 'reps' };
  // "Three things I'm grateful for" needs its things.
  const skipped = unit !== first || first === 'things' ? 0 : tokens[to + 1]?.word === 'of' ? 2 : 1;
  return { from, to: to + skipped, value: span.value, unit };
}

/** What is counted. A number after "no, make it" replaces the first, and its words join those that are skipped. */
export function countIn(speech: Speech, range: TokenRange): (Count & { skip: TokenRange[] }) | undefined {
  let count: (Count & { skip: TokenRange[] }) | undefined;
  let correction: Span | undefined;
  for (const span of spansIn(speech, range)) {
    if (span.kind === 'correction') correction = span;
    const next = countOf(speech, span, range.to);
    if (next && !count) count = { ...next, skip: [next] };
    else if (next && count && correction) {
      count.value = next.value;
      count.skip.push({ from: correction.from, to: next.to });
    }
  }
  const time = count ? undefined : findMinutes(speech, range);
  return time ? { ...time, value: time.minutes, unit: 'minutes', skip: [time] } : count;
}
