import { formatWeekday } from '@/lib/common/format';

import type { Habit } from './habits';

const USUAL_SCHEDULES: Record<string, string> = { '1234560': 'Every day', '12345': 'Weekdays', '60': 'Weekends' };

export function describeSchedule({ weekdays }: Habit): string {
  const mondayFirst = [...weekdays].sort((a, b) => (a || 7) - (b || 7));
  return USUAL_SCHEDULES[mondayFirst.join('')] ?? mondayFirst.map((weekday) => formatWeekday(weekday)).join(', ');
}

/** "3 of 8 glasses". */
export const describeCount = ({ target, unit }: Habit, value: number): string =>
  `${value} of ${target} ${unit ?? ''}`.trim();

export const describePercent = (percent: number | null): string => (percent === null ? '–' : `${percent}%`);
