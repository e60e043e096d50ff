import { accounts } from './accounts/routes';
import type { Area } from './area';
import { auth } from './auth/routes';
import { availability } from './availability/routes';
import { bookings } from './bookings/routes';
import { staffBookings } from './bookings/staffRoutes';
import { club } from './club/routes';
import { dyno } from './dyno/routes';
import { garage } from './garage/routes';
import { home } from './home/routes';
import { jobs } from './jobs/routes';
import { media } from './media/routes';
import { notices } from './notices/routes';
import { priceList } from './priceList/routes';
import { providers } from './providers/routes';
import { quotes } from './quotes/routes';
import { reviews } from './reviews/routes';
import { serviceBook } from './serviceBook/routes';
import { slots } from './slots/routes';
import { staff } from './staff/routes';
import { trackDays } from './trackDays/routes';
import { waitlist } from './waitlist/routes';
import { workshop } from './workshop/routes';

/** In the order that their tasks depend on each other: notices last, since they send the others' mail. */
export const areas: Area[] = [
  workshop,
  auth,
  providers,
  accounts,
  home,
  garage,
  serviceBook,
  priceList,
  slots,
  availability,
  bookings,
  staffBookings,
  waitlist,
  jobs,
  dyno,
  reviews,
  quotes,
  club,
  trackDays,
  staff,
  media,
  notices,
];
