import type { Area } from '../area';

export const trackDays: Area = { routes: () => undefined };
