import { button, expect, field, test } from './support';

test('a notice arrives while the app is open, its toast opens the booking, and the inbox marks it once', async ({
  page,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  const booking = await shop.book(customer);
  const firstPoll = page.waitForResponse(/\/updates/);
  await open('/', { as: customer });
  await firstPoll;

  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params: { id: booking.id } });
  await page.getByText(/^Booking confirmed: /).click();
  await expect(page).toHaveURL(`${shop.url}/app/bookings/${booking.id}`);

  await page.goBack();
  await page.getByRole('button', { name: /, 1 new$/ }).click();
  await expect.poll(async () => (await customer.me()).unreadNotices).toBe(0);
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: /^(Inbox|Notices|Notifications)$/ }).click();
  await expect(page.getByText('Booking confirmed', { exact: true })).toBeVisible();
  await expect(page.getByText('New', { exact: true })).toHaveCount(0);
});

test('Profile checks and saves the details, keeps the theme, and signs out leaving nothing', async ({
  page,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  await open('/profile', { as: customer });
  await field(page, 'Name').fill(' ');
  await field(page, 'Phone').fill('call me');
  await button(page, 'Save').click();
  await expect(page.getByText('This is required')).toBeVisible();
  await expect(page.getByText('Enter a phone number')).toBeVisible();

  await field(page, 'Name').fill('Giulia Bianchi');
  await field(page, 'Phone').fill('+39 02 1234567');
  await button(page, 'Save').click();
  await expect(page.getByText('Giulia Bianchi')).toBeVisible();
  expect(await customer.me()).toMatchObject({ name: 'Giulia Bianchi', phone: '+39 02 1234567' });

  await page.getByRole('switch', { name: 'Dark theme' }).click();
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Dark theme' })).not.toBeChecked();

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['theme']);
  await expect.poll(async () => (await customer.send('GET /me')).status).toBe(401);
});

test('deleting the account warns of the credits and the kept hash, and needs a connection', async ({
  page,
  context,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  await shop.earnCredits(customer);
  await open('/delete-account', { as: customer });
  await expect(page.getByText('You lose 30 € of credits')).toBeVisible();
  await expect(page.getByText(/keyed hash of your email address/)).toBeVisible();

  await context.setOffline(true);
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(button(page, 'Continue with email')).toBeVisible();
  expect((await customer.send('GET /me')).status).toBe(401);
});

test("where the browser allows it, a notice is also the browser's notification", async ({
  page,
  context,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  const booking = await shop.book(customer);
  await context.grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct: (Real, [title, options]) => Object.assign(window, { shown: new Real(title, options) }).shown,
    });
  });
  const firstPoll = page.waitForResponse(/\/updates/);
  await open('/', { as: customer });
  await firstPoll;
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params: { id: booking.id } });

  const shown = await page.waitForFunction((): Notification => Reflect.get(window, 'shown'));
  expect(await shown.evaluate(({ title }) => title)).toBe('Booking confirmed');
  await shown.evaluate((notification) => notification.dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`${shop.url}/app/bookings/${booking.id}`);
  expect((await customer.me()).pushToken).toMatch(/^poll:web:/);
});
