import type { Page } from '@playwright/test';
import type { RouteKey } from '@tuning/core/api/routes';
import { forcedErrors, matchesRoute, type Fault } from '../../server/test/support/faults';

/** Forces a fault on the page's next request to a route, or on the next `times` of them. Gives the way to end it. */
export async function force(page: Page, key: RouteKey, fault: Fault, times = 1) {
  let left = times;
  await page.route(
    ({ pathname }) => matchesRoute(key, key.split(' ')[0]!, pathname),
    async (route) => {
      if (left === 0 || !key.startsWith(`${route.request().method()} `)) return route.fallback();
      left -= 1;
      if (typeof fault === 'number') return route.fulfill({ status: fault, json: forcedErrors[fault] });
      if (fault === 'lost-answer') await route.fetch();
      // Chromium reports `timedout` as the request's own time-out, so no test waits 15 s.
      return route.abort(fault === 'timeout' ? 'timedout' : 'connectionreset');
    },
  );
  return () => void (left = 0);
}
