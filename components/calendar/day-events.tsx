import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { Section } from '@/components/ui/card';
import type { AgendaEvent } from '@/lib/device-sync/agenda';
import { useClock } from '@/lib/device/clock';

import { EventList } from './event-list';

export function DayEvents({ day, events }: { day: Day; events: AgendaEvent[] | undefined }): ReactNode {
  const zone = useClock((clock) => clock.zone);
  if (!events?.length) return null;
  return (
    <Section title="Events">
      <EventList day={day} events={events} zone={zone} />
    </Section>
  );
}
