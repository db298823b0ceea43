import type { ItemType, Time } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { ReminderField, WeekdaysField } from '@/components/fields/choice-fields';
import { DayChips } from '@/components/fields/day-chips';
import { DayField, TimeField } from '@/components/fields/when-fields';
import { NotificationsOffNotice } from '@/components/reminders/notifications-off-notice';
import { RepeatField } from '@/components/tasks/repeat-field';
import { ChoiceChips } from '@/components/ui/chip';
import { laterBy, reminderOf } from '@/lib/capture/items';
import { EVERY_DAY } from '@/lib/capture/retype';
import { formatDay, formatReminder, formatTime } from '@/lib/common/format';
import { describeRepeat } from '@/lib/tasks/repeat';

import type { EditorProps, FieldSpec } from './spec';

const LAST_DAYS = [0, -1, -2, -3];

/** The days offered in one tap, where they are not the coming week's. */
const NEAR_DAYS: Partial<Record<ItemType, number[]>> = { transaction: LAST_DAYS, habit_log: LAST_DAYS, goal: [] };
const NEEDS_A_DAY: ItemType[] = ['event', 'transaction', 'habit_log'];

function daySpec(name: 'date' | 'endDate' | 'deadline' | 'plannedFor', label: string, prefix = ''): FieldSpec {
  function Editor({ item: { type, fields }, field, change, choose }: EditorProps): ReactNode {
    const required = name === 'date' && NEEDS_A_DAY.includes(type);
    return (
      <>
        <DayChips
          offsets={name === 'date' || name === 'plannedFor' ? NEAR_DAYS[type] : []}
          none={required ? undefined : `No ${label.toLowerCase()}`}
          value={fields[name] ?? null}
          onChange={(day) => choose({ [name]: day ?? undefined })}
        />
        <DayField {...field} label="Day" value={fields[name]} onChange={(day) => change({ [name]: day })} />
      </>
    );
  }
  return {
    label,
    icon: 'event',
    Editor,
    text: ({ fields: { [name]: day }, today }) => day && prefix + formatDay(day, today),
  };
}

/** Every hour from 7:00 to 21:00. */
const WAKING_HOURS = Array.from({ length: 15 }, (_, index) => `${String(7 + index).padStart(2, '0')}:00`);
const USUAL_LENGTHS = [30, 60, 90, 120, 180];

/** "9 AM" on a twelve-hour clock, so that a day's hours fit in three rows. */
const shortTime = (time: Time): string => formatTime(time).replace(/:00(?=\s?[ap])/i, '');

function timeEditor(name: 'time' | 'endTime'): FieldSpec['Editor'] {
  return function TimeEditor({ item: { type, fields, today }, field, change, choose }) {
    const day = type === 'task' && !fields.date && { date: today };
    const isEnd = name === 'endTime';
    const start = isEnd && fields.time;
    const times = start ? USUAL_LENGTHS.map((minutes) => laterBy(start, minutes)) : WAKING_HOURS;
    const none = type === 'event' && !isEnd ? 'All day' : `No ${field.label.toLowerCase()}`;
    return (
      <>
        <ChoiceChips
          label="Common times"
          options={[...times.map((time) => ({ value: time, label: shortTime(time) })), { value: '', label: none }]}
          value={fields[name] ?? ''}
          onChange={(time) => choose(time ? { [name]: time, ...day } : { [name]: undefined })}
        />
        <TimeField
          {...field}
          label={isEnd ? 'Until' : 'At'}
          value={fields[name]}
          onChange={(time) => change({ [name]: time, ...day })}
        />
      </>
    );
  };
}

export const WHEN_FIELDS = {
  date: daySpec('date', 'Date'),
  endDate: daySpec('endDate', 'End date', 'Ends '),
  deadline: daySpec('deadline', 'Deadline', 'By '),
  plannedFor: { ...daySpec('plannedFor', 'Planned day', 'Planned: '), icon: 'wb-sunny' },
  time: {
    label: 'Time',
    icon: 'schedule',
    Editor: timeEditor('time'),
    text: ({ type, fields: { time } }) => (time ? formatTime(time) : type === 'event' ? 'All day' : undefined),
  },
  endTime: {
    label: 'End time',
    Editor: timeEditor('endTime'),
    text: ({ fields: { endTime } }) => endTime && `Until ${formatTime(endTime)}`,
  },
  reminderMinutesBefore: {
    label: 'Reminder',
    icon: 'notifications-none',
    Editor: ({ item, field, choose }) => (
      <>
        <ReminderField
          {...field}
          value={reminderOf(item)}
          onChange={(reminderMinutesBefore) => choose({ reminderMinutesBefore })}
        />
        {reminderOf(item) !== null && <NotificationsOffNotice />}
      </>
    ),
    text(item) {
      const minutes = reminderOf(item);
      if (minutes !== null) return formatReminder(minutes);
      return item.fields.reminderMinutesBefore === null ? 'No reminder' : undefined;
    },
  },
  repeat: {
    label: 'Repeat',
    icon: 'repeat',
    Editor: ({ item, change }) => (
      <RepeatField value={item.fields.repeat} onChange={(repeat) => change({ repeat: repeat ?? undefined })} />
    ),
    text: ({ fields: { repeat } }) => repeat && describeRepeat(repeat),
  },
  weekdays: {
    label: 'Days',
    icon: 'repeat',
    Editor: ({ item, field, change }) => (
      <WeekdaysField {...field} value={item.fields.weekdays ?? []} onChange={(weekdays) => change({ weekdays })} />
    ),
    text({ fields: { weekdays = [] } }) {
      if (!weekdays.length) return undefined;
      return describeRepeat({ every: weekdays.length < EVERY_DAY.length ? 'week' : 'day', interval: 1, weekdays });
    },
  },
} satisfies Record<string, FieldSpec>;
