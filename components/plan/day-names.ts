import { daysBetween, type Day } from '@voice-planner/language';

import { formatCalendar } from '@/lib/common/format';

/** Today or a coming day, as it reads after "for". */
export function dayInSentence(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  if (ahead <= 1) return ahead === 1 ? 'tomorrow' : 'today';
  return formatCalendar(day, ahead < 7 ? { weekday: 'long' } : { month: 'short', day: 'numeric' });
}

export const planTitle = (day: Day, today: Day): string => `Plan ${day > today ? dayInSentence(day, today) : 'my day'}`;
