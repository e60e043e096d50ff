import type { RouteTable } from './contract';

export const providerRoutes = {} satisfies RouteTable;
