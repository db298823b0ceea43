import type { ReactNode } from 'react';

import { TaskFinder } from '@/components/plan/task-finder';
import { commitLink, commitNewSteps } from '@/lib/goals/actions';
import type { Goal } from '@/lib/goals/goals';

export function StepFinder({ goal }: { goal: Goal }): ReactNode {
  return (
    <TaskFinder
      label="Add or find a step"
      verb="Link"
      has={({ goalId }) => goalId === goal.id}
      onChoose={(task) => commitLink(goal, task)}
      onCreate={(steps) => commitNewSteps(goal, steps)}
    />
  );
}
