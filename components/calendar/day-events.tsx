import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { Section } from '@/components/ui/card';
import { useAgenda } from '@/lib/device-sync/agenda';
import { touches } from '@/lib/events/span';

import { EventList } from './event-list';

export function DayEvents({ day }: { day: Day }): ReactNode {
  const { events = [], zone } = useAgenda(day, day);
  const shown = events.filter((event) => touches(event, day, day, zone));
  if (!shown.length) return null;
  return (
    <Section title="Events">
      <EventList day={day} events={shown} zone={zone} />
    </Section>
  );
}
