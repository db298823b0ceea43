import { dayOf, timeOf } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import type { ColorName } from '@/constants/theme';
import { formatDay, formatTime, formatWhen } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { useRowDetails } from '@/lib/tasks/row-details';
import type { Task } from '@/lib/tasks/tasks';

/** A row names its list, its goal and its planned day only if asked. `timeOnly` is for a row under its due day. */
export type Extra = 'list' | 'goal' | 'plan' | 'timeOnly';

type FactProps = {
  icon?: IconName;
  text?: string;
  label?: string;
  color?: ColorName;
  /** A day is never cut short, as a name is. */
  whole?: boolean;
};

function Fact({ icon, text, label, color = 'textSoft', whole }: FactProps): ReactNode {
  return (
    <Inline gap="xs" style={styles.fact} accessible={!!label} role={label ? 'img' : undefined} aria-label={label}>
      {icon && <Icon name={icon} size={14} color={color} />}
      {!!text && (
        <Txt kind="detail" color={color} numberOfLines={whole ? undefined : 1}>
          {text}
        </Txt>
      )}
    </Inline>
  );
}

type Props = { task: Task; extras: Extra[]; nested: boolean };

/** The line under a task's title. */
export function TaskFacts({ task, extras, nested }: Props): ReactNode {
  const today = useToday();
  const details = useRowDetails(task.id);
  const { dueAt, done } = task;
  const planned = extras.includes('plan') && !done ? details?.plannedDay : null;
  const overdue = !done && !!dueAt && dayOf(dueAt) < today;
  const dueColor = overdue ? 'danger' : !done && dueAt?.startsWith(today) ? 'accentText' : undefined;
  const time = timeOf(dueAt ?? '');
  const due = extras.includes('timeOnly') ? time && formatTime(time) : dueAt && formatWhen(dueAt, today);
  const candidates: (FactProps | false)[] = [
    !nested && !!details?.parentTitle && { icon: 'subdirectory-arrow-right', text: details.parentTitle },
    !!due && { icon: overdue ? 'error-outline' : undefined, text: due, color: dueColor, whole: true },
    !!task.repeat && { icon: 'repeat', label: 'Repeats' },
    !done && task.reminderMinutesBefore !== null && { icon: 'notifications-none', label: 'Has a reminder' },
    !!task.notes && { icon: 'notes', label: 'Has notes' },
    !!planned && planned >= today && { icon: 'wb-sunny', text: `Planned: ${formatDay(planned, today)}`, whole: true },
    extras.includes('goal') && !!details?.goalName && { icon: 'outlined-flag', text: details.goalName },
    extras.includes('list') && !!details && { icon: 'list', text: details.listName },
  ];
  if (!candidates.some(Boolean)) return null;
  return (
    <Inline wrap gap="none" style={styles.facts}>
      {candidates.map((fact, place) => fact && <Fact key={place} {...fact} />)}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  facts: { columnGap: theme.space.sm },
  fact: { maxWidth: '100%', minHeight: theme.type.detail.lineHeight },
}));
