import { timeOf } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SyncToggle } from '@/components/device-sync/sync-toggle';
import { ReminderField } from '@/components/fields/choice-fields';
import { NotificationsOffNotice } from '@/components/reminders/notifications-off-notice';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { formatDay, formatReminder, formatTime, formatWhen } from '@/lib/common/format';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { DAY_ONLY_TIME } from '@/lib/reminders/implied';
import { goalChoices, withDue, withRepeat, type TaskForm } from '@/lib/tasks/form';
import { allLists } from '@/lib/tasks/lists';
import { nameIn } from '@/lib/tasks/names';
import { describeRepeat } from '@/lib/tasks/repeat';

import { DaySheet, OptionSheet } from './choice-sheets';
import { DueFields } from './due-fields';
import { ListChoiceSheet } from './list-choice-sheet';
import { ParentSheet } from './parent-sheet';
import { isWholeRepeat, RepeatField } from './repeat-field';

const SETTINGS = {
  due: { title: 'Due', icon: 'event' },
  reminder: { title: 'Reminder', icon: 'notifications-none' },
  repeat: { title: 'Repeat', icon: 'repeat' },
  plan: { title: 'Planned day', icon: 'wb-sunny' },
  list: { title: 'List', icon: 'list' },
  goal: { title: 'Goal', icon: 'outlined-flag' },
  parent: { title: 'Subtask of', icon: 'subdirectory-arrow-right' },
} satisfies Record<string, { title: string; icon: IconName }>;
type Setting = keyof typeof SETTINGS;

type Props = { id?: string; form: TaskForm; onChange: (change: Partial<TaskForm>) => void };

/** A task's dates and places, a row each. A row opens a sheet that edits the form. */
export function TaskSettings({ id, form, onChange }: Props): ReactNode {
  const today = useToday();
  const lists = useQuery(allLists) ?? [];
  const goals = useQuery(goalChoices, form.goalId) ?? [];
  const [open, setOpen] = useState<Setting>();
  const { dueAt, repeat, reminderMinutesBefore: reminder, parent } = form;
  const badRepeat = !!repeat && !isWholeRepeat(repeat);

  const row = (setting: Setting, value: string | null | undefined): ReactNode => (
    <Row
      {...SETTINGS[setting]}
      aside={
        <Txt kind={value ? 'label' : 'detail'} color={value ? 'accentText' : 'textSoft'} numberOfLines={2}>
          {value ?? 'None'}
        </Txt>
      }
      end={null}
      onPress={() => {
        Keyboard.dismiss();
        setOpen(setting);
      }}
    />
  );
  const sheet = { title: open ? SETTINGS[open].title : '', onClose: () => setOpen(undefined) };
  const done = <Button label="Done" disabled={open === 'repeat' && badRepeat} onPress={sheet.onClose} />;
  return (
    <>
      <RowCard>
        {row('due', dueAt && formatWhen(dueAt, today))}
        {!!dueAt && row('reminder', reminder === null ? null : formatReminder(reminder))}
        {!parent && row('repeat', repeat && (badRepeat ? 'Needs a number' : describeRepeat(repeat)))}
        {!form.done && row('plan', form.planDay && formatDay(form.planDay, today))}
      </RowCard>
      {reminder !== null && <NotificationsOffNotice />}
      <RowCard>
        {!parent && row('list', nameIn(lists, form.listId) ?? '')}
        {row('goal', nameIn(goals, form.goalId))}
        {!form.subtasks.length && !repeat && row('parent', parent?.title)}
      </RowCard>
      <SyncToggle kind="task" value={form.syncToDevice} onChange={(syncToDevice) => onChange({ syncToDevice })} />

      {open === 'due' && (
        <Sheet {...sheet} footer={done}>
          <DueFields value={dueAt} onChange={(next) => onChange(withDue(form, next))} onSettled={sheet.onClose} />
        </Sheet>
      )}
      {open === 'reminder' && (
        <Sheet {...sheet}>
          <ReminderField
            label="Remind me"
            hint={timeOf(dueAt ?? '') ? undefined : `Counted from ${formatTime(DAY_ONLY_TIME)} on the day it is due.`}
            value={reminder}
            onChange={(reminderMinutesBefore) => {
              onChange({ reminderMinutesBefore });
              sheet.onClose();
            }}
          />
        </Sheet>
      )}
      {open === 'repeat' && (
        <Sheet {...sheet} title="How often" footer={done}>
          <RepeatField value={repeat} onChange={(next) => onChange(withRepeat(form, next, today))} />
        </Sheet>
      )}
      {open === 'plan' && <DaySheet {...sheet} value={form.planDay} onChoose={(planDay) => onChange({ planDay })} />}
      {open === 'list' && (
        <ListChoiceSheet {...sheet} value={form.listId} onChoose={(list) => onChange({ listId: list.id })} />
      )}
      {open === 'goal' && (
        <OptionSheet
          {...sheet}
          options={[{ value: null, label: 'No goal' }, ...goals.map((goal) => ({ value: goal.id, label: goal.name }))]}
          value={form.goalId}
          onChoose={(goalId) => onChange({ goalId })}
        />
      )}
      {open === 'parent' && (
        <ParentSheet
          id={id ?? ''}
          listId={form.listId}
          hasParent={!!parent}
          onClose={sheet.onClose}
          onChoose={(next) =>
            onChange(next ? { parent: { id: next.id, title: next.title }, listId: next.listId } : { parent: null })
          }
        />
      )}
    </>
  );
}
