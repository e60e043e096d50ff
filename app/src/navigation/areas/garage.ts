import type { Paths } from '../paths';

export type GarageRoutes = {
  Garage: undefined;
  Car: { carId: string };
  CarForm: { carId?: string; returnTo?: 'Book' } | undefined;
  Mileage: { carId: string };
  DueForm: { carId: string; itemId?: string };
  HandOver: { carId: string };
  TakeOver: undefined;
  CarArchive: undefined;
};

export const garagePaths: Paths<GarageRoutes> = {
  Garage: 'garage',
  Car: 'cars/:carId',
  CarForm: 'car-form',
  Mileage: 'cars/:carId/mileage',
  DueForm: 'cars/:carId/reminder',
  HandOver: 'cars/:carId/hand-over',
  TakeOver: 'take-over',
  CarArchive: 'archive',
};
