import type { Screens } from '../types';
import type { JobsRoutes } from './jobs';

export const jobsScreens: Screens<JobsRoutes> = {};
