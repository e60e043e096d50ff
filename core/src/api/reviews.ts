import type { RouteTable } from './contract';

export const reviewRoutes = {} satisfies RouteTable;
