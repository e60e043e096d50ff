import type { Area } from '../area';

export const reviews: Area = { routes: () => undefined };
