import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { eventsFrom } from '@/lib/events/events';

export function CalendarPage(): ReactNode {
  const events = useQuery(eventsFrom, useToday());
  return (
    <Page title="Calendar">
      {events?.length ? (
        events.map(({ id, title }) => <Row key={id} title={title} />)
      ) : (
        <EmptyState icon="event" title="Nothing coming up" />
      )}
    </Page>
  );
}
