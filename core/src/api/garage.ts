import type { RouteTable } from './contract';

export const garageRoutes = {} satisfies RouteTable;
