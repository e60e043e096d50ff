import type { Screens } from '../types';
import type { QuotesRoutes } from './quotes';

export const quotesScreens: Screens<QuotesRoutes> = {};
