import { expect, test } from 'vitest';
import { testShop } from './support';

const linesOf = (file: string) => file.replace(/\r\n[ \t]/g, '').split(/\r\n|\r|\n/);
const fieldsOf = (file: string) =>
  Object.fromEntries(linesOf(file).map((line) => [line.split(':')[0], line.slice(line.indexOf(':') + 1)]));

test('each mail carries the same event, with a rising sequence, the new time and at last the cancellation', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const params = await shop.book(customer, {
    slotId: (await shop.slot({ start: '2027-03-26T09:00:00+01:00' })).id,
  });
  const later = await shop.slot({ start: '2027-03-29T09:00:00+02:00', durationHours: 1.5 });
  const download = await customer.send('GET /bookings/:id/calendar.ics', { params });
  expect(download.headers['content-type']).toContain('text/calendar');

  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params });
  await shop.staff.call('PATCH /staff/bookings/:id/move', { params, body: { slotId: later.id } });
  await customer.call('PATCH /bookings/:id/cancel', { params });
  await shop.runTasks();

  const attached = shop.mails.flatMap(({ attachments = [] }) => attachments.map(({ content }) => content));
  const events = [download.body, ...attached].map(fieldsOf);
  expect(events).toMatchObject([
    {
      SEQUENCE: '0',
      STATUS: 'TENTATIVE',
      DTSTART: '20270326T080000Z',
      SUMMARY: 'Stage 1 · Volkswagen Golf GTI',
    },
    { SEQUENCE: '1', STATUS: 'CONFIRMED', DTSTART: '20270326T080000Z', DTEND: '20270326T090000Z' },
    { SEQUENCE: '2', STATUS: 'CONFIRMED', DTSTART: '20270329T070000Z', DTEND: '20270329T083000Z' },
    { SEQUENCE: '3', STATUS: 'CANCELLED' },
  ]);
  expect(new Set(events.map(({ UID }) => UID))).toEqual(new Set([`${params.id}@tuning-workshop`]));
});

test("a car's name stays text in the file, which only its owner gets", async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const car = await shop.car(customer, { model: 'A;B,C\rSTATUS:CANCELLED\nEND:VEVENT' });
  const params = await shop.book(customer, { carId: car.id });

  const lines = linesOf((await customer.send('GET /bookings/:id/calendar.ics', { params })).body);
  expect(lines).toContain('SUMMARY:Stage 1 · Volkswagen A\\;B\\,C STATUS:CANCELLED END:VEVENT');
  expect(lines.filter((line) => /^(STATUS|END:VEVENT)/.test(line))).toEqual([
    'STATUS:TENTATIVE',
    'END:VEVENT',
  ]);
  expect((await (await shop.customer()).send('GET /bookings/:id/calendar.ics', { params })).status).toBe(404);
});

test('a booking that staff make is mailed with the first version of its event', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const [car, service, slot] = [await shop.car(customer), await shop.service(), await shop.slot()];
  await shop.staff.call('POST /staff/bookings', {
    body: { customerId: customer.user.id, carId: car.id, priceItemId: service.id, slotId: slot.id },
  });
  await shop.runTasks();
  expect(
    shop.mails.flatMap(({ attachments = [] }) => attachments.map(({ content }) => fieldsOf(content))),
  ).toMatchObject([{ SEQUENCE: '0', STATUS: 'CONFIRMED' }]);
});
