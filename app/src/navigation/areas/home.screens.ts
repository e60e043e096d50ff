import type { Screens } from '../types';
import type { HomeRoutes } from './home';

export const homeScreens: Screens<Omit<HomeRoutes, 'Home'>> = {};
