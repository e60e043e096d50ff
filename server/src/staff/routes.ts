import type { Area } from '../area';

export const staff: Area = { routes: () => undefined };
