import type { Paths } from '../paths';

export type StaffRoutes = {
  StaffConsole: undefined;
  StaffBooking: { bookingId: string };
  StaffBoard: { day?: string; view?: 'day' | 'week' } | undefined;
  /** With `to`, a result leads straight to a new booking. */
  StaffSearch: { to?: 'book' } | undefined;
  StaffCustomer: { customerId: string };
  StaffNewBooking: { customerId: string };
  StaffSettings: undefined;
  StaffSlots: undefined;
  StaffPrices: undefined;
  StaffClosures: undefined;
  StaffNewClosure: undefined;
  StaffTeam: undefined;
};

export const staffPaths: Paths<StaffRoutes> = {
  StaffConsole: 'staff',
  StaffBooking: 'staff/bookings/:bookingId',
  StaffBoard: 'staff/board',
  StaffSearch: 'staff/search',
  StaffCustomer: 'staff/customers/:customerId',
  StaffNewBooking: 'staff/customers/:customerId/book',
  StaffSettings: 'staff/settings',
  StaffSlots: 'staff/slots',
  StaffPrices: 'staff/prices',
  StaffClosures: 'staff/closures',
  StaffNewClosure: 'staff/closures/new',
  StaffTeam: 'staff/team',
};
