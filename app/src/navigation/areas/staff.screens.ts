import type { Screens } from '../types';
import type { StaffRoutes } from './staff';

export const staffScreens: Screens<StaffRoutes> = {};
