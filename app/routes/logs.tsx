import type { RouteTable } from './route-table';

export const logsRoutes: RouteTable = {};
