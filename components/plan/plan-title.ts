import { daysBetween, type Day } from '@voice-planner/language';

import { formatCalendar } from '@/lib/common/format';

export function planTitle(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  if (ahead <= 1) return ahead === 1 ? 'Plan tomorrow' : 'Plan my day';
  return `Plan ${formatCalendar(day, ahead < 7 ? { weekday: 'long' } : { month: 'short', day: 'numeric' })}`;
}
