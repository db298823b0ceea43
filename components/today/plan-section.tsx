import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { planTitle } from '@/components/plan/plan-title';
import { SectionLink } from '@/components/plan/section-link';
import { TaskRow } from '@/components/tasks/task-row';
import { RowCard, Section } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { openScreen } from '@/lib/common/navigation';
import { useToday } from '@/lib/device/clock';
import type { DayTally } from '@/lib/plan/completion';
import type { PastEntry } from '@/lib/plan/day-plan';
import type { Overview } from '@/lib/today/overview';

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

export function PlanSection({ overview }: { overview: Overview }): ReactNode {
  const { day, tally, plan, past, leftOver } = overview;
  const today = useToday();
  const title = planTitle(day, today);
  const openPlan = (): void => openScreen('Plan', { day });
  if (!tally.planned) {
    if (day < today) return <Txt kind="detail">Nothing was planned for this day.</Txt>;
    const detail = leftOver ? 'Pick up what you left unfinished' : 'Choose what you mean to get done';
    return (
      <RowCard>
        <Row icon="wb-sunny" title={title} detail={detail} onPress={openPlan} />
      </RowCard>
    );
  }
  return (
    <Section title="Plan" action={day >= today && <SectionLink label={title} onPress={openPlan} />}>
      <RowCard>
        <Progress tally={tally} today={today} />
        {plan.tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {past.map((entry) => (
          <PastRow key={entry.id} entry={entry} />
        ))}
        {plan.more && (
          <Row title="See the rest of the plan" onPress={() => openScreen('DayList', { list: 'Plan', day })} />
        )}
        {leftOver && <Row icon="history" title="Unfinished from earlier days" onPress={openPlan} />}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.md, paddingBottom: theme.space.lg },
}));
