import { daysBetween, type Day } from '@voice-planner/language';

import { formatCalendar, formatDay } from '@/lib/common/format';

/** A day as it reads after "for" or "to". */
export function dayInSentence(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  if (Math.abs(ahead) <= 1) return formatDay(day, today).toLowerCase();
  return ahead > 0 && ahead < 7 ? formatCalendar(day, { weekday: 'long' }) : formatDay(day, today);
}

export const planTitle = (day: Day, today: Day): string => `Plan ${day > today ? dayInSentence(day, today) : 'my day'}`;
