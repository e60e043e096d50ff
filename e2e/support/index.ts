import { test as base, expect, type Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openShop, type Account, type Shop } from '../../server/test/support/shop';
import type { TestServerOptions } from '../../server/test/support/testServer';

export { expect };
export { force } from './force';
export { chooseFiles, choosePhotos } from './photos';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const named = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
export const startingWith = (page: Page, name: string) => named(page, new RegExp(`^${name}`));

/** Text on the screen in front: those behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

const webDir = join(import.meta.dirname, '../../app/dist');

interface OpenOptions {
  /** Signed out when left out. */
  as?: Pick<Account, 'token' | 'user'>;
  theme?: 'dark' | 'light';
  /** Another page than the test's own, such as one of `secondPage`. */
  page?: Page;
}

interface Fixtures {
  /** Set with `test.use`. The clock runs with the browser's unless `now` is given. */
  shopOptions: TestServerOptions;
  /** The real server, fresh for each test, serving the web build. */
  shop: Shop & { url: string };
  /** Opens one of the app's paths, such as `/garage`, on a device with nothing else stored. */
  open: (path: string, options?: OpenOptions) => Promise<void>;
  /** A customer whose garage holds one Golf. */
  owner: Account;
  /** A second device, with storage of its own. */
  secondPage: Page;
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  shopOptions: [{}, { option: true }],

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await use(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  shop: async ({ shopOptions }, use) => {
    if (!existsSync(webDir)) throw new Error('Build the web app first: npm run build:web -w app');
    const shop = await openShop({ now: 'real', ...shopOptions, config: { webDir, ...shopOptions.config } });
    const url = await shop.app.listen({ host: '127.0.0.1', port: 0 });
    await use({ ...shop, url });
    const closed = shop.close();
    shop.app.server.closeAllConnections();
    await closed;
  },

  open: async ({ shop, page: firstPage }, use) => {
    await use(async (path, { as, theme = 'dark', page = firstPage } = {}) => {
      const stored = {
        theme: JSON.stringify({ state: { theme }, version: 0 }),
        ...(as && { 'session.token': as.token, 'session.user': JSON.stringify(as.user) }),
      };
      // Any page of the origin can write its storage, and this one does not start the app.
      await page.goto(`${shop.url}/health`);
      await page.evaluate((entries) => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      }, stored);
      await page.goto(`${shop.url}/app${path}`);
    });
  },

  owner: async ({ shop }, use) => {
    const owner = await shop.customer();
    await shop.car(owner);
    await use(owner);
  },

  secondPage: async ({ browser, pageErrors }, use) => {
    const context = await browser.newContext();
    context.on('weberror', (event) => pageErrors.push(event.error()));
    await use(await context.newPage());
    await context.close();
  },
});
