import { addDays, type ItemType } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { ReminderField, WeekdaysField } from '@/components/fields/choice-fields';
import { DayField, TimeField } from '@/components/fields/when-fields';
import { NotificationsOffNotice } from '@/components/reminders/notifications-off-notice';
import { RepeatField } from '@/components/tasks/repeat-field';
import { ChoiceChips } from '@/components/ui/chip';
import { reminderOf } from '@/lib/capture/items';
import { EVERY_DAY } from '@/lib/capture/retype';
import { formatDay, formatReminder, formatTime } from '@/lib/common/format';
import { describeRepeat } from '@/lib/tasks/repeat';

import type { EditorProps, FieldSpec } from './spec';

/** The days offered in one tap, counted from today. These types cannot do without a day. */
const NEAR_DAYS: Partial<Record<ItemType, number[]>> = {
  event: [0, 1, 2],
  transaction: [0, -1, -2],
  habit_log: [0, -1, -2],
};

function daySpec(name: 'date' | 'endDate' | 'deadline', label: string, prefix = ''): FieldSpec {
  function Editor({ item: { type, fields, today }, field, change, choose }: EditorProps): ReactNode {
    const near = name === 'date' ? NEAR_DAYS[type] : undefined;
    const days = (near ?? (type === 'task' || type === 'task_change' ? [0, 1] : [])).map((count) =>
      addDays(today, count),
    );
    const options = [
      ...days.map((day) => ({ value: day, label: formatDay(day, today) })),
      ...(near ? [] : [{ value: '', label: `No ${label.toLowerCase()}` }]),
    ];
    return (
      <>
        <ChoiceChips
          label="Common days"
          options={options}
          value={fields[name] ?? ''}
          onChange={(day) => choose({ [name]: day || undefined })}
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

function timeEditor(name: 'time' | 'endTime'): FieldSpec['Editor'] {
  return function TimeEditor({ item: { type, fields, today }, field, change, choose }) {
    const day = type === 'task' && !fields.date && { date: today };
    return (
      <TimeField
        {...field}
        label={name === 'time' ? 'At' : 'Until'}
        value={fields[name]}
        onChange={(time) => change({ [name]: time, ...day })}
        onClear={() => choose({ [name]: undefined })}
      />
    );
  };
}

export const WHEN_FIELDS = {
  date: daySpec('date', 'Date'),
  endDate: daySpec('endDate', 'End date', 'Ends '),
  deadline: daySpec('deadline', 'Deadline', 'By '),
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
