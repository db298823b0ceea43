import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SyncToggle } from '@/components/device-sync/sync-toggle';
import { ReminderField } from '@/components/fields/choice-fields';
import { TextField } from '@/components/fields/text-field';
import { DayField, TimeField } from '@/components/fields/when-fields';
import { EditorPage, WithRecord } from '@/components/records/editor-page';
import { useEditor, type Errors } from '@/components/records/use-editor';
import { NotificationsOffNotice } from '@/components/reminders/notifications-off-notice';
import { RowCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { fieldErrors } from '@/lib/common/errors';
import { formatTime } from '@/lib/common/format';
import { blankForm, formOf, withAllDay, withEndTime, withStart, type EventForm } from '@/lib/events/event-form';
import { createEvent, deleteEvent, findEvent, updateEvent } from '@/lib/events/events';
import { eventSchema } from '@/lib/events/span';
import { showDay } from '@/lib/records/shown-day';
import { DAY_ONLY_TIME } from '@/lib/reminders/implied';

type EdgeProps = { edge: 'Start' | 'End'; day: string; time?: string; error?: string; onDay: Change; onTime: Change };
type Change = (value: string) => void;

function EdgeFields({ edge, day, time, error, onDay, onTime }: EdgeProps): ReactNode {
  return (
    <Inline wrap style={styles.pair}>
      <View style={styles.half}>
        <DayField label={`${edge} day`} value={day} error={error} onChange={onDay} />
      </View>
      {time !== undefined && (
        <View style={styles.half}>
          <TimeField label={`${edge} time`} value={time} onChange={onTime} />
        </View>
      )}
    </Inline>
  );
}

function EventEditor({ id, initial }: { id?: string; initial: EventForm }): ReactNode {
  const validate = (fields: EventForm): Errors => fieldErrors(eventSchema, fields);
  const { form, change, errors, save, apply } = useEditor(initial, validate);
  // An end before the start is shown at once, and not only on saving.
  const endError = validate(form).endDate;
  async function onSave(): Promise<void> {
    const message = `Saved “${form.title.trim()}”`;
    const saved = await save((tx) => (id ? updateEvent(tx, id, form) : createEvent(tx, form)), message);
    if (saved && form.date !== initial.date) showDay('Calendar', form.date);
  }
  const onDelete = id ? () => apply((tx) => deleteEvent(tx, id), `Deleted “${initial.title}”`) : undefined;
  const hasReminder = form.reminderMinutesBefore !== undefined;
  return (
    <EditorPage noun="event" isNew={!id} onSave={onSave} onDelete={onDelete}>
      <TextField
        label="Title"
        wrap
        value={form.title}
        error={errors.title}
        autoFocus={!id}
        onChangeText={(title) => change({ title })}
      />
      <RowCard>
        <SwitchRow title="All day" value={form.allDay} onChange={(allDay) => change(withAllDay(form, allDay))} />
      </RowCard>
      <Column>
        <EdgeFields
          edge="Start"
          day={form.date}
          time={form.allDay ? undefined : form.time}
          onDay={(date) => change(withStart(form, date, form.time))}
          onTime={(time) => change(withStart(form, form.date, time))}
        />
        <EdgeFields
          edge="End"
          error={endError}
          day={form.endDate}
          time={form.allDay ? undefined : form.endTime}
          onDay={(endDate) => change({ endDate })}
          onTime={(endTime) => change(withEndTime(form, endTime))}
        />
      </Column>
      <ReminderField
        label="Reminder"
        hint={form.allDay && hasReminder ? `Counted from ${formatTime(DAY_ONLY_TIME)} on the first day.` : undefined}
        value={form.reminderMinutesBefore ?? null}
        onChange={(minutes) => change({ reminderMinutesBefore: minutes ?? undefined })}
      />
      {hasReminder && <NotificationsOffNotice />}
      <SyncToggle kind="event" value={form.syncToDevice} onChange={(syncToDevice) => change({ syncToDevice })} />
    </EditorPage>
  );
}

export const EventEditPage = ({ id, day }: { id?: string; day?: string }): ReactNode => (
  <WithRecord noun="event" id={id} find={findEvent}>
    {(event) => <EventEditor id={id} initial={event ? formOf(event) : blankForm(day)} />}
  </WithRecord>
);

const PICKER_WIDTH = 150;

const styles = StyleSheet.create((_, runtime) => ({
  pair: { alignItems: 'flex-start' },
  // iOS opens its picker in place, and that needs the full width.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: Platform.OS === 'ios' ? '100%' : PICKER_WIDTH * runtime.fontScale },
}));
