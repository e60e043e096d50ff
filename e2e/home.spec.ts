import { button, expect, field, force, named, test } from './support';

test('Home leads with the live job and its latest update, then the next booking', async ({
  page,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  const { jobId } = await shop.startedJob(customer);
  await shop.staff.call('POST /staff/jobs/:id/updates', {
    params: { id: jobId },
    body: { text: 'On the dyno' },
  });
  await shop.book(customer);
  await open('/', { as: customer });

  await expect(named(page, /Next booking · Requested/)).toBeVisible();
  await expect(named(page, /^Enable updates/)).toBeVisible();
  await expect(named(page, /^Staff console/)).toHaveCount(0);
  await named(page, /In the workshop.*On the dyno/).click();
  await expect(page).toHaveURL(`${shop.url}/app/jobs/${jobId}`);
});

test('the chosen car sets the figures, and what is due on it opens its booking', async ({
  page,
  shop,
  owner,
  open,
}) => {
  const car = await shop.car(owner, { make: 'Mazda', model: 'MX-5', stockHp: 184 });
  await owner.call('POST /cars/:id/due-items', {
    params: { id: car.id },
    body: { title: 'Oil change', dueDate: shop.inDays(12).slice(0, 10) },
  });
  await open('/', { as: owner });

  await named(page, /^Selected car/).click();
  await page.getByRole('radio', { name: /MX-5/ }).click();
  await expect(page.getByText('184 hp')).toBeVisible();
  await named(page, /Oil change · 12 days left/).click();
  await expect(page.getByRole('tab', { name: 'Book' })).toHaveAttribute('aria-selected', 'true');
});

test('a second start shows Home from the cache while the server says nothing', async ({
  page,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  await shop.book(customer);
  await open('/', { as: customer });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('nextTrackDay');
  await expect.poll(stored).toContain('stockHp');

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    () => undefined,
  );
  await page.reload();
  await expect(named(page, /Next booking/)).toBeVisible();
  await expect(page.getByText('245 hp')).toBeVisible();
});

test('Home needs one script, and a failed load offers another try', async ({ page, shop, open }) => {
  await page.route(/deferred-.*\.js/, () => undefined);
  // The start asks ahead, and Home asks again if that failed, so the fault lasts until the test ends it.
  const recover = await force(page, 'GET /home', 500, Infinity);
  await open('/', { as: await shop.customer() });
  await expect(button(page, 'Try again')).toBeVisible();
  recover();
  await button(page, 'Try again').click();
  await expect(named(page, /^Book a service/)).toBeVisible();
});

test('Club, Wallet and Invite show what a customer has earned', async ({ page, context, shop, open }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const customer = await shop.customer();
  await shop.completedJob(customer, { workCents: 300_000 });
  await shop.earnCredits(customer);
  await shop.customer({ name: 'Waiting Friend', referralCode: customer.user.referralCode });
  await open('/club', { as: customer });

  await expect(page.getByRole('heading', { name: 'Gold' })).toBeVisible();
  await expect(page.getByText('Spend 3,000 € more to reach Black.')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Progress to Black' })).toHaveAttribute(
    'aria-valuenow',
    '25',
  );

  await named(page, /^Wallet/).click();
  await expect(page.getByRole('heading', { name: '30 €' })).toBeVisible();
  await named(page, /^Earned.*\+30 €/).click();
  await expect(page.getByText('30 € earned')).toBeVisible();
  await expect(page.getByText('Awaiting first job')).toBeVisible();

  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Copy code').click();
  await expect.poll(clipboard).toBe(customer.user.referralCode);
  await button(page, 'Share').click();
  await expect.poll(clipboard).toContain(`my code ${customer.user.referralCode} and get 20 € off`);
});

test('staff add a track day, a customer registers interest, and staff see who', async ({
  page,
  secondPage,
  shop,
  open,
}) => {
  await open('/staff/track-days', { as: shop.staff });
  await button(page, 'Add a track day').click();
  await field(page, 'Title').fill('Spring open pit');
  await field(page, 'Circuit').fill('Monza');
  await field(page, 'Places').fill('12');
  await field(page, 'Price').fill('1.290');
  await expect(page.getByText('Read as 1,290 €')).toBeVisible();

  await page.getByLabel('Date').fill(shop.inDays(-2).slice(0, 10));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This day has passed');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Date').fill(shop.inDays(20).slice(0, 10));
  await button(page, 'Save').click();
  await expect(page.getByText('0 interested')).toBeVisible();

  await open('/', { as: await shop.customer({ name: 'Keen Driver' }), page: secondPage });
  await named(secondPage, /Spring open pit/).click();
  await button(secondPage, 'Register interest').click();
  await expect(secondPage.getByText('11 of 12')).toBeVisible();
  await secondPage.context().setOffline(true);
  await expect(button(secondPage, 'Withdraw interest')).toBeDisabled();

  await named(page, /Spring open pit/).click();
  await expect(page.getByText('Keen Driver')).toBeVisible();
  await button(page, 'Delete track day').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No track days planned' })).toBeVisible();
});

test("a customer who opens a staff screen's address is told that it is not theirs", async ({
  page,
  shop,
  open,
}) => {
  await open('/staff/track-days', { as: await shop.customer() });
  await expect(page.getByRole('heading', { name: 'For workshop staff' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`${shop.url}/app/`);
});

test('an address survives a reload, and one opened while signed out is followed after signing in', async ({
  page,
  shop,
  open,
}) => {
  const { user } = await shop.customer();
  await open('/wallet');
  await button(page, 'Continue with email').click();
  await field(page, 'Email').fill(user.email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(shop.lastCode(user.email));
  await button(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: 'Wallet' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Wallet' })).toBeVisible();
  await expect(page).toHaveURL(`${shop.url}/app/wallet`);
});

test("the browser's Back button asks before typed text is lost", async ({ page, shop, open }) => {
  await open('/staff/track-days', { as: shop.staff });
  await button(page, 'Add a track day').click();
  await field(page, 'Title').fill('Half a thought');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Half a thought');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Add a track day')).toBeVisible();
  await expect(page).toHaveURL(`${shop.url}/app/staff/track-days`);
});
