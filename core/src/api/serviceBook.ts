import type { RouteTable } from './contract';

export const serviceBookRoutes = {} satisfies RouteTable;
