import { DAY_MS } from '@tuning/core/timeLimits';
import { uploadPhoto } from '../server/test/support/media';
import { setUpWorkshop } from '../server/test/support/workshop';
import { button, choosePhotos, expect, field, force, shown, startingWith, test } from './support';
import {
  bookingScene,
  confirmBooking,
  expectRequested,
  MONDAY,
  priceLine,
  tapsToBook,
  upcoming,
} from './support/booking';

test.use(MONDAY);

test("a booking takes 4 taps from a car's card, 4 from the services, 3 for the soonest and 2 to book again", async ({
  page,
  shop,
  open,
}) => {
  const { customer, morning } = await bookingScene(shop);
  const second = await shop.car(customer, { make: 'BMW', model: 'M140i' });
  await shop.slot({ start: shop.inDays(4) });
  const [service, soonest, confirm] = [
    startingWith(page, 'Stage 1'),
    startingWith(page, 'Soonest'),
    button(page, 'Confirm booking'),
  ];

  await open('/garage', { as: customer });
  expect(await tapsToBook(page, [button(page, 'Book BMW M140i'), service, soonest, confirm])).toBe(4);
  expect(await upcoming(customer)).toMatchObject([{ carId: second.id, slotId: morning.id }]);

  await button(page, 'Cancel booking').click();
  await button(page, 'Yes, cancel it').click();
  await expect(button(page, 'Book again')).toBeVisible();
  expect(await tapsToBook(page, [button(page, 'Book again'), confirm])).toBe(2);
  expect(await upcoming(customer)).toMatchObject([{ carId: second.id, slotId: morning.id }]);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Book' }).click();
  expect(await tapsToBook(page, [service, soonest, confirm])).toBe(3);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Book' }).click();
  const friday = page.getByRole('radio', { name: 'Friday 5 March, Free' });
  expect(await tapsToBook(page, [service, friday, startingWith(page, '09:00'), confirm])).toBe(4);
  expect(await upcoming(customer)).toHaveLength(3);
});

test("the browser's Back and Forward move through the steps, and then Back leaves the flow", async ({
  page,
  shop,
  open,
}) => {
  const { customer } = await bookingScene(shop);
  await open('/garage', { as: customer });
  await page.getByRole('tab', { name: 'Book' }).click();
  await startingWith(page, 'Stage 1').click();
  await page.goBack();
  await startingWith(page, 'See the full price list').click();
  await button(page, 'Book Stage 1').click();
  await expect(page).toHaveURL(/book$/);
  await expect(shown(page, 'Choose a time')).toBeVisible();
  await button(page, 'Change service: Stage 1').click();
  await startingWith(page, 'Stage 1').click();
  await startingWith(page, 'Soonest').click();
  await field(page, 'Note').fill('Still here');

  await page.goBack();
  await expect(shown(page, 'Choose a time')).toBeVisible();
  await page.goForward();
  await expect(field(page, 'Note')).toHaveValue('Still here');
  await page.goBack();
  await startingWith(page, '15:00').click();
  await expect(shown(page, 'Check and confirm')).toBeVisible();
  for (const step of ['Choose a time', 'Choose a service', 'Choose a time']) {
    await page.goBack();
    await expect(shown(page, step)).toBeVisible();
  }
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('the loser of a race sees "Slot just filled" with fresh slots, and keeps their choices', async ({
  page,
  shop,
  open,
}) => {
  const { customer, service, morning, afternoon } = await bookingScene(shop);
  await open('/book', { as: customer });
  await startingWith(page, 'Stage 1').click();
  await button(page, '09:00, 1 place left').click();
  await field(page, 'Note').fill('It hesitates at 3,000 rpm');
  await shop.book(await shop.customer(), { priceItemId: service.id, slotId: morning.id });
  await button(page, 'Confirm booking').click();

  await expect(page.getByRole('alert')).toHaveText('Slot just filled');
  await expect(button(page, '09:00, Full')).toBeDisabled();
  await button(page, '15:00, 2 places left').click();
  await confirmBooking(page);
  expect(await upcoming(customer)).toMatchObject([
    { slotId: afternoon.id, note: 'It hesitates at 3,000 rpm' },
  ]);
});

test('a Confirm whose answer was lost books once, though sent again after a restart', async ({
  page,
  shop,
  open,
}) => {
  const { customer, service } = await bookingScene(shop);
  await shop.earnCredits(customer);
  await open(`/book?priceItemId=${service.id}&soonest=true`, { as: customer });
  await page.getByRole('switch', { name: 'Use my credits' }).click();
  await force(page, 'POST /bookings', 'lost-answer');
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('alert')).toContainText('it will not book twice');
  expect(await upcoming(customer)).toHaveLength(1);

  await page.reload();
  await expect(priceLine(page, 'To pay')).toContainText('470 €');
  await button(page, 'Send again').click();
  await expectRequested(page);
  expect(await upcoming(customer)).toMatchObject([{ creditsAppliedCents: 3000 }]);
});

test('a draft survives two days and a restart with its note and photo, and waits out being offline', async ({
  page,
  shop,
  open,
  context,
}) => {
  const { customer, service } = await bookingScene(shop);
  await open(`/book?priceItemId=${service.id}&soonest=true`, { as: customer });
  await button(page, 'Change time: Thu 4 Mar, 09:00').click();
  await startingWith(page, '15:00').click();
  await field(page, 'Note').fill('The engine light is on');
  await choosePhotos(button(page, 'Add photos'));
  await expect(button(page, 'Open Photo 1')).toBeVisible();

  // The photo's signed address has run out by then. A route turns the browser's cache off.
  shop.clock.advance(2 * DAY_MS);
  await page.route('**/media/*', (route) => route.continue());
  await page.reload();
  await expect(button(page, 'Open Photo 1').locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  await expect(button(page, 'Change time: Thu 4 Mar, 15:00')).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue('The engine light is on');
  await context.setOffline(true);
  await expect(button(page, 'Confirm booking')).toBeDisabled();
  await expect(shown(page, 'You are offline. Booking needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await confirmBooking(page);

  const booking = await customer.call('GET /bookings/:id', { params: (await upcoming(customer))[0]! });
  expect(booking).toMatchObject({ note: 'The engine light is on', photos: [{ kind: 'photo' }] });
});

test("a price that changed is confirmed again, and an invitee's 20 € is only mentioned", async ({
  page,
  shop,
  open,
}) => {
  const { customer, service } = await bookingScene(shop);
  const invitee = await shop.customer({ referralCode: customer.user.referralCode });
  await shop.car(invitee);
  await open(`/book?priceItemId=${service.id}&soonest=true`, { as: invitee });
  await expect(shown(page, /20 € comes off your first completed job/)).toBeVisible();
  await expect(priceLine(page, 'Total')).toContainText('500 €');

  await shop.staff.call('PATCH /staff/price-items/:id', {
    params: service,
    body: { priceFromCents: 55_000 },
  });
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('alert')).toContainText('The price is now 550 €');
  await expect(priceLine(page, 'Total')).toContainText('550 €');
  expect(await upcoming(invitee)).toEqual([]);
  await confirmBooking(page);
  expect(await upcoming(invitee)).toMatchObject([{ price: { dueCents: 55_000 } }]);
});

test('a quote brings its car, service and price, and another car goes back to the list price', async ({
  page,
  shop,
  open,
}) => {
  const { customer, service } = await bookingScene(shop);
  const car = await shop.car(customer, { make: 'BMW', model: 'M140i' });
  const photoUrls = [(await uploadPhoto(customer)).url];
  const quote = await customer.call('POST /quotes', {
    body: { carId: car.id, description: 'A custom map for a hybrid turbo', photoUrls },
  });
  const reply = { priceCents: 90_000, durationHours: 6, priceItemId: service.id };
  await shop.staff.call('PATCH /staff/quotes/:id/reply', { params: quote, body: reply });

  await open(`/book?quoteId=${quote.id}`, { as: customer });
  await startingWith(page, 'Soonest').click();
  await expect(priceLine(page, 'Quoted price')).toContainText('900 €');
  await button(page, 'Change car: BMW M140i').click();
  await startingWith(page, 'Volkswagen Golf GTI').click();
  await expect(priceLine(page, 'Price from')).toContainText('500 €');

  await page.goto(`${shop.url}/app/book?quoteId=${quote.id}`);
  await expect(priceLine(page, 'Quoted price')).toContainText('900 €');
  await confirmBooking(page);
  expect(await upcoming(customer)).toMatchObject([{ quoteId: quote.id, carId: car.id, durationHours: 6 }]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("days and times are the workshop's and say so, across its clock change", async ({
    page,
    shop,
    open,
  }) => {
    await setUpWorkshop(shop);
    const customer = await shop.customer();
    await shop.car(customer);
    await shop.service({ durationHours: 16 });
    await shop.slot({ start: '2027-03-28T09:00:00+02:00' });
    await open('/book', { as: customer });
    await startingWith(page, 'Stage 1').click();
    await startingWith(page, 'Soonest Mon 1 Mar, 14:00').click();
    await expect(shown(page, 'Cannot be cancelled')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Next month').click();
    await expect(page.getByRole('radio', { name: 'Thursday 1 April, Free' })).toBeChecked();
    await button(page, 'Previous month').click();
    await page.getByRole('radio', { name: 'Sunday 28 March, Free' }).click();
    await expect(shown(page, 'Times are the workshop’s, in Rome.')).toBeVisible();
    await startingWith(page, '09:00').click();
    await expect(shown(page, 'Cancel before Sat 27 Mar, 08:00')).toBeVisible();
    await expect(shown(page, /^Ready by Tue 30 Mar, 18:00/)).toBeVisible();
    await confirmBooking(page);
    await expect(shown(page, 'Sun 28 Mar, 09:00')).toBeVisible();
    expect(await upcoming(customer)).toMatchObject([{ start: '2027-03-28T09:00:00+02:00' }]);
  });
});
