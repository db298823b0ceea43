import { dayOf } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '@/components/ui/button';
import { RowCard, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { formatDay } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { toWallTime, useToday } from '@/lib/device/clock';
import { achievedGoals } from '@/lib/goals/goals';
import { openGoalProgress, type GoalProgress } from '@/lib/goals/progress';
import { useLingering } from '@/lib/tasks/ticks';

import { GoalStatus } from './goal-status';
import { StepRow } from './step-row';

const ACHIEVED_PAGE = 10;

const newGoal = (): void => openScreen('GoalEdit');

function GoalCard({ goal }: { goal: GoalProgress }): ReactNode {
  const [next] = useLingering(goal.next ? [goal.next.task] : []);
  const open = (): void => openScreen('Goal', { id: goal.id });
  return (
    <RowCard>
      <Column style={styles.summary} gap="none">
        <Tap style={styles.name} onPress={open}>
          <Inline>
            <Column grow>
              <Txt kind="strong" numberOfLines={3}>
                {goal.name}
              </Txt>
            </Column>
            <Icon name="chevron-right" color="outline" />
          </Inline>
        </Tap>
        <GoalStatus goal={goal} />
      </Column>
      {next ? (
        <Column gap="none">
          <Txt kind="tab" color="textSoft" style={styles.caption}>
            Next step
          </Txt>
          <StepRow key={next.id} task={next} />
        </Column>
      ) : (
        <Row
          icon="add"
          title="No next step"
          detail={goal.steps ? 'Add another, or mark the goal achieved' : 'Add the first small thing to do'}
          end={null}
          onPress={open}
        />
      )}
    </RowCard>
  );
}

export function GoalsPage(): ReactNode {
  const today = useToday();
  const [limit, setLimit] = useState(ACHIEVED_PAGE);
  const goals = useQuery(openGoalProgress);
  const achieved = useQuery(achievedGoals, limit + 1) ?? [];
  return (
    <Page title="Goals" actions={<IconButton label="New goal" icon="add" color="accentText" onPress={newGoal} />}>
      {goals?.length === 0 && (
        <EmptyState
          icon="flag"
          title={achieved.length ? 'No open goals' : 'No goals yet'}
          text="Name something you are working towards, then take it one step at a time. Or say “new goal: run a marathon by October”."
          action={{ label: 'Set a goal', onPress: newGoal }}
        />
      )}
      {goals?.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {achieved.length > 0 && (
        <Section title="Achieved">
          <RowCard>
            {achieved.slice(0, limit).map(({ id, name, achievedAt }) => (
              <Row
                key={id}
                icon="emoji-events"
                title={name}
                lines={2}
                detail={achievedAt ? formatDay(dayOf(toWallTime(achievedAt)), today) : undefined}
                onPress={() => openScreen('Goal', { id })}
              />
            ))}
            {achieved.length > limit && (
              <Button look="plain" label="Show more" onPress={() => setLimit(limit + ACHIEVED_PAGE)} />
            )}
          </RowCard>
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.sm, paddingBottom: theme.space.md },
  name: { paddingTop: theme.space.sm, paddingBottom: theme.space.md },
  caption: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.md, marginBottom: -theme.space.xs },
}));
