import {
  addDays,
  addMonths,
  daysBetween,
  partsOf,
  startOfWeek,
  weekdayOf,
  type Day,
  type Repeat,
} from '@voice-planner/language';

import { formatWeekday } from '@/lib/common/format';

export const LAST_DAY = -1;
const SHORTEST_MONTH = 28;

const fromMonday = (weekday: number): number => (weekday + 6) % 7;
const inWeekOrder = (weekdays: number[]): number[] => [...weekdays].sort((a, b) => fromMonday(a) - fromMonday(b));

function monthsBetween(from: Day, to: Day): number {
  const [start, end] = [partsOf(from), partsOf(to)];
  return (end.year - start.year) * 12 + end.month - start.month;
}

/** The first day after `after` that the rule gives, counting its intervals from `start`. */
export function occurrenceAfter({ every, interval, weekdays, monthDay }: Repeat, start: Day, after: Day): Day {
  const whole = (elapsed: number, step: number): number => Math.max(0, Math.floor(elapsed / step)) * step;
  if (every === 'day') return addDays(start, (Math.floor(daysBetween(start, after) / interval) + 1) * interval);
  if (every === 'week') {
    const first = startOfWeek(start);
    const offsets = inWeekOrder(weekdays ?? [weekdayOf(start)]).map(fromMonday);
    for (let days = whole(daysBetween(first, after), 7 * interval); ; days += 7 * interval) {
      const found = offsets.map((offset) => addDays(first, days + offset)).find((day) => day > after);
      if (found) return found;
    }
  }
  const step = every === 'year' ? 12 * interval : interval;
  const date = monthDay === LAST_DAY ? 31 : monthDay || partsOf(start).date;
  for (let months = whole(monthsBetween(start, after), step); ; months += step) {
    const day = addMonths(start, months, date);
    if (day > after) return day;
  }
}

/** Where a rule starts when its task has no day: today, or the first day after it that fits. */
export const firstOccurrence = (repeat: Repeat, today: Day): Day =>
  occurrenceAfter({ ...repeat, interval: 1 }, today, addDays(today, -1));

/** Notes a date that short months lack in the rule, so that the 31st comes back after February. */
export function keepingDate(repeat: Repeat, day: Day): Repeat {
  const { date } = partsOf(day);
  const byDate = repeat.every === 'month' || repeat.every === 'year';
  return byDate && !repeat.monthDay && date > SHORTEST_MONTH ? { ...repeat, monthDay: date } : repeat;
}

/** A yearly rule shows no date of its own, so it must follow a task that is given another. */
export const followingDate = (repeat: Repeat, from: Day, to: Day): Repeat =>
  repeat.every === 'year' && from !== to ? { every: 'year', interval: repeat.interval } : repeat;

export function describeMonthDay(monthDay: number): string {
  if (monthDay === LAST_DAY) return 'the last day';
  const suffix = monthDay >= 11 && monthDay <= 13 ? undefined : ['th', 'st', 'nd', 'rd'][monthDay % 10];
  return `the ${monthDay}${suffix ?? 'th'}`;
}

/** "Every day", "Every 2 weeks on Mon, Thu", "Every month on the last day". */
export function describeRepeat({ every, interval, weekdays, monthDay }: Repeat): string {
  const often = interval === 1 ? `Every ${every}` : `Every ${interval} ${every}s`;
  if (every === 'month' && monthDay) return `${often} on ${describeMonthDay(monthDay)}`;
  if (every !== 'week' || !weekdays) return often;
  const days = inWeekOrder(weekdays);
  if (interval === 1 && days.join('') === '12345') return 'Every weekday';
  return `${often} on ${days.map((day) => formatWeekday(day)).join(', ')}`;
}
