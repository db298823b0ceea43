import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RowCard } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { commitDelete, commitDone, commitDueDay, commitMove, commitPlan } from '@/lib/tasks/actions';
import type { Task } from '@/lib/tasks/tasks';

import { DaySheet } from './choice-sheets';
import { ListChoiceSheet } from './list-choice-sheet';

/** What can be done to the selected tasks. `onFinish` is called once one of these has been saved. */
export function SelectionBar({ chosen, onFinish }: { chosen: Task[]; onFinish: () => void }): ReactNode {
  const [open, setOpen] = useState<'plan' | 'due' | 'move'>();
  const close = (): void => setOpen(undefined);
  const finish = (saved: Promise<boolean>): void => void saved.then((yes) => yes && onFinish());
  const allDone = chosen.length > 0 && chosen.every(({ done }) => done);
  const stillOpen = chosen.filter(({ done }) => !done);

  const action = (label: string, icon: IconName, count: number, onPress: () => void): ReactNode => (
    <Tap disabled={!count} style={styles.action} onPress={onPress}>
      <Icon name={icon} color="accentText" />
      <Txt kind="tab" color="accentText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Tap>
  );
  return (
    <>
      <RowCard>
        <Inline gap="none" style={styles.bar}>
          {action(allDone ? 'Reopen' : 'Complete', allDone ? 'undo' : 'task-alt', chosen.length, () =>
            finish(commitDone(chosen, !allDone)),
          )}
          {action('Plan', 'wb-sunny', stillOpen.length, () => setOpen('plan'))}
          {action('Due', 'event', stillOpen.length, () => setOpen('due'))}
          {action('Move', 'drive-file-move-outline', chosen.length, () => setOpen('move'))}
          {action('Delete', 'delete-outline', chosen.length, () => finish(commitDelete(chosen)))}
        </Inline>
      </RowCard>
      {open === 'plan' && (
        <DaySheet title="Plan for" onClose={close} onChoose={(day) => finish(commitPlan(stillOpen, day))} />
      )}
      {open === 'due' && (
        <DaySheet title="Due on" onClose={close} onChoose={(day) => finish(commitDueDay(stillOpen, day))} />
      )}
      {open === 'move' && (
        <ListChoiceSheet title="Move to" onClose={close} onChoose={(list) => finish(commitMove(chosen, list))} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { paddingHorizontal: theme.space.xs },
  action: { flexGrow: 1, alignItems: 'center', minHeight: theme.size.header },
}));
