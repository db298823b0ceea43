import { wallTimeIn, type Instant } from '@voice-planner/language';

import { formatWhen } from '@/lib/common/format';
import { useClock } from '@/lib/device/clock';

/** Writes an instant as "Today, 10:00 AM", and follows the day and the zone. */
export function useMomentFormat(): (instant: Instant) => string {
  const { today, zone } = useClock();
  return (instant) => formatWhen(wallTimeIn(instant, zone), today);
}
