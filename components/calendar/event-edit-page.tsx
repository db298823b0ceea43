import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { SyncToggle } from '@/components/device-sync/sync-toggle';
import { ReminderField } from '@/components/fields/choice-fields';
import { TextField } from '@/components/fields/text-field';
import { DayField, TimeField } from '@/components/fields/when-fields';
import { NotificationsOffNotice } from '@/components/reminders/notifications-off-notice';
import { Button, IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { SwitchRow } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { commit } from '@/lib/common/commit';
import { fieldErrors } from '@/lib/common/errors';
import { formatTime } from '@/lib/common/format';
import { useQuery, type Tx } from '@/lib/db';
import { feel } from '@/lib/device/haptics';
import { blankForm, formOf, withStart, type EventForm } from '@/lib/events/event-form';
import { createEvent, deleteEvent, findEvent, updateEvent } from '@/lib/events/events';
import { eventSchema } from '@/lib/events/span';
import { DAY_ONLY_TIME } from '@/lib/reminders/implied';

type EdgeProps = { edge: 'Start' | 'End'; day: string; time?: string; onDay: Change; onTime: Change };
type Change = (value: string) => void;

/** iOS opens its picker in place, and that needs the full width. */
const SIDE_BY_SIDE = Platform.OS !== 'ios';
const Pair = SIDE_BY_SIDE ? Inline : Column;

function EdgeFields({ edge, day, time, onDay, onTime }: EdgeProps): ReactNode {
  return (
    <Pair>
      <Column grow={SIDE_BY_SIDE}>
        <DayField label={`${edge} day`} value={day} onChange={onDay} />
      </Column>
      {time !== undefined && (
        <Column grow={SIDE_BY_SIDE}>
          <TimeField label={`${edge} time`} value={time} onChange={onTime} />
        </Column>
      )}
    </Pair>
  );
}

function EventEditor({ id, initial }: { id?: string; initial: EventForm }): ReactNode {
  const [opened] = useState(initial);
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const close = useLeaveGuard(JSON.stringify(form) !== JSON.stringify(opened));
  const errors = fieldErrors(eventSchema, form);
  const change = (fields: Partial<EventForm>): void => setForm((last) => ({ ...last, ...fields }));

  async function finish(work: (tx: Tx) => Promise<unknown>, message: string): Promise<void> {
    setBusy(true);
    if (!(await commit(work, message))) return setBusy(false);
    feel('saved');
    close();
  }
  function save(): void {
    setTried(true);
    if (busy || Object.keys(errors).length) return;
    void finish((tx) => (id ? updateEvent(tx, id, form) : createEvent(tx, form)), `Saved “${form.title.trim()}”`);
  }

  const remove = id && (() => finish((tx) => deleteEvent(tx, id), `Deleted “${opened.title}”`));
  const hasReminder = form.reminderMinutesBefore !== undefined;
  return (
    <Page
      title={id ? 'Event' : 'New event'}
      actions={remove && <IconButton label="Delete event" icon="delete-outline" disabled={busy} onPress={remove} />}
      footer={<Button label="Save" disabled={busy} onPress={save} />}
    >
      <TextField
        label="Title"
        value={form.title}
        error={tried ? errors.title : undefined}
        autoFocus={!id}
        onChangeText={(title) => change({ title })}
      />
      <RowCard>
        <SwitchRow title="All day" value={form.allDay} onChange={(allDay) => change({ allDay })} />
      </RowCard>
      <Column>
        <EdgeFields
          edge="Start"
          day={form.date}
          time={form.allDay ? undefined : form.time}
          onDay={(date) => setForm((last) => withStart(last, date, last.time))}
          onTime={(time) => setForm((last) => withStart(last, last.date, time))}
        />
        <EdgeFields
          edge="End"
          day={form.endDate}
          time={form.allDay ? undefined : form.endTime}
          onDay={(endDate) => change({ endDate })}
          onTime={(endTime) => change({ endTime })}
        />
        {!!errors.endDate && (
          <Txt kind="detail" color="danger" role="alert">
            {errors.endDate}
          </Txt>
        )}
      </Column>
      <ReminderField
        label="Reminder"
        hint={form.allDay && hasReminder ? `Counted from ${formatTime(DAY_ONLY_TIME)} on the first day.` : undefined}
        value={form.reminderMinutesBefore ?? null}
        onChange={(minutes) => change({ reminderMinutesBefore: minutes ?? undefined })}
      />
      {hasReminder && <NotificationsOffNotice />}
      <SyncToggle kind="event" value={form.syncToDevice} onChange={(syncToDevice) => change({ syncToDevice })} />
    </Page>
  );
}

export function EventEditPage({ id, day }: { id?: string; day?: string }): ReactNode {
  const stored = useQuery(findEvent, id ?? '');
  // The editor stays once it has opened, so that deleting the event can still close it.
  const [found, setFound] = useState(stored);
  if (stored && !found) setFound(stored);
  if (!id) return <EventEditor initial={blankForm(day)} />;
  if (found) return <EventEditor id={id} initial={formOf(found)} />;
  return (
    <Page title="Event">
      {stored === null && <EmptyState icon="event-busy" title="This event is gone" text="It may have been deleted." />}
    </Page>
  );
}
