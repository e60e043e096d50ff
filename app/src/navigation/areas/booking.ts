import type { Paths } from '../paths';

export type BookingRoutes = {
  Book:
    | {
        carId?: string;
        priceItemId?: string;
        quoteId?: string;
        day?: string;
        slotId?: string;
        soonest?: boolean;
      }
    | undefined;
  Bookings: undefined;
  Booking: { bookingId: string };
  Reschedule: { bookingId: string };
  PriceList: undefined;
};

export const bookingPaths: Paths<BookingRoutes> = {
  Book: { path: 'book', parse: { soonest: (text) => text === 'true' } },
  Bookings: 'bookings',
  Booking: 'bookings/:bookingId',
  Reschedule: 'bookings/:bookingId/reschedule',
  PriceList: 'prices',
};
