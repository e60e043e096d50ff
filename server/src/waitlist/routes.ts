import type { Area } from '../area';

export const waitlist: Area = { routes: () => undefined };
