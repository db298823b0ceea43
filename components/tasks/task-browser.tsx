import { useFocusEffect } from '@react-navigation/native';
import type { Day } from '@voice-planner/language';
import { useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { commit } from '@/lib/common/commit';
import { formatDay } from '@/lib/common/format';
import { hideToast } from '@/lib/common/toast';
import { useToday } from '@/lib/device/clock';
import type { Task } from '@/lib/tasks/tasks';
import { useLingering } from '@/lib/tasks/ticks';
import { placeTask } from '@/lib/tasks/tree';
import type { TaskPages } from '@/lib/tasks/use-task-pages';

import { DragList, MoveButtons } from './drag-list';
import { SelectionBar } from './selection-bar';
import type { Extra } from './task-facts';
import { SelectableTask, SwipeableTask } from './task-item';

const NO_TASKS: Task[] = [];
const ACROSS_LISTS: Extra[] = ['plan', 'list'];

const place = (id: string, afterId: string | null): Promise<boolean> => commit((tx) => placeTask(tx, id, afterId));

type Props = {
  title: string;
  pages: TaskPages;
  /** The list on show. Its tasks are in the user's own order, and so can be dragged. */
  listId?: string;
  /** Puts the tasks under a heading for each day. */
  dayOf?: (task: Task) => Day;
  extras?: Extra[];
  actions?: ReactNode;
  /** Stays above the tasks. */
  top?: ReactNode;
  empty: ReactElement;
  end?: ReactElement;
};

/** A page of tasks to tick, open, swipe away, or select several of. */
export function TaskBrowser({
  title,
  pages,
  listId,
  dayOf,
  extras = ACROSS_LISTS,
  actions,
  top,
  empty,
  end,
}: Props): ReactNode {
  const today = useToday();
  const tasks = useLingering(pages.tasks ?? NO_TASKS);
  const [selection, setSelection] = useState<string[]>();
  const chosen = tasks.filter(({ id }) => selection?.includes(id));
  const stopSelecting = (): void => setSelection(undefined);
  function toggle(id: string): void {
    // A toast would cover the actions.
    hideToast();
    setSelection((ids = []) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  useFocusEffect(() => {
    if (!selection || Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      stopSelecting();
      return true;
    }).remove;
  });

  function renderRow(task: Task, edges: { first: boolean; last: boolean }, index: number): ReactElement {
    const day = dayOf?.(task);
    const differs = (neighbour?: Task): boolean => !!neighbour && dayOf?.(neighbour) !== day;
    const first = edges.first || differs(tasks[index - 1]);
    const item = { task, extras, draggable: !!listId, onToggle: toggle };
    return (
      <View>
        {first && !!day && (
          <Txt kind="section" style={[styles.heading, index > 0 && styles.laterHeading]}>
            {formatDay(day, today)}
          </Txt>
        )}
        <CardSlice first={first} last={edges.last || differs(tasks[index + 1])}>
          {selection ? (
            <SelectableTask {...item} selected={selection.includes(task.id)} />
          ) : (
            <SwipeableTask {...item} />
          )}
        </CardSlice>
      </View>
    );
  }

  const single = listId && chosen.length === 1 ? chosen[0] : undefined;
  return (
    <Page
      title={selection ? `${chosen.length} selected` : title}
      scroll={false}
      actions={
        selection ? (
          <>
            {single && <MoveButtons items={tasks} id={single.id} onPlace={place} />}
            <Button look="plain" label="Done" onPress={stopSelecting} />
          </>
        ) : (
          <>
            {actions}
            <IconButton
              label={listId ? 'Select and reorder' : 'Select'}
              icon="edit-note"
              disabled={!tasks.length}
              onPress={() => setSelection([])}
            />
          </>
        )
      }
      footer={selection && <SelectionBar chosen={chosen} onFinish={stopSelecting} />}
    >
      {top && (
        <Column gap="sm" style={styles.top}>
          {top}
        </Column>
      )}
      {pages.tasks && (
        <DragList
          key={listId && pages.key}
          items={tasks}
          renderRow={renderRow}
          onPlace={place}
          onEndReached={pages.loadMore}
          windowSize={3}
          ListEmptyComponent={empty}
          ListFooterComponent={selection ? undefined : end}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({
  top: { paddingHorizontal: theme.space.page, paddingBottom: theme.space.xs },
  heading: { paddingBottom: theme.space.sm },
  laterHeading: { paddingTop: theme.space.page },
}));
