import { TaskEditPage } from '@/components/tasks/task-edit-page';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    TaskEdit: { id?: string; listId?: string; goalId?: string; planDay?: string } | undefined;
  }
}

export const tasksRoutes: RouteTable = {
  TaskEdit: { path: 'task/:id?', render: (params) => <TaskEditPage key={params?.id} {...params} /> },
};
