import type { Paths } from '../paths';

export type ServiceBookRoutes = {
  ServiceBook: { carId: string };
  EntryForm: { carId: string; entryId?: string };
  StaffDyno: { jobId: string };
};

export const serviceBookPaths: Paths<ServiceBookRoutes> = {
  ServiceBook: 'cars/:carId/service-book',
  EntryForm: 'cars/:carId/entry',
  StaffDyno: 'staff/jobs/:jobId/dyno',
};
