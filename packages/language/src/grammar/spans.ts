import type { Span, Speech, TokenRange } from './types';

export const covers = (ranges: TokenRange[], at: number): boolean =>
  ranges.some(({ from, to }) => from <= at && at < to);

function firstFrom(spans: Span[], at: number): number {
  let low = 0;
  for (let high = spans.length; low < high;) {
    const middle = (low + high) >> 1;
    if (spans[middle]!.from < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The spans that start in `range` and outside `skip`. Bisecting keeps a long transcript's many segments linear. */
export function spansIn({ spans }: Speech, range: TokenRange, skip?: TokenRange[]): Span[] {
  const within = spans.slice(firstFrom(spans, range.from), firstFrom(spans, range.to));
  return skip?.length ? within.filter(({ from }) => !covers(skip, from)) : within;
}

export const wholeOf = ({ tokens }: Speech): TokenRange => ({ from: 0, to: tokens.length });
