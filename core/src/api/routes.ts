import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { availabilityRoutes } from './availability';
import { bookingRoutes } from './bookings';
import { carRoutes } from './cars';
import { clubRoutes } from './club';
import type { Access, RouteSpec } from './contract';
import { dynoRoutes } from './dyno';
import { garageRoutes } from './garage';
import { homeRoutes } from './home';
import { jobRoutes } from './jobs';
import { mediaRoutes } from './media';
import { noticeRoutes } from './notices';
import { priceItemRoutes } from './priceItems';
import { providerRoutes } from './providers';
import { quoteRoutes } from './quotes';
import { reviewRoutes } from './reviews';
import { serviceBookRoutes } from './serviceBook';
import { slotRoutes } from './slots';
import { staffRoutes } from './staff';
import { staffBookingRoutes } from './staffBookings';
import { trackDayRoutes } from './trackDays';
import { waitlistRoutes } from './waitlist';
import { demoRoutes, workshopRoutes } from './workshop';

/** The whole API. The server, the app's client and the OpenAPI document are all typed from it. */
export const routes = {
  ...workshopRoutes,
  ...accountRoutes,
  ...providerRoutes,
  ...homeRoutes,
  ...carRoutes,
  ...garageRoutes,
  ...serviceBookRoutes,
  ...priceItemRoutes,
  ...slotRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...waitlistRoutes,
  ...jobRoutes,
  ...dynoRoutes,
  ...reviewRoutes,
  ...quoteRoutes,
  ...clubRoutes,
  ...trackDayRoutes,
  ...mediaRoutes,
  ...noticeRoutes,
  ...staffBookingRoutes,
  ...staffRoutes,
  ...demoRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type Input<K extends RouteKey, Part extends string> =
  Routes[K] extends Record<Part, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** One part of a route after its schema has read it. */
export type Parsed<K extends RouteKey, Part extends string> =
  Routes[K] extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type RouteParams<K extends RouteKey> = Record<ParamNames<K>, string>;
export type RouteQuery<K extends RouteKey> = Input<K, 'query'>;
export type RouteBody<K extends RouteKey> = Input<K, 'body'>;
export type RouteResponse<K extends RouteKey> = Parsed<K, 'response'>;

export function accessOf(key: RouteKey): Access {
  const spec: RouteSpec = routes[key];
  return spec.access ?? (key.includes(' /staff/') ? 'staff' : 'customer');
}
