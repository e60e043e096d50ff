import type { Shop } from '../server/test/support/shop';
import { button, expect, field, shown, startingWith, test } from './support';
import { bookingScene, confirmBooking, MONDAY, priceLine, upcoming } from './support/booking';

test.use(MONDAY);

async function goldScene(shop: Shop) {
  const scene = await bookingScene(shop);
  const { customer, car, service, afternoon } = scene;
  await shop.completedJob(
    customer,
    { workCents: 200_000 },
    { carId: car.id, priceItemId: service.id, slotId: afternoon.id },
  );
  return scene;
}

test('acceptance 2: with no car, Book asks for one first, and comes back to the same place', async ({
  page,
  shop,
  open,
}) => {
  const service = await shop.service();
  await shop.slot();
  await open('/', { as: await shop.customer() });
  await page.getByRole('tab', { name: 'Book' }).click();
  await expect(page.getByRole('heading', { name: 'Add a car first' })).toBeVisible();

  await page.goto(`${shop.url}/app/book?priceItemId=${service.id}`);
  await button(page, 'Add a car').click();
  for (const [picker, choice] of [
    ['Make', 'Volkswagen'],
    ['Model', 'Golf'],
  ] as const) {
    await startingWith(page, picker).click();
    await page.getByRole('searchbox').fill(choice);
    await page.getByRole('searchbox').press('Enter');
  }
  await field(page, 'Year').fill('2020');
  await field(page, 'Plate').fill('ab 123 cd');
  await page.getByRole('radio', { name: 'Petrol' }).click();
  await field(page, 'Stock power').fill('245');
  await button(page, 'Save car').click();

  await expect(page.getByRole('heading', { name: 'Choose a time' })).toBeVisible();
  await expect(button(page, 'Change service: Stage 1')).toBeVisible();
  await expect(button(page, 'Change car: Volkswagen Golf')).toBeVisible();
});

test('acceptance 3: Stage 1 in a free slot is requested, and takes one place', async ({
  page,
  shop,
  open,
}) => {
  const { customer, afternoon } = await bookingScene(shop);
  await open('/book', { as: customer });
  await expect(startingWith(page, 'Stage 1')).toContainText('Needs: 98 octane fuel');
  await startingWith(page, 'Stage 1').click();
  await expect(page.getByRole('radio', { name: 'Thursday 4 March, Free' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Monday 1 March, Past' })).toBeDisabled();
  await button(page, '15:00, 2 places left').click();
  await expect(shown(page, 'Cancel before Wed 3 Mar, 15:00')).toBeVisible();
  await confirmBooking(page);

  expect(await upcoming(customer)).toMatchObject([{ status: 'requested', slotId: afternoon.id }]);
  const { items } = await customer.call('GET /slots', { query: { date: '2027-03-04' } });
  expect(items.map(({ booked }) => booked)).toEqual([0, 1]);
  await button(page, 'Back').click();
  await expect(startingWith(page, 'Next booking · Requested')).toContainText('Thu 4 Mar, 15:00');
  await page.goto(`${shop.url}/app/bookings`);
  await expect(startingWith(page, 'Stage 1')).toContainText('Requested');
});

test('acceptance 4: a Gold customer sees 5% off 500 €, and a total of 475 €', async ({
  page,
  shop,
  open,
}) => {
  const { customer } = await goldScene(shop);
  await open('/book', { as: customer });
  await expect(startingWith(page, 'Stage 1')).toContainText('475 €');
  await startingWith(page, 'Stage 1').click();
  await startingWith(page, 'Soonest').click();
  await expect(priceLine(page, 'Price from')).toContainText('500 €');
  await expect(priceLine(page, 'Club discount (5%)')).toContainText('−25 €');
  await expect(priceLine(page, 'Total')).toContainText('475 €');
});

test('acceptance 5: 30 € of credits make it 445 €, and a rejection returns them', async ({
  page,
  shop,
  open,
}) => {
  const { customer, service } = await goldScene(shop);
  await shop.earnCredits(customer);
  await open(`/book?priceItemId=${service.id}&soonest=true`, { as: customer });
  await page.getByRole('switch', { name: 'Use my credits' }).click();
  await expect(priceLine(page, 'Total')).toContainText('445 €');

  for (const [typed, error] of [
    ['30,01', 'You can use at most 30 €'],
    ['abc', /^Enter an amount/],
  ] as const) {
    await field(page, 'Credits to use').fill(typed);
    await expect(shown(page, error)).toBeVisible();
    await expect(button(page, 'Confirm booking')).toBeDisabled();
  }
  await field(page, 'Credits to use').fill('30');
  await confirmBooking(page);
  const [booking] = await upcoming(customer);
  expect([booking!.price.dueCents, (await customer.me()).walletCents]).toEqual([44_500, 0]);

  await shop.staff.call('PATCH /staff/bookings/:id/reject', {
    params: booking!,
    body: { reason: 'The dyno is down' },
  });
  await page.reload();
  await expect(shown(page, /^Reason: The dyno is down/)).toContainText('30 € of credits is back');
  await page.goto(`${shop.url}/app/wallet`);
  await expect(shown(page, /Reversed/)).toBeVisible();
  const wallet = await customer.call('GET /wallet');
  expect([wallet.balanceCents, wallet.items[0]]).toMatchObject([
    3000,
    { type: 'reversal', amountCents: 3000 },
  ]);
});

test('acceptance 11: offline, the never-opened price list shows with the banner, and Book is disabled', async ({
  page,
  shop,
  open,
  context,
}) => {
  const { customer } = await bookingScene(shop);
  await shop.service({ name: 'Airbag light reset', category: 'alarm_reset', priceFromCents: 4990 });
  await open('/more', { as: customer });
  await expect(startingWith(page, 'Price list')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Airbag light reset'));

  await context.setOffline(true);
  await startingWith(page, 'Price list').click();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, 'You are offline. Booking needs a connection.')).toBeVisible();
  await expect(button(page, 'Book Stage 1')).toBeDisabled();
  await page.getByRole('searchbox').fill('airbag');
  await expect(shown(page, '49.90 €')).toBeVisible();
  await expect(button(page, 'Book Stage 1')).toBeHidden();

  await context.setOffline(false);
  await button(page, 'Book Airbag light reset').click();
  await expect(startingWith(page, 'Soonest')).toBeVisible();
});
