import { dayOf } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { RowCard, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { formatDay } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { toWallTime, useToday } from '@/lib/device/clock';
import { achievedGoals } from '@/lib/goals/goals';
import { openGoalProgress } from '@/lib/goals/progress';

import { GoalCard } from './goal-card';

const ACHIEVED_PAGE = 10;

const newGoal = (): void => openScreen('GoalEdit');

export function GoalsPage(): ReactNode {
  const today = useToday();
  const [limit, setLimit] = useState(ACHIEVED_PAGE);
  const goals = useQuery(openGoalProgress, today);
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
