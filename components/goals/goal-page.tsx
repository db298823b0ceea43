import { dayOf } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { SectionLink } from '@/components/plan/section-link';
import { AbsentRecord } from '@/components/records/editor-page';
import { Button, IconButton } from '@/components/ui/button';
import { Card, RowCard, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { formatDay } from '@/lib/common/format';
import { goBack, openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { toWallTime, useToday } from '@/lib/device/clock';
import { commitAchieved, commitDeleteGoal } from '@/lib/goals/actions';
import { doneSteps, goalProgress, openSteps, type GoalProgress } from '@/lib/goals/progress';
import { useLingering } from '@/lib/tasks/ticks';
import { useTaskPages } from '@/lib/tasks/use-task-pages';

import { GoalStatus } from './goal-status';
import { StepFinder } from './step-finder';
import { StepRow } from './step-row';

/** A screenful, since every row that is shown is drawn. */
const FIRST_SHOWN = 10;

function Steps({ query, goalId, total }: { query: typeof openSteps; goalId: string; total: number }): ReactNode {
  const { tasks, loadMore } = useTaskPages(query, goalId, useToday());
  const [unfolded, setUnfolded] = useState(false);
  const steps = useLingering(tasks?.slice(0, unfolded ? undefined : FIRST_SHOWN) ?? []);
  if (!steps.length) return null;
  return (
    <RowCard>
      {steps.map((task) => (
        <StepRow key={task.id} task={task} />
      ))}
      {steps.length < total && (
        <Button look="plain" label="Show more" onPress={unfolded ? loadMore : () => setUnfolded(true)} />
      )}
    </RowCard>
  );
}

function Summary({ goal }: { goal: GoalProgress }): ReactNode {
  const today = useToday();
  const { name, why, targetDay, achievedAt } = goal;
  const date = achievedAt
    ? `Achieved: ${formatDay(dayOf(toWallTime(achievedAt)), today)}`
    : targetDay && `Target: ${formatDay(targetDay, today)}`;
  return (
    <Card>
      <Column gap="xs">
        <Txt kind="section">{name}</Txt>
        {!!why && <Txt color="textSoft">{why}</Txt>}
      </Column>
      {!!date && (
        <Inline gap="xs">
          <Icon name={achievedAt ? 'emoji-events' : 'flag'} size={18} color={achievedAt ? 'good' : 'accentText'} />
          <Txt kind="label" color={achievedAt ? 'good' : 'text'}>
            {date}
          </Txt>
        </Inline>
      )}
      <GoalStatus goal={goal} />
    </Card>
  );
}

export function GoalPage({ id }: { id: string }): ReactNode {
  const goal = useQuery(goalProgress, id, useToday());
  const [showDone, setShowDone] = useState(false);
  if (!goal) return <AbsentRecord noun="goal" gone={goal === null} />;
  const achieved = !!goal.achievedAt;
  const finished = goal.steps > 0 && !goal.next;
  const remove = async (): Promise<unknown> => (await commitDeleteGoal(goal)) && goBack();
  return (
    <Page
      title="Goal"
      actions={
        <>
          <IconButton label="Edit goal" icon="edit" onPress={() => openScreen('GoalEdit', { id })} />
          <IconButton label="Delete goal" icon="delete-outline" onPress={remove} />
        </>
      }
    >
      <Summary goal={goal} />
      {(!achieved || !!goal.next) && (
        <Section title="Steps">
          <Steps query={openSteps} goalId={id} total={goal.steps - goal.stepsDone} />
          {!achieved && (
            <RowCard>
              <StepFinder goal={goal} />
            </RowCard>
          )}
        </Section>
      )}
      {goal.stepsDone > 0 && (
        <Section
          title="Done"
          action={
            <SectionLink label={showDone ? 'Hide' : `Show ${goal.stepsDone}`} onPress={() => setShowDone(!showDone)} />
          }
        >
          {showDone && <Steps query={doneSteps} goalId={id} total={goal.stepsDone} />}
        </Section>
      )}
      <Button
        look={finished && !achieved ? 'primary' : 'tinted'}
        icon={achieved ? 'replay' : 'emoji-events'}
        label={achieved ? 'Reopen goal' : 'Mark as achieved'}
        onPress={() => commitAchieved(goal, !achieved)}
      />
    </Page>
  );
}
