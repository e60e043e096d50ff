import { NEW_CUSTOMER } from '../server/src/demo/accounts';
import { createDemoSignIn } from '../server/src/demo/signIn';
import { button, expect, field, test } from './support';

const { area, mailer } = createDemoSignIn();
test.use({ shopOptions: { demo: { area, accounts: [NEW_CUSTOMER] } } });

test('the demo shows the code, offers a sample account, and says why Apple and Google are missing', async ({
  page,
  shop,
  open,
}) => {
  shop.services.mailer = mailer;
  await open('/');
  await expect(page.getByText('Apple and Google sign-in are not offered here')).toBeVisible();
  await button(page, 'Continue with email').click();
  await field(page, 'Email').fill(NEW_CUSTOMER.email);
  await button(page, 'Send code').click();
  await expect(page.getByText(/Your code is \d{6}/)).toBeVisible();
  await button(page, 'Use code').click();
  await field(page, 'Name').fill(NEW_CUSTOMER.name);
  await button(page, 'Create account').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await open('/');
  await page.getByRole('button', { name: NEW_CUSTOMER.name }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
