import type { Paths } from '../paths';

export type StaffRoutes = {
  StaffConsole: undefined;
  StaffBooking: { bookingId: string };
};

export const staffPaths: Paths<StaffRoutes> = {
  StaffConsole: 'staff',
  StaffBooking: 'staff/bookings/:bookingId',
};
