import type { RouteTable } from './route-table';

export const planningRoutes: RouteTable = {};
