import type { Area } from '../area';

export const quotes: Area = { routes: () => undefined };
