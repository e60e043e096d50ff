import type { RouteKey } from '@tuning/core/api/routes';

/**
 * What a test can force on a request. With `lost-answer` the server carries the request out and the
 * app never hears of it; with the others the request does not reach the server.
 */
export type Fault = 401 | 409 | 500 | 'timeout' | 'network' | 'lost-answer';

export const forcedErrors = {
  401: { code: 'signed_out', message: 'Sign in to continue' },
  409: { code: 'slot_full', message: 'Slot just filled' },
  500: { code: 'server_error', message: 'Something went wrong on our side. Try again' },
};

export function matchesRoute(route: RouteKey, method: string, path: string): boolean {
  const pattern = route.replaceAll('.', '\\.').replace(/:\w+/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(`${method.toUpperCase()} ${path}`);
}
