import type { Area } from '../area';

export const dyno: Area = { routes: () => undefined };
