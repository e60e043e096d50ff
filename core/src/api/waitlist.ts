import type { RouteTable } from './contract';

export const waitlistRoutes = {} satisfies RouteTable;
