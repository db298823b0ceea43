import { DeletedPage } from '@/components/tasks/deleted-page';
import { ListsPage } from '@/components/tasks/lists-page';
import { TaskEditPage } from '@/components/tasks/task-edit-page';
import { CompletedPage, SearchPage, UpcomingPage } from '@/components/tasks/task-views';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    TaskEdit: { id?: string; listId?: string } | undefined;
    Lists: undefined;
    TaskSearch: undefined;
    Upcoming: undefined;
    Completed: undefined;
    DeletedTasks: undefined;
  }
}

export const tasksRoutes: RouteTable = {
  TaskEdit: { path: 'task/:id?', render: (params) => <TaskEditPage key={params?.id} {...params} /> },
  Lists: { path: 'tasks/lists', render: () => <ListsPage /> },
  TaskSearch: { path: 'tasks/search', render: () => <SearchPage /> },
  Upcoming: { path: 'tasks/upcoming', render: () => <UpcomingPage /> },
  Completed: { path: 'tasks/completed', render: () => <CompletedPage /> },
  DeletedTasks: { path: 'tasks/deleted', render: () => <DeletedPage /> },
};
