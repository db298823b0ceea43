import { casual } from 'chrono-node';

import { dayFrom, dayOf, partsOf, timeFrom, timeOf, type Day, type Time } from '../day';
import { readTypedAmount } from '../typed-amount';
import type { Highlight, Setting } from './types';

export function findWhen(
  text: string,
  { now }: Setting,
  future = true,
): (Highlight & { date: Day; time?: Time }) | undefined {
  const { year, month, date } = partsOf(dayOf(now));
  const instant = new Date(`${dayFrom(year, month, date)}T${timeOf(now)}:00Z`);
  const [found] = casual.parse(text, { instant, timezone: 0 }, { forwardDate: future });
  if (!found) return undefined;
  const part = (name: 'year' | 'month' | 'day' | 'hour' | 'minute'): number => found.start.get(name) ?? 0;
  const afternoon = !found.start.isCertain('meridiem') && part('hour') >= 1 && part('hour') <= 6;
  return {
    kind: 'when',
    start: found.index,
    end: found.index + found.text.length,
    date: dayFrom(part('year'), part('month'), part('day')),
    time: found.start.isCertain('hour') ? timeFrom(part('hour') + (afternoon ? 12 : 0), part('minute')) : undefined,
  };
}

export function findAmount(text: string, { currency }: Setting): (Highlight & { amountMinor: number }) | undefined {
  const found = /\p{Sc}?\d(?:[\d.,]{0,20}\d)?/u.exec(text);
  const amountMinor = found && readTypedAmount(found[0], currency).amountMinor;
  return amountMinor
    ? { kind: 'amount', start: found.index, end: found.index + found[0].length, amountMinor }
    : undefined;
}

/** The dates, amounts and known names in `text`, in order and never overlapping. */
export function findHighlights(text: string, setting: Setting): Highlight[] {
  const found = findWhen(text, setting) ?? findAmount(text, setting);
  return found ? [found] : [];
}
