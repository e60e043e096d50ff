import type { RouteTable } from './contract';

export const trackDayRoutes = {} satisfies RouteTable;
