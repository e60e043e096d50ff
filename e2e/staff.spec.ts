import type { Page } from '@playwright/test';
import type { Shop } from '../server/test/support/shop';
import { TEST_NOW } from '../server/test/support/testServer';
import { setUpWorkshop, slotAt, slotsOn } from '../server/test/support/workshop';
import { button, expect, field, named, test } from './support';

test.use({ shopOptions: { now: TEST_NOW } });

const mention = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const dialog = (page: Page) => page.getByRole('dialog').last();

async function request(shop: Shop, name: string, plate: string, wallClock: string, durationHours = 4) {
  const customer = await shop.customer({ name });
  const booking = await shop.book(customer, {
    carId: (await shop.car(customer, { plate })).id,
    priceItemId: (await shop.service({ durationHours })).id,
    slotId: (await slotAt(shop, wallClock)).id,
  });
  const read = () => customer.call('GET /bookings/:id', { params: booking });
  return { customer, booking, read };
}

test('from an empty server to a bookable slot, with own hours and prices', async ({ page, shop, open }) => {
  await open('/', { as: shop.staff });
  await named(page, 'Set up your workshop').click();
  await button(page, 'Add a period').click();
  await page.getByRole('checkbox', { name: 'Friday, period 3' }).click();
  await field(page, 'Workshop name').fill('Test Tuning');
  await button(page, 'Open for bookings').click();
  await expect(page.getByText('Two periods overlap on the same day').first()).toBeVisible();
  await page.getByRole('checkbox', { name: 'Friday, period 3' }).click();

  await named(page, /^Stage 1/).click();
  await field(page, 'Price from').fill('549,90');
  await button(page, 'Save').click();
  await button(page, 'Open for bookings').click();
  await expect(page.getByText('0 h of 16 h booked')).toBeVisible();

  const customer = await shop.customer();
  const [stage1] = (await customer.call('GET /price-items')).items;
  const saturday = await slotAt(shop, '2027-03-06T09:00');
  expect((await shop.book(customer, { priceItemId: stage1!.id, slotId: saturday.id })).price.dueCents).toBe(
    54_990,
  );
});

test('the queue shows a new request unasked, confirms in one tap, warns of an over-full day and rejects', async ({
  page,
  shop,
  open,
}) => {
  await setUpWorkshop(shop, { bays: 1 });
  await open('/staff', { as: shop.staff });
  await expect(page.getByText('No requests are waiting')).toBeVisible();
  const anna = await request(shop, 'Anna Test', 'AA111AA', '2027-03-03T09:00', 6);
  const ben = await request(shop, 'Ben Test', 'BB222BB', '2027-03-03T10:00');

  await button(page, 'Confirm: Stage 1 · AA111AA').click({ timeout: 20_000 });
  await expect(button(page, 'Start: Stage 1 · AA111AA')).toBeVisible();
  await button(page, 'Confirm: Stage 1 · BB222BB').click();
  await expect(page.getByText('Wed 3 Mar would have 10 h of work for 8 h available.')).toBeVisible();
  await button(page, 'Go back').click();

  await button(page, 'Reject: Stage 1 · BB222BB').click();
  await button(page, 'Reject request').click();
  await expect(page.getByText('This is required')).toBeVisible();
  await button(page, 'Fully booked that day').click();
  await button(page, 'Reject request').click();
  await expect(page.getByText('No requests are waiting')).toBeVisible();
  expect(await ben.read()).toMatchObject({ status: 'rejected', rejectReason: 'Fully booked that day' });

  await button(page, 'Start: Stage 1 · AA111AA').click();
  await button(page, 'Complete: Stage 1 · AA111AA').click();
  await expect(page).toHaveURL(new RegExp(`/staff/jobs/${(await anna.read()).jobId}/complete`));
});

test('search leads to a booking, which is moved and then marked as a no-show', async ({
  page,
  shop,
  open,
}) => {
  await setUpWorkshop(shop);
  const { read } = await request(shop, 'Anna Test', 'AA 111 AA', '2027-03-03T09:00');
  await request(shop, 'Ben Test', 'BB222BB', '2027-03-03T09:00');
  await open('/staff/search', { as: shop.staff });
  await page.getByRole('searchbox').fill('aa-111');
  await named(page, 'Anna Test').click();
  await expect(mention(page, 'Ben Test')).toHaveCount(0);
  await named(page, /Stage 1.*AA 111 AA/).click();
  await expect(button(page, 'Mark as no-show')).toHaveCount(0);

  await button(page, 'Move to another slot').click();
  await named(page, /^15:00/).click();
  await button(page, 'Move').click();
  await expect(page.getByText('From Wed 3 Mar, 09:00', { exact: true })).toBeVisible();

  shop.clock.set('2027-03-03T15:30:00+01:00');
  await open(`/staff/bookings/${(await read()).id}`, { as: shop.staff });
  await button(page, 'Mark as no-show').click();
  await dialog(page).getByRole('button', { name: 'Mark as no-show' }).click();
  await expect(page.getByText('Wed 3 Mar, 15:30 · Test Mechanic')).toBeVisible();
  expect(await read()).toMatchObject({ status: 'cancelled', cancelReason: 'No-show' });
});

test('a caller is booked in, and finds booking and car on signing up', async ({ page, shop, open }) => {
  await setUpWorkshop(shop);
  await shop.service();
  await open('/staff', { as: shop.staff });
  await button(page, 'New booking').click();
  await button(page, 'New caller').click();
  await field(page, 'Name').fill('Carla Caller');
  await field(page, 'Email').fill('carla@example.com');
  await button(page, 'Continue').click();

  const car = { Make: 'Abarth', Model: '595', Plate: 'fx 201 lm', Year: '2019', 'Stock power': '145 cv' };
  for (const [name, value] of Object.entries(car)) await field(page, name).fill(value);
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Abarth 595 · FX 201 LM' })).toBeChecked();
  await named(page, /^Service/).click();
  await named(page, /^Stage 1/).click();
  await named(page, /^Drop-off/).click();
  await named(page, /^11:00/).click();
  await button(page, 'Book and confirm').click();
  await expect(button(page, 'Start')).toBeVisible();

  const carla = await shop.customer({ email: 'carla@example.com' });
  expect((await carla.call('GET /cars')).items).toMatchObject([{ plate: 'FX 201 LM', stockHp: 143 }]);
  expect((await carla.call('GET /bookings')).items).toMatchObject([
    { status: 'confirmed', start: '2027-03-01T11:00:00+01:00' },
  ]);
});

test('closing a day moves one booking and cancels another, and reopening brings its slots back', async ({
  page,
  shop,
  open,
}) => {
  await setUpWorkshop(shop);
  const anna = await request(shop, 'Anna Test', 'AA111AA', '2027-03-03T10:00');
  const ben = await request(shop, 'Ben Test', 'BB222BB', '2027-03-03T14:00');
  await open('/staff/closures', { as: shop.staff });
  await button(page, 'Close days').click();
  await page.getByLabel('First day').fill('2027-03-03');
  await field(page, 'Reason').fill('Dyno service');
  await expect(page.getByText('Moves to Thu 4 Mar, 10:00')).toBeVisible();
  await button(page, 'Cancel it: BB222BB').click();
  await button(page, 'Close these days').click();
  await button(page, 'Close and tell them').click();

  await expect(button(page, 'Reopen: Wed 3 Mar')).toBeVisible();
  expect([(await anna.read()).start, (await ben.read()).status]).toEqual([
    '2027-03-04T10:00:00+01:00',
    'cancelled',
  ]);
  await button(page, 'Reopen: Wed 3 Mar').click();
  await button(page, 'Reopen').click();
  await expect(page.getByText('No closures ahead')).toBeVisible();
  expect(await slotsOn(shop, '2027-03-03')).toHaveLength(8);
});

test('the board shows a two-day job: days stacked on a phone, side by side at the counter', async ({
  page,
  shop,
  open,
}) => {
  await setUpWorkshop(shop);
  const { booking } = await request(shop, 'Anna Test', 'AA111AA', '2027-03-03T14:00', 10);
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params: booking });
  await open('/staff/board', { as: shop.staff });
  const [first, second] = [named(page, '14:00–18:00 · Day 1 of 2'), named(page, '09:00–16:00 · Day 2 of 2')];
  const sideBySide = async () => (await first.boundingBox())!.x < (await second.boundingBox())!.x;
  expect(await sideBySide()).toBe(false);
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect.poll(sideBySide).toBe(true);

  await named(page, /^Thu 4.*6 h of 16 h/).click();
  await expect(page.getByRole('heading', { name: 'Thursday 4 March' })).toBeVisible();
  await named(page, 'Anna Test').click();
  await expect(page.getByText('Thu 4 Mar, 16:00')).toBeVisible();
});

test.describe('on a device in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("a slot is added on the workshop's clock, and a booked one cannot move", async ({
    page,
    shop,
    open,
  }) => {
    await open('/staff/slots', { as: shop.staff });
    await page.getByLabel('Go to a date').fill('2027-03-29');
    await button(page, 'Add a slot').click();
    await page.getByLabel('Starts').fill('08:30');
    await button(page, 'Save').click();
    await expect(named(page, /^08:30/)).toBeVisible();
    const slot = await slotAt(shop, '2027-03-29T08:30:00+02:00');

    await shop.book(await shop.customer(), { slotId: slot.id });
    await named(page, /^08:30/).click();
    await page.getByLabel('Starts').fill('09:30');
    await button(page, 'Save').click();
    await expect(page.getByText('This slot has a booking. Move or cancel it first')).toBeVisible();
  });
});

test('a booked service is hidden when removed, and can be listed again at a new price', async ({
  page,
  shop,
  open,
}) => {
  const customer = await shop.customer();
  await shop.book(customer);
  await open('/staff/prices', { as: shop.staff });
  await named(page, /^Stage 1/).click();
  await button(page, 'Remove').click();
  await dialog(page).getByRole('button', { name: 'Remove' }).click();
  await named(page, /^Stage 1.*Hidden/).click();
  await field(page, 'Price from').fill('550');
  await page.getByRole('switch', { name: 'On the price list' }).click();
  await button(page, 'Save').click();
  await expect(named(page, /^Stage 1.*550 €/)).toBeVisible();
  expect((await customer.call('GET /price-items')).items).toMatchObject([{ priceFromCents: 55_000 }]);
});

test('staff are added and removed, but not the last one', async ({ page, shop, open }) => {
  const mate = await shop.customer({ name: 'Mia Mate' });
  await open('/staff/team', { as: shop.staff });
  await field(page, 'Email').fill(mate.user.email);
  await button(page, 'Add staff').click();
  await expect(button(page, 'Remove: Mia Mate')).toBeVisible();
  expect((await mate.me()).isStaff).toBe(true);

  await button(page, 'Remove: Mia Mate').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove: Mia Mate')).toHaveCount(0);
  await button(page, 'Remove: Test Mechanic').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('The workshop needs one staff member')).toBeVisible();
});
