import type { Day } from '@voice-planner/language';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { commit } from '@/lib/common/commit';
import { formatDay } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import type { Task } from '@/lib/tasks/tasks';
import { useLingering } from '@/lib/tasks/ticks';
import { placeTask } from '@/lib/tasks/tree';
import type { TaskPages } from '@/lib/tasks/use-task-pages';

import { DragList, MoveButtons, useDrag } from './drag-list';
import { SelectableTask } from './selectable-task';
import { SelectionBar } from './selection-bar';
import type { Extra } from './task-facts';
import { TaskRow } from './task-row';
import type { Shift } from './task-swipes';
import { useSelection } from './use-selection';

const NO_TASKS: Task[] = [];
const ACROSS_LISTS: Extra[] = ['plan', 'list'];

const place = (id: string, afterId: string | null): Promise<boolean> => commit((tx) => placeTask(tx, id, afterId));

const DraggableTask = (props: ComponentProps<typeof TaskRow>): ReactNode => (
  <TaskRow {...props} onLongPress={useDrag()} />
);

type Props = {
  title: string;
  pages: TaskPages;
  /** The list on show. Its tasks are in the user's own order, and so can be dragged. */
  listId?: string;
  /** Puts the tasks under a heading for each day. */
  dayOf?: (task: Task) => Day;
  extras?: Extra[];
  /** What a swipe to the right does, if not plan the task for today. */
  shift?: Shift;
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
  shift,
  actions,
  top,
  empty,
  end,
}: Props): ReactNode {
  const today = useToday();
  const swipe: Shift = shift ?? { of: 'plan', to: today };
  const tasks = useLingering(pages.tasks ?? NO_TASKS);
  const { chosen, choose, toggle, stop } = useSelection(tasks);
  function chooseAll(): void {
    pages.loadAll();
    choose('all');
  }

  function renderRow(task: Task, edges: { first: boolean; last: boolean }, index: number): ReactElement {
    const day = dayOf?.(task);
    const differs = (neighbour?: Task): boolean => !!neighbour && dayOf?.(neighbour) !== day;
    const first = edges.first || differs(tasks[index - 1]);
    const item = { task, extras };
    return (
      <View>
        {first && !!day && (
          <Txt kind="section" style={[styles.heading, index > 0 && styles.laterHeading]}>
            {formatDay(day, today)}
          </Txt>
        )}
        <CardSlice first={first} last={edges.last || differs(tasks[index + 1])}>
          {chosen ? (
            <SelectableTask {...item} draggable={!!listId} selected={chosen.includes(task)} onToggle={toggle} />
          ) : listId ? (
            <DraggableTask {...item} shift={swipe} />
          ) : (
            <TaskRow {...item} shift={swipe} onLongPress={() => toggle(task.id)} />
          )}
        </CardSlice>
      </View>
    );
  }

  const single = listId && chosen?.length === 1 ? chosen[0] : undefined;
  return (
    <Page
      title={chosen ? `${chosen.length} selected` : title}
      scroll={false}
      actions={
        chosen ? (
          <>
            {single ? (
              <MoveButtons items={tasks} id={single.id} onPlace={place} />
            ) : (
              chosen.length < tasks.length && (
                <Button look="plain" label="All" aria-label="Select all" onPress={chooseAll} />
              )
            )}
            <Button look="plain" label="Done" onPress={stop} />
          </>
        ) : (
          <>
            {actions}
            <IconButton
              label={listId ? 'Select and reorder' : 'Select'}
              icon="edit-note"
              disabled={!tasks.length}
              onPress={() => choose([])}
            />
          </>
        )
      }
      footer={chosen && <SelectionBar chosen={chosen} onFinish={stop} />}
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
          onPlace={listId ? place : undefined}
          onEndReached={pages.loadMore}
          windowSize={3}
          ListEmptyComponent={empty}
          ListFooterComponent={chosen ? undefined : end}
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
