import { addDays, daySchema, type Day } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { DragHandle, DragList, MoveButtons } from '@/components/tasks/drag-list';
import { TaskText } from '@/components/tasks/task-row';
import { TaskSheet } from '@/components/tasks/task-sheet';
import { Button, IconButton } from '@/components/ui/button';
import { CardSlice, RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { formatCalendar } from '@/lib/common/format';
import { goBack } from '@/lib/common/navigation';
import { useToday } from '@/lib/device/clock';
import { commitNewPlanned, commitPlaceInPlan, commitRestToNextDay } from '@/lib/plan/actions';
import { planTitle } from '@/lib/plan/day-names';
import { stillToDo } from '@/lib/plan/day-plan';
import { commitPlan } from '@/lib/tasks/actions';
import { useTaskPages } from '@/lib/tasks/use-task-pages';

import { Suggestions } from './suggestions';
import { TaskFinder } from './task-finder';

/** Chooses and orders what is still to do on a day. A day that is over gives way to today. */
export function PlanPage({ day: asked }: { day?: Day }): ReactNode {
  const today = useToday();
  const [chosen, choose] = useState(daySchema.safeParse(asked).data ?? today);
  const day = chosen < today ? today : chosen;
  const { tasks, loadMore } = useTaskPages(stillToDo, day);
  const [openId, setOpenId] = useState<string>();
  const open = tasks?.find(({ id }) => id === openId);
  const place = (id: string, afterId: string | null): Promise<boolean> => commitPlaceInPlan(day, id, afterId);
  return (
    <Page
      title={day > addDays(today, 1) ? 'Plan ahead' : planTitle(day, today)}
      subtitle={formatCalendar(day, { weekday: 'short', month: 'long', day: 'numeric' })}
      scroll={false}
      footer={
        <Inline>
          {day === today && !!tasks?.length && (
            <Button
              look="neutral"
              label="Move rest to tomorrow"
              style={styles.wide}
              onPress={async () => (await commitRestToNextDay(day)) && goBack()}
            />
          )}
          <Button label="Done" style={styles.done} onPress={goBack} />
        </Inline>
      }
      actions={
        <>
          <IconButton
            label="Day before"
            icon="chevron-left"
            disabled={day === today}
            onPress={() => choose(addDays(day, -1))}
          />
          <IconButton label="Day after" icon="chevron-right" onPress={() => choose(addDays(day, 1))} />
        </>
      }
    >
      {tasks && (
        <DragList
          items={tasks}
          onPlace={place}
          onEndReached={loadMore}
          renderRow={(task, edges) => (
            <CardSlice {...edges}>
              <Inline gap="xs" style={styles.row}>
                <DragHandle />
                <Column gap="none" grow style={styles.text}>
                  <TaskText task={task} />
                </Column>
                <IconButton label={`Options for ${task.title}`} icon="more-horiz" onPress={() => setOpenId(task.id)} />
              </Inline>
            </CardSlice>
          )}
          ListEmptyComponent={
            <Txt color="textSoft">
              Add what you mean to get done. Planning a task never changes its deadline. On Today, swipe one to the
              right to put it off.
            </Txt>
          }
          ListFooterComponent={
            <Column gap="page" style={styles.below}>
              <RowCard>
                <TaskFinder
                  label="Add or find a task"
                  verb="Plan"
                  has={(task) => tasks.some(({ id }) => id === task.id)}
                  onChoose={(task) => commitPlan([task], day)}
                  onCreate={(added) => commitNewPlanned(added, day)}
                />
              </RowCard>
              <Suggestions day={day} />
            </Column>
          }
        />
      )}
      {open && tasks && (
        <TaskSheet
          task={open}
          order={
            <Row
              icon="swap-vert"
              title={`${tasks.indexOf(open) + 1} of ${tasks.length}`}
              end={<MoveButtons items={tasks} id={open.id} onPlace={place} />}
            />
          }
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.size.header, padding: theme.space.xs },
  wide: { flexGrow: 1, flexShrink: 1, paddingHorizontal: theme.space.md },
  done: { flexGrow: 1 },
  text: { paddingVertical: theme.space.xs },
  below: { paddingTop: theme.space.md },
}));
