import type { RouteTable } from './contract';

export const dynoRoutes = {} satisfies RouteTable;
