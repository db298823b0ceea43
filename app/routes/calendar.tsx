import type { RouteTable } from './route-table';

export const calendarRoutes: RouteTable = {};
