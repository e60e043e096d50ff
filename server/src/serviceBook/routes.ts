import type { Area } from '../area';

export const serviceBook: Area = { routes: () => undefined };
