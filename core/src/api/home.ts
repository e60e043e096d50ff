import type { RouteTable } from './contract';

export const homeRoutes = {} satisfies RouteTable;
