import type { Area } from '../area';

export const providers: Area = { routes: () => undefined };
