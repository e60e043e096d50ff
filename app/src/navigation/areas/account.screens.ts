import type { Screens } from '../types';
import type { AccountRoutes } from './account';

export const accountScreens: Screens<AccountRoutes> = {};
