import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { openScreen } from '@/lib/common/navigation';
import { commitAchieved } from '@/lib/goals/actions';
import type { GoalProgress } from '@/lib/goals/progress';
import { useLingering } from '@/lib/tasks/ticks';

import { GoalStatus } from './goal-status';
import { StepFinder } from './step-finder';
import { StepRow } from './step-row';

/** An open goal: how it is going, its next step, and a field for another. */
export function GoalCard({ goal }: { goal: GoalProgress }): ReactNode {
  const [next] = useLingering(goal.next ? [goal.next.task] : []);
  return (
    <RowCard>
      <Column style={styles.summary} gap="none">
        <Tap style={styles.name} onPress={() => openScreen('Goal', { id: goal.id })}>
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
        <Inline spread wrap gap="none" style={styles.stuck}>
          <Txt kind="label" color="warning">
            No next step
          </Txt>
          {goal.steps > 0 && (
            <Button
              look="plain"
              label="Mark as achieved"
              aria-label={`Mark as achieved: ${goal.name}`}
              onPress={() => commitAchieved(goal, true)}
            />
          )}
        </Inline>
      )}
      <StepFinder goal={goal} />
    </RowCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.sm, paddingBottom: theme.space.md },
  name: { paddingTop: theme.space.sm, paddingBottom: theme.space.md },
  caption: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.md, marginBottom: -theme.space.xs },
  stuck: {
    alignContent: 'center',
    minHeight: theme.size.touch,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.sm,
  },
}));
