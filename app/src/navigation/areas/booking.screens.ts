import type { Screens } from '../types';
import type { BookingRoutes } from './booking';

export const bookingScreens: Screens<BookingRoutes> = {};
