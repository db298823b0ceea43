import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useToday } from '@/lib/device/clock';
import { describeStall, describeSteps, describeTimeLeft } from '@/lib/goals/describe';
import type { GoalProgress } from '@/lib/goals/progress';

/** How far a goal has come, how long is left, and whether it has stalled. */
export function GoalStatus({ goal }: { goal: GoalProgress }): ReactNode {
  const today = useToday();
  const stall = describeStall(goal, today);
  return (
    <Column gap="sm">
      <ProgressBar label={`Progress of ${goal.name}`} done={goal.stepsDone} total={goal.steps} />
      <Inline spread wrap>
        <Txt kind="detail">{describeSteps(goal)}</Txt>
        {!!goal.targetDay && !goal.achievedAt && (
          <Txt kind="detail" color={goal.targetDay < today ? 'warning' : 'textSoft'}>
            {describeTimeLeft(goal.targetDay, today)}
          </Txt>
        )}
      </Inline>
      {!!stall && (
        <Inline gap="xs">
          <Icon name="hourglass-empty" size={16} color="warning" />
          <Txt kind="detail" color="warning">
            {stall}
          </Txt>
        </Inline>
      )}
    </Column>
  );
}
