import { EventEditPage } from '@/components/calendar/event-edit-page';
import { HealthPage } from '@/components/health/health-page';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    EventEdit: { id?: string; day?: string } | undefined;
    Health: undefined;
  }
}

export const calendarRoutes: RouteTable = {
  EventEdit: { path: 'event/:id?', render: (params) => <EventEditPage key={params?.id} {...params} /> },
  Health: { path: 'health', render: () => <HealthPage /> },
};
