import type { Paths } from '../paths';

export type GarageRoutes = {
  Garage: undefined;
  Car: { carId: string };
  CarForm: { carId?: string; returnTo?: 'Book' } | undefined;
};

export const garagePaths: Paths<GarageRoutes> = {
  Garage: 'garage',
  Car: 'cars/:carId',
  CarForm: 'car-form',
};
