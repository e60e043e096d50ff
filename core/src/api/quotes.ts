import type { RouteTable } from './contract';

export const quoteRoutes = {} satisfies RouteTable;
