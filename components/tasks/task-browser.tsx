import type { Day } from '@voice-planner/language';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';
import { formatDay } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { commitPlaceTask } from '@/lib/tasks/actions';
import type { Task } from '@/lib/tasks/tasks';
import { useLingering } from '@/lib/tasks/ticks';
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
  /** Stays above the tasks, but makes way while they are being selected. */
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
              <MoveButtons items={tasks} id={single.id} onPlace={commitPlaceTask} />
            ) : (
              chosen.length < tasks.length && (
                <Button look="plain" label="All" aria-label="Select all" onPress={chooseAll} />
              )
            )}
            <IconButton label="Stop selecting" icon="close" onPress={stop} />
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
        <ScrollView
          style={[styles.top, chosen && styles.hidden]}
          contentContainerStyle={styles.topContent}
          keyboardShouldPersistTaps="handled"
        >
          {top}
        </ScrollView>
      )}
      {pages.tasks && (
        <DragList
          key={listId && pages.key}
          items={tasks}
          renderRow={renderRow}
          onPlace={listId ? commitPlaceTask : undefined}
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
  // It scrolls only when a keyboard leaves it too little room.
  top: { flexGrow: 0, flexShrink: 0, maxHeight: '100%' },
  hidden: { display: 'none' },
  topContent: { gap: theme.space.sm, paddingHorizontal: theme.space.page, paddingBottom: theme.space.xs },
  heading: { paddingBottom: theme.space.sm },
  laterHeading: { paddingTop: theme.space.page },
}));
