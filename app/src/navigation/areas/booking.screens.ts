import { BookingScreen } from '../../screens/booking/BookingScreen';
import { BookingsScreen } from '../../screens/booking/BookingsScreen';
import { BookScreen } from '../../screens/booking/BookScreen';
import { PriceListScreen } from '../../screens/booking/PriceListScreen';
import { RescheduleScreen } from '../../screens/booking/RescheduleScreen';
import type { Screens } from '../types';
import type { BookingRoutes } from './booking';

export const bookingScreens: Screens<BookingRoutes> = {
  Book: BookScreen,
  Bookings: BookingsScreen,
  Booking: BookingScreen,
  Reschedule: RescheduleScreen,
  PriceList: PriceListScreen,
};
