import type { Screens } from '../types';
import type { ServiceBookRoutes } from './serviceBook';

export const serviceBookScreens: Screens<ServiceBookRoutes> = {};
