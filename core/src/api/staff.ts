import type { RouteTable } from './contract';

export const staffRoutes = {} satisfies RouteTable;
