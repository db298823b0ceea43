import { endOfMonth, startOfMonth, type Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { settingsAction } from '@/components/device-sync/settings-action';
import { WaitingNotice } from '@/components/device-sync/waiting-notice';
import { Button, IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { Banner, EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { showError } from '@/lib/common/errors';
import { formatDay } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useAgenda, type AgendaEvent } from '@/lib/device-sync/agenda';
import { useSyncStatus } from '@/lib/device-sync/status';
import { connectStore, syncDevice } from '@/lib/device-sync/sync';
import { useToday } from '@/lib/device/clock';
import { daysOf } from '@/lib/events/span';
import { showDay, useShownDay } from '@/lib/records/shown-day';

import { EventList } from './event-list';
import { MonthGrid } from './month-grid';

function DeviceCalendarNotice({ failed }: { failed: boolean }): ReactNode {
  const access = useSyncStatus((status) => status.event?.access);
  if (failed) {
    const retry = { label: 'Try again', onPress: syncDevice };
    return <Banner tone="warning" text="The device calendar could not be read." action={retry} />;
  }
  if (access === 'denied')
    return <Banner text="Calendar access is off, so the device’s events are not shown." action={settingsAction} />;
  const connect = { label: 'Connect', onPress: () => connectStore('event').catch(showError) };
  return access === 'unasked' && <Banner text="See the device calendar’s events here too." action={connect} />;
}

export function CalendarPage(): ReactNode {
  const today = useToday();
  const day = useShownDay('Calendar');
  const { events, deviceFailed, zone } = useAgenda(startOfMonth(day), endOfMonth(day));
  const placed = (events ?? []).map((event) => ({ event, days: daysOf(event, zone) }));
  const eventsOn = (one: Day): AgendaEvent[] =>
    placed.filter(({ days: [first, last] }) => first <= one && one <= last).map(({ event }) => event);
  const shown = eventsOn(day);
  return (
    <Page
      title="Calendar"
      actions={
        <>
          {day !== today && <Button look="plain" label="Go to today" onPress={() => showDay('Calendar', today)} />}
          <IconButton
            label="New event"
            icon="add"
            color="accentText"
            onPress={() => openScreen('EventEdit', { day })}
          />
        </>
      }
    >
      <WaitingNotice />
      <MonthGrid
        chosen={day}
        today={today}
        countOn={(one) => eventsOn(one).length}
        onChoose={(one) => showDay('Calendar', one)}
      />
      <Section title={formatDay(day, today)}>
        {shown.length > 0 ? (
          <EventList day={day} events={shown} zone={zone} />
        ) : (
          events && <EmptyState icon="event" title="No events" text="Tap + or say “dentist appointment Friday at 3”." />
        )}
      </Section>
      <DeviceCalendarNotice failed={deviceFailed} />
    </Page>
  );
}
