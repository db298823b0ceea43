import type { RouteTable } from './route-table';

export const tasksRoutes: RouteTable = {};
