import type { Page } from '@playwright/test';
import type { Shop } from '../server/test/support/shop';
import { button, expect, field, force, test } from './support';

async function enterCode(page: Page, shop: Shop, typedEmail: string) {
  await button(page, 'Continue with email').click();
  await field(page, 'Email').fill(typedEmail);
  await button(page, 'Send code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await field(page, 'Code').fill(shop.lastCode(typedEmail.trim().toLowerCase()));
  await button(page, 'Sign in').click();
}

test('acceptance 1: a new user signs up by email code, and Garage shows "Add your first car"', async ({
  page,
  shop,
  open,
}) => {
  await open('/');
  await expect(page.getByText(/demo/i)).toHaveCount(0);
  await enterCode(page, shop, ' Mario@Example.com');
  await field(page, 'Name').fill('Mario Rossi');
  await button(page, 'Create account').click();
  await page.getByRole('tab', { name: 'Garage' }).click();
  await expect(page.getByText('Add your first car').first()).toBeVisible();
});

test('an interrupted sign-up resumes, and a bad referral code can be corrected', async ({
  page,
  shop,
  open,
}) => {
  const friend = await shop.customer();
  await open('/');
  await enterCode(page, shop, 'mario@example.com');
  await expect(page.getByText('Finish signing up')).toBeVisible();
  await page.reload();

  await field(page, 'Name').fill('Mario Rossi');
  await field(page, 'Referral code').fill('WRONG234');
  await button(page, 'Create account').click();
  await expect(field(page, 'Referral code')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Name')).toHaveValue('Mario Rossi');

  await field(page, 'Referral code').fill(` ${friend.user.referralCode.toLowerCase()} `);
  await button(page, 'Create account').click();
  await expect(page.getByRole('tab', { name: 'Garage' })).toBeVisible();
  expect((await (await shop.customer({ email: 'mario@example.com' })).me()).referredBy).toBe(friend.user.id);
});

test('sign-in explains each failure, and then opens the link that was asked for', async ({
  page,
  shop,
  open,
}) => {
  await shop.customer({ email: 'mario@example.com' });
  await open('/inbox');
  await button(page, 'Continue with email').click();
  await field(page, 'Email').fill('mario');
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter an email address')).toBeVisible();

  await field(page, 'Email').fill('mario@example.com');
  await force(page, 'POST /auth/email/request', 'network');
  await button(page, 'Send code').click();
  await expect(page.getByText('Check your connection and try again')).toBeVisible();
  await force(page, 'POST /auth/email/request', 'timeout');
  await button(page, 'Send code').click();
  await expect(page.getByText('took too long to answer')).toBeVisible();
  await button(page, 'Send code').click();

  await field(page, 'Code').fill('12345');
  await button(page, 'Sign in').click();
  await expect(page.getByText('The code has six digits')).toBeVisible();
  await field(page, 'Code').fill(shop.lastCode('mario@example.com').replace(/.../, '$& '));
  await button(page, 'Sign in').click();
  await expect(page.getByText('No notices yet')).toBeVisible();
});
