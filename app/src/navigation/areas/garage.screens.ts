import type { Screens } from '../types';
import type { GarageRoutes } from './garage';

export const garageScreens: Screens<GarageRoutes> = {};
