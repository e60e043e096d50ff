import type { Page } from '@playwright/test';
import { testVideo } from '../server/test/support/media';
import {
  button,
  chooseFiles,
  choosePhotos,
  expect,
  field,
  force,
  shown,
  startingWith,
  test,
} from './support';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const expand = (page: Page, title: string) => startingWith(page, title).click();
const TITLE = 'Stage 1 · Volkswagen Golf GTI';

/** A headless browser has nowhere to show a notification, so the page keeps a list of them. */
function recordNotifications() {
  const shown: unknown[] = [];
  function Recorded(title: string, { body }: NotificationOptions) {
    shown.push({ title, body });
  }
  Recorded.permission = 'granted';
  Object.assign(window, { Notification: Recorded, shown });
}

test("acceptance 6: completing an invitee's first job takes 20 € off it, and gives the referrer 30 €", async ({
  page,
  shop,
  open,
}) => {
  const referrer = await shop.customer();
  const invitee = await shop.customer({ referralCode: referrer.user.referralCode });
  const { jobId } = await shop.startedJob(invitee);

  await open(`/jobs/${jobId}`, { as: shop.staff });
  await button(page, 'Complete job').click();
  await expect(field(page, 'Work price')).toHaveValue('500');
  await expect(field(page, 'Power after')).toHaveValue('245');
  await expect(shown(page, '480 €')).toBeVisible();
  await button(page, 'Confirm and complete').click();
  await expect(button(page, 'Correct job')).toBeVisible();

  await open(`/jobs/${jobId}`, { as: invitee });
  for (const line of ['Invitation discount', '−20 €', '480 €']) await expect(shown(page, line)).toBeVisible();
  await open('/wallet', { as: referrer });
  await expect(shown(page, '30 €').first()).toBeVisible();
  expect((await referrer.me()).walletCents).toBe(3000);
});

test('acceptance 7: an update with a photo notifies the owner and shows in the timeline', async ({
  page,
  secondPage,
  shop,
  open,
}) => {
  const owner = await shop.customer();
  const { jobId } = await shop.startedJob(owner);
  await secondPage.addInitScript(recordNotifications);
  const polling = secondPage.waitForResponse(/\/updates/);
  await open(`/jobs/${jobId}`, { as: owner, page: secondPage });
  await polling;

  await open(`/jobs/${jobId}`, { as: shop.staff });
  await button(page, 'Post update').click();
  await field(page, 'Update').fill('The car is on the dyno');
  await choosePhotos(button(page, 'Add photos or videos'));
  await expect(button(page, 'Remove Photo 1')).toBeVisible();
  await button(page, 'Send to customer').click();
  await expect(heading(page, 'Live updates')).toBeVisible();

  await expect
    .poll(() => secondPage.evaluate(() => Reflect.get(window, 'shown')))
    .toEqual([{ title: TITLE, body: 'The car is on the dyno' }]);
  await expect(secondPage.getByRole('listitem').first()).toContainText('The car is on the dyno');
  await button(secondPage, 'Open Photo 1').click();
  const photo = secondPage
    .getByRole('dialog', { name: 'Photo viewer' })
    .getByRole('img', { name: 'Photo 1' });
  await expect(photo).toHaveJSProperty('naturalWidth', 640);
});

test('a video update plays inline, and one that fails to load says so and can be tried again', async ({
  page,
  shop,
  open,
}) => {
  const { jobId } = await shop.startedJob(await shop.customer());
  await open(`/staff/jobs/${jobId}/update`, { as: shop.staff });
  await field(page, 'Update').fill('First pull');
  const clip = async (seconds: number) => ({
    name: 'pull.mp4',
    mimeType: 'video/mp4',
    buffer: await testVideo({ seconds }),
  });
  await chooseFiles(button(page, 'Add photos or videos'), [await clip(20), await clip(61)]);
  await expect(shown(page, 'A video can last at most 60 seconds.')).toBeVisible();
  await button(page, 'Remove Video 2').click();
  await button(page, 'Send to customer').click();

  await page.route(/\.mp4\?/, (route) => route.abort());
  await button(page, 'Play video').click();
  await expect(page.getByText('This video could not be played')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Play video').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('acceptance 10: a 200 € job on top of 1,900 € makes the customer Gold', async ({ page, shop, open }) => {
  const customer = await shop.customer();
  await shop.completedJob(customer, { workCents: 190_000 });
  const { jobId } = await shop.startedJob(customer);

  await open(`/staff/jobs/${jobId}/complete`, { as: shop.staff });
  const warning = page.getByText('This bill takes the customer to Gold');
  await field(page, 'Work price').fill('99,99');
  await expect(page.getByText('Read as 99.99 €')).toBeVisible();
  await expect(warning).toBeHidden();
  await field(page, 'Work price').fill('200');
  await expect(warning).toBeVisible();
  await button(page, 'Confirm and complete').click();
  await expect(button(page, 'Correct job')).toBeVisible();

  await open('/club', { as: customer });
  await expect(shown(page, '2,100 €')).toBeVisible();
  await expect(page.getByText('Spend 3,900 € more to reach Black.')).toBeVisible();
  await expect(shown(page, 'Your tier').locator('..')).toContainText('Gold');
});

test('a full completion takes lines, a dyno peak, the build sheet and a reminder, and asks about the mileage', async ({
  page,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  const car = await shop.car(customer, { odometerKm: 64_250 });
  const { jobId } = await shop.startedJob(customer, { carId: car.id });
  await open(`/staff/jobs/${jobId}/complete`, { as: shop.staff });

  await expand(page, 'Report');
  await field(page, 'Mileage').fill('6.490');
  await field(page, 'Work done').fill('Downpipe fitted and mapped');
  await expand(page, 'Parts and labour');
  await button(page, 'Add a line').click();
  await field(page, 'Description').fill('Downpipe');
  await field(page, 'Amount').fill('620');
  await button(page, 'Add').click();
  await expand(page, 'Dyno runs');
  const run = {
    name: 'after.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('RPM,Power (hp)\n3000,180\n4000,240\n5000,290\n6000,310\n'),
  };
  await chooseFiles(page.getByRole('button', { name: /^Attach.*after/i }), [run]);
  await expect(field(page, 'Power after')).toHaveValue('310');
  await expand(page, 'Build sheet');
  await field(page, 'Parts fitted').fill('Downpipe\n\nPanel filter');
  await expand(page, 'Due next');
  await button(page, 'Add a reminder').click();
  await field(page, 'What is due').fill('Spark plugs');
  await field(page, 'Due at').fill('80.000');
  await button(page, 'Add').click();

  await button(page, 'Confirm and complete').click();
  await expect(shown(page, 'The lines add up to 620 €, but the work price is 500 €')).toBeVisible();
  await button(page, 'Use 620 € as the work price').click();
  await button(page, 'Confirm and complete').click();
  await expect(page.getByText('You entered 6,490 km, but the car had 64,250 km')).toBeVisible();
  await button(page, 'Change it').click();
  await field(page, 'Mileage').fill('64.900');
  await button(page, 'Confirm and complete').click();

  for (const words of ['+65', '64,900 km', 'Downpipe fitted and mapped', 'Downpipe'])
    await expect(shown(page, words)).toBeVisible();
  expect(await customer.call('GET /cars/:id/profile', { params: { id: car.id } })).toMatchObject({
    build: { stage: 1, parts: [{ name: 'Downpipe' }, { name: 'Panel filter' }] },
    due: [{ title: 'Spark plugs', dueKm: 80_000 }],
  });
});

test('a correction needs a reason, asks about an unlikely power, and is saved once', async ({
  page,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  const job = await shop.completedJob(customer, { advice: 'Use 98 octane' });
  await open(`/jobs/${job.id}`, { as: shop.staff });
  await button(page, 'Correct job').click();
  await field(page, 'Work price').fill('450');
  await field(page, 'Power after').fill('2800');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'This is required')).toBeVisible();
  await field(page, 'Reason for the correction').fill('Wrong figures');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'The car had 245 hp, and you entered 2,800 hp.')).toBeVisible();
  await button(page, 'Change it').click();
  await field(page, 'Power after').fill('280');
  await force(page, 'PATCH /staff/jobs/:id/correct', 'lost-answer');
  await button(page, 'Save correction').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Save correction').click();

  for (const words of ['Wrong figures', '500 € → 450 €', '300 hp → 280 hp', 'Use 98 octane'])
    await expect(shown(page, words)).toBeVisible();
  expect((await customer.me()).lifetimeSpendCents).toBe(45_000);
});

test('acceptance 12: a 4-star review closes the dialog, and "Leave a review" goes', async ({
  page,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  await open(`/jobs/${(await shop.completedJob(customer)).id}`, { as: customer });
  await button(page, 'Leave a review').click();
  // About what a keyboard leaves of a small phone.
  await page.setViewportSize({ width: 360, height: 330 });
  await field(page, 'Your comments').fill('Pulls hard');
  await expect(button(page, 'Submit review')).toBeInViewport({ ratio: 1 });
  await button(page, 'Submit review').click();
  await expect(shown(page, 'Choose from 1 to 5 stars')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Submit review').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect(button(page, 'Leave a review')).toBeHidden();

  await open('/staff/reviews', { as: shop.staff });
  await expect(shown(page, 'Pulls hard')).toBeVisible();
});
