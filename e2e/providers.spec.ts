import type { Page } from '@playwright/test';
import { startOpenIdProvider, type OpenIdProvider } from '../server/test/support/openIdProvider';
import { button, expect, field, test as base } from './support';

const test = base.extend<{ provider: OpenIdProvider }>({
  provider: async ({}, use) => {
    const provider = await startOpenIdProvider();
    await use(provider);
    provider.close();
  },
  shopOptions: ({ provider }, use) => use({ config: { providers: provider.config } }),
});

const homeTab = (page: Page) => page.getByRole('tab', { name: 'Home' });

test("Apple signs up through the server's callback, with its name and a referral code", async ({
  page,
  shop,
  open,
  provider,
}) => {
  const friend = await shop.customer();
  provider.appleUser = { name: { firstName: 'Niccolò', lastName: 'Rossi' } };
  await open('/');
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Continue with Apple').click(),
  ]);
  await popup.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });

  await expect(field(page, 'Name')).toHaveValue('Niccolò Rossi');
  await field(page, 'Referral code').fill(friend.user.referralCode);
  await button(page, 'Create account').click();
  await expect(homeTab(page)).toBeVisible();
  expect((await (await shop.customer({ email: 'mario@example.com' })).me()).referredBy).toBe(friend.user.id);
});

test('Google asks for our email code once when it does not vouch for the address', async ({
  page,
  shop,
  open,
  provider,
}) => {
  await shop.customer({ email: 'mario@example.com' });
  provider.person = { ...provider.person, hd: undefined };
  await open('/');
  await button(page, 'Continue with Google').click();
  await expect(page.getByText('One more step')).toBeVisible();
  await field(page, 'Email').fill('mario@example.com');
  await button(page, 'Send code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await field(page, 'Code').fill(shop.lastCode('mario@example.com'));
  await button(page, 'Sign in').click();
  await expect(homeTab(page)).toBeVisible();

  await open('/');
  await button(page, 'Continue with Google').click();
  await expect(homeTab(page)).toBeVisible();
});
