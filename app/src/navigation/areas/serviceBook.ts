import type { Paths } from '../paths';

export type ServiceBookRoutes = {
  ServiceBook: { carId: string };
  EntryForm: { carId: string; entryId?: string };
  ImportBook: { carId: string };
  StaffDyno: { jobId: string };
};

export const serviceBookPaths: Paths<ServiceBookRoutes> = {
  ServiceBook: 'cars/:carId/service-book',
  EntryForm: 'cars/:carId/entry',
  ImportBook: 'cars/:carId/import',
  StaffDyno: 'staff/jobs/:jobId/dyno',
};
