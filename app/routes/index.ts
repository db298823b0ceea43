import { accountRoutes } from './account';
import { calendarRoutes } from './calendar';
import { captureRoutes } from './capture';
import { logsRoutes } from './logs';
import { planningRoutes } from './planning';
import { reviewRoutes } from './review';
import { tasksRoutes } from './tasks';
import type { Route } from './route-table';

/** Every screen that opens above the tabs. */
export const routes = Object.entries({
  ...accountRoutes,
  ...calendarRoutes,
  ...captureRoutes,
  ...logsRoutes,
  ...planningRoutes,
  ...reviewRoutes,
  ...tasksRoutes,
}) as [string, Route<object | undefined>][];
