import { readFile } from 'node:fs/promises';
import { button, expect, shown, startingWith, test } from './support';
import { bookingScene, confirmBooking, expectRequested, MONDAY, upcoming } from './support/booking';

test.use(MONDAY);

test('rescheduling keeps the old place if the new one fills, then moves and updates the calendar file', async ({
  page,
  shop,
  open,
}) => {
  const { customer, car, service, morning, afternoon } = await bookingScene(shop);
  await shop.slot({ start: shop.inDays(4) });
  const booking = await shop.book(customer, { carId: car.id, priceItemId: service.id, slotId: afternoon.id });
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params: booking });
  await open(`/bookings/${booking.id}`, { as: customer });
  await button(page, 'Reschedule').click();
  await expect(button(page, '15:00, Booked now')).toBeDisabled();
  await button(page, '09:00, 1 place left').click();
  await shop.book(await shop.customer(), { priceItemId: service.id, slotId: morning.id });
  await button(page, 'Move to Thu 4 Mar, 09:00').click();
  await expect(page.getByRole('alert')).toHaveText('Slot just filled');
  expect(await upcoming(customer)).toMatchObject([{ slotId: afternoon.id, status: 'confirmed' }]);

  await page.getByRole('radio', { name: 'Friday 5 March, Free' }).click();
  await button(page, '09:00, 2 places left').click();
  await button(page, 'Move to Fri 5 Mar, 09:00').click();
  await expectRequested(page);
  await expect(page.getByRole('listitem')).toContainText(['Requested', 'Confirmed', 'From Thu 4 Mar, 15:00']);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/DTSTART:20270305T080000Z.*SEQUENCE:2/s);

  shop.clock.set('2027-03-04T09:00:00+01:00');
  await page.reload();
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await expect(shown(page, /^Within 24 hours of the slot/)).toBeVisible();
});

test('a full day has a waiting list, whose notice leads straight to the place that frees', async ({
  page,
  shop,
  open,
}) => {
  const { customer, service } = await bookingScene(shop);
  const friday = await shop.slot({ start: shop.inDays(4), capacity: 1 });
  const other = await shop.customer();
  const held = await shop.book(other, { priceItemId: service.id, slotId: friday.id });
  await open(`/book?priceItemId=${service.id}`, { as: customer });
  await page.getByRole('radio', { name: 'Friday 5 March, Full' }).click();
  await button(page, 'Join the waiting list').click();
  await expect(shown(page, 'You are on the waiting list')).toBeVisible();

  await other.call('PATCH /bookings/:id/cancel', { params: held });
  await open('/bookings', { as: customer });
  await page.getByRole('tab', { name: 'Waiting list' }).click();
  await expect(button(page, 'Book 09:00')).toBeVisible();
  await open('/inbox', { as: customer });
  await startingWith(page, '.*A place is free').click();
  await expect(button(page, 'Change time: Fri 5 Mar, 09:00')).toBeVisible();
  await confirmBooking(page);

  expect(await upcoming(customer)).toMatchObject([{ slotId: friday.id }]);
  expect((await customer.call('GET /waitlist')).items).toEqual([]);
});
