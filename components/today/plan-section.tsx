import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { SectionLink } from '@/components/plan/section-link';
import { TaskFinder } from '@/components/plan/task-finder';
import { WithTodayChip } from '@/components/plan/with-today-chip';
import type { Extra } from '@/components/tasks/task-facts';
import { RowCard, Section } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { openScreen } from '@/lib/common/navigation';
import { useToday } from '@/lib/device/clock';
import { commitNewOnDay } from '@/lib/plan/actions';
import type { DayTally } from '@/lib/plan/completion';
import { dayInSentence, planTitle } from '@/lib/plan/day-names';
import type { PastEntry } from '@/lib/plan/day-plan';
import { commitPlan } from '@/lib/tasks/actions';
import type { Overview, Preview } from '@/lib/today/overview';

import { putOff } from './day-lists';
import { DayTask } from './day-task';

const EXTRAS: Extra[] = ['goal'];

function Progress({ tally: { day, planned, done, carried }, today }: { tally: DayTally; today: Day }): ReactNode {
  return (
    <Column gap="sm" style={styles.progress}>
      <Inline spread>
        <Txt kind="label" color={done === planned ? 'good' : 'text'}>
          {done === planned && planned > 1 ? `All ${planned} done` : `${done} of ${planned} done`}
        </Txt>
        {day >= today && carried > 0 && <Txt kind="detail">{`${carried} put off`}</Txt>}
      </Inline>
      <ProgressBar label="Plan progress" done={done} total={planned} />
    </Column>
  );
}

function PastRow({ entry: { done, task } }: { entry: PastEntry }): ReactNode {
  return (
    <Row
      icon={done ? 'check-circle' : 'redo'}
      title={task?.title ?? 'A deleted task'}
      detail={done ? 'Done' : 'Not done that day'}
      lines={2}
      end={null}
      onPress={task ? () => openScreen('TaskEdit', { id: task.id }) : undefined}
    />
  );
}

function LeftOver({ preview: { tasks, more }, onOpen }: { preview: Preview; onOpen: () => void }): ReactNode {
  return (
    <WithTodayChip tasks={tasks} name="the unfinished">
      <Tap style={styles.leftOver} onPress={onOpen}>
        <Txt>{`${tasks.length}${more ? '+' : ''} left unfinished`}</Txt>
        <Txt kind="detail" numberOfLines={2}>
          {tasks.map(({ title }) => title).join(' · ')}
        </Txt>
      </Tap>
    </WithTodayChip>
  );
}

export function PlanSection({ overview }: { overview: Overview }): ReactNode {
  const { day, tally, plan, past, leftOver } = overview;
  const today = useToday();
  const over = day < today;
  if (over && !tally.planned) return <Txt kind="detail">Nothing was planned for this day.</Txt>;
  const openPlan = (): void => openScreen('Plan', { day });
  const shift = putOff('Plan', day);
  return (
    <Section title="Plan" action={!over && <SectionLink label={planTitle(day, today)} onPress={openPlan} />}>
      <RowCard>
        {tally.planned > 0 && <Progress tally={tally} today={today} />}
        {plan.tasks.map((task) => (
          <DayTask key={task.id} task={task} extras={EXTRAS} shift={shift} />
        ))}
        {past.map((entry) => (
          <PastRow key={entry.id} entry={entry} />
        ))}
        {plan.more && (
          <Row title="See the rest of the plan" onPress={() => openScreen('DayList', { list: 'Plan', day })} />
        )}
        {leftOver.tasks.length > 0 && <LeftOver preview={leftOver} onOpen={openPlan} />}
        {!over && (
          <TaskFinder
            label={`Add a task for ${dayInSentence(day, today)}`}
            verb="Plan"
            has={(task) => plan.tasks.some(({ id }) => id === task.id)}
            onChoose={(task) => commitPlan([task], day)}
            onCreate={(tasks) => commitNewOnDay(tasks, day)}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.md, paddingBottom: theme.space.lg },
  leftOver: { minHeight: theme.size.header, paddingLeft: theme.space.lg, paddingVertical: theme.space.sm },
}));
