import { addMonths, dayOf, daysBetween, type Day } from '@voice-planner/language';

import { countOf } from '@/lib/common/format';
import { toWallTime } from '@/lib/device/clock';

import type { GoalProgress } from './progress';

const STALLED_AFTER_DAYS = 14;

/** Rounded down, in the largest unit of which there are at least two. */
function spanBetween(from: Day, to: Day): string {
  const days = daysBetween(from, to);
  let months = Math.floor(days / 31);
  while (addMonths(from, months + 1) <= to) months++;
  if (months >= 24) return countOf(Math.floor(months / 12), 'year');
  if (months >= 2) return countOf(months, 'month');
  return days >= 14 ? countOf(Math.floor(days / 7), 'week') : countOf(days, 'day');
}

export function describeTimeLeft(targetDay: Day, today: Day): string {
  if (targetDay === today) return 'Target is today';
  return targetDay > today ? `${spanBetween(today, targetDay)} left` : `${spanBetween(targetDay, today)} past target`;
}

export const describeSteps = ({ steps, stepsDone }: GoalProgress): string =>
  steps ? `${stepsDone} of ${countOf(steps, 'step')}` : 'No steps yet';

/** Says so if an open goal has gone two weeks without a step done. A new goal gets its two weeks too. */
export function describeStall({ achievedAt, createdAt, lastDoneAt }: GoalProgress, today: Day): string | null {
  const since = dayOf(toWallTime(lastDoneAt && lastDoneAt > createdAt ? lastDoneAt : createdAt));
  const stalled = !achievedAt && daysBetween(since, today) >= STALLED_AFTER_DAYS;
  return stalled ? `No progress for ${spanBetween(since, today)}` : null;
}
