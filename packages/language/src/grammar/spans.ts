import type { Span, Speech, TokenRange } from './types';

export const covers = (ranges: TokenRange[], at: number): boolean =>
  ranges.some(({ from, to }) => from <= at && at < to);

/** The spans that start in `range` and outside `skip`. Bisecting keeps a long transcript's many segments linear. */
export function spansIn({ spans }: Speech, range: TokenRange, skip: TokenRange[] = []): Span[] {
  const firstFrom = (at: number): number => {
    let [low, high] = [0, spans.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((spans[middle]?.from ?? at) < at) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return spans.slice(firstFrom(range.from), firstFrom(range.to)).filter(({ from }) => !covers(skip, from));
}

export const wholeOf = ({ tokens }: Speech): TokenRange => ({ from: 0, to: tokens.length });
