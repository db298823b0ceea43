import { GoalEditPage } from '@/components/goals/goal-edit-page';
import { GoalPage } from '@/components/goals/goal-page';
import { PlanPage } from '@/components/plan/plan-page';
import { ProgressPage } from '@/components/plan/progress-page';
import { DayListPage } from '@/components/today/day-list-page';
import type { DayListName } from '@/components/today/day-lists';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    Plan: { day?: string } | undefined;
    PlanProgress: undefined;
    DayList: { list: DayListName; day: string };
    Goal: { id: string };
    GoalEdit: { id?: string } | undefined;
  }
}

export const planningRoutes: RouteTable = {
  Plan: { path: 'plan/:day?', render: (params) => <PlanPage key={params?.day} day={params?.day} /> },
  PlanProgress: { path: 'progress', render: () => <ProgressPage /> },
  DayList: { render: ({ list, day }) => <DayListPage list={list} day={day} /> },
  Goal: { path: 'goal/:id', render: ({ id }) => <GoalPage key={id} id={id} /> },
  GoalEdit: { path: 'edit-goal/:id?', render: (params) => <GoalEditPage key={params?.id} id={params?.id} /> },
};
