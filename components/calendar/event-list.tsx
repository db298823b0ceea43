import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { openScreen } from '@/lib/common/navigation';
import type { AgendaEvent } from '@/lib/device-sync/agenda';
import { describeOn } from '@/lib/events/span';

/** One day's events. Ours open their editor; the phone's own are marked and read-only. */
export function EventList({ day, events, zone }: { day: Day; events: AgendaEvent[]; zone: string }): ReactNode {
  return (
    <RowCard>
      {events.map((event) =>
        'deviceId' in event ? (
          <Row
            key={`${event.deviceId} ${event.startAt}`}
            icon="smartphone"
            title={event.title}
            lines={2}
            detail={`${describeOn(day, event, zone)}\n${['Device calendar', event.calendarName].filter(Boolean).join(' · ')}`}
          />
        ) : (
          <Row
            key={event.id}
            icon="event"
            title={event.title}
            lines={2}
            detail={describeOn(day, event, zone)}
            onPress={() => openScreen('EventEdit', { id: event.id })}
          />
        ),
      )}
    </RowCard>
  );
}
