import { accountPaths, type AccountRoutes } from './areas/account';
import { bookingPaths, type BookingRoutes } from './areas/booking';
import { garagePaths, type GarageRoutes } from './areas/garage';
import { homePaths, type HomeRoutes } from './areas/home';
import { jobsPaths, type JobsRoutes } from './areas/jobs';
import { quotesPaths, type QuotesRoutes } from './areas/quotes';
import { serviceBookPaths, type ServiceBookRoutes } from './areas/serviceBook';
import { staffPaths, type StaffRoutes } from './areas/staff';
import type { Paths } from './paths';

export type Routes = AccountRoutes &
  BookingRoutes &
  GarageRoutes &
  HomeRoutes &
  JobsRoutes &
  QuotesRoutes &
  ServiceBookRoutes &
  StaffRoutes;
export type RouteName = keyof Routes;

/** Every screen's URL. It imports no screen, so it costs the first download nothing. */
export const paths: Paths<Routes> = {
  ...accountPaths,
  ...bookingPaths,
  ...garagePaths,
  ...homePaths,
  ...jobsPaths,
  ...quotesPaths,
  ...serviceBookPaths,
  ...staffPaths,
};

export const TAB_NAMES = ['Home', 'Garage', 'Book', 'Club', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const ROUTE_NAMES = Object.keys(paths) as RouteName[];

export const isTab = (name: RouteName): name is TabName => TAB_NAMES.some((tab) => tab === name);

export function pathOf(name: RouteName): string {
  const path = paths[name];
  return typeof path === 'string' ? path : path.path;
}

export const isForStaff = (name: RouteName): boolean => pathOf(name).split('/')[0] === 'staff';
