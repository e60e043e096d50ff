import { describe, expect, test } from 'vitest';
import { testShop } from './support';
import type { Shop } from './support/shop';

const car = {
  make: 'Abarth',
  model: '595',
  year: 2019,
  plate: 'fx 201 lm',
  fuel: 'petrol',
  stockHp: 143,
} as const;

async function bookAtCounter(shop: Shop, customerId: string, start = shop.inDays(3)) {
  const carId = (
    await shop.staff.call('POST /staff/customers/:id/cars', { params: { id: customerId }, body: car })
  ).id;
  const body = {
    customerId,
    carId,
    priceItemId: (await shop.service()).id,
    slotId: (await shop.slot({ start })).id,
  };
  return shop.staff.call('POST /staff/bookings', { body });
}

test('search finds customers by plate, name, phone or email, however they are typed', async () => {
  const shop = await testShop();
  const nicolo = await shop.customer({ name: 'Nicolò De Test', email: 'nicolo@example.com' });
  await nicolo.call('PATCH /me', { body: { phone: '333 123 4567' } });
  await shop.car(nicolo, { plate: 'TÖL-A 12' });
  await shop.car(await shop.customer({ name: 'Anna Sample' }), { plate: 'AB123CD' });
  const search = async (q: string) =>
    (await shop.staff.call('GET /staff/customers', { query: { q } })).items.map(({ name }) => name);

  for (const q of ['töl a12', 'test NICOLO', '+39 333 1234567', '4567', 'Nicolo@example'])
    expect(await search(q), q).toEqual(['Nicolò De Test']);
  expect(await search('ab 123-cd')).toEqual(['Anna Sample']);
  expect(await search('123')).toEqual(['Anna Sample', 'Nicolò De Test']);
  for (const q of ['%%', '__', '--', 'nobody']) expect(await search(q), q).toEqual([]);
});

test('search follows a new name, plate and owner, and finds a part that hundreds share', async () => {
  const shop = await testShop();
  const search = async (q: string) =>
    (await shop.staff.call('GET /staff/customers', { query: { q } })).items.map(({ name }) => name);
  const [seller, buyer] = [await shop.customer({ name: 'Old Name' }), await shop.customer({ name: 'Buyer' })];
  const { id } = await shop.car(seller, { plate: 'AA111AA' });
  await seller.call('PATCH /me', { body: { name: 'Ελένη Παπαδοπούλου' } });
  await seller.call('PATCH /cars/:id', { params: { id }, body: { plate: 'BB222BB' } });
  for (const q of ['αδοπουλ', 'ΕΛΕ', 'ελ', '222b'])
    expect(await search(q), q).toEqual(['Ελένη Παπαδοπούλου']);
  for (const q of ['old name', 'AA111', 'παπαδακης']) expect(await search(q), q).toEqual([]);

  const { code } = await seller.call('POST /cars/:id/hand-over', { params: { id } });
  await buyer.call('POST /hand-overs', { body: { code } });
  expect(await search('222b')).toEqual(['Buyer']);

  await Promise.all(
    Array.from({ length: 210 }, (_, number) =>
      shop.staff.call('POST /staff/customers', { body: { name: `Common ${1000 + number}` } }),
    ),
  );
  expect((await search('common')).slice(0, 2)).toEqual(['Common 1000', 'Common 1001']);
  expect(await search('1209 common')).toEqual(['Common 1209']);
});

describe('a caller', () => {
  test('gets the booking and the car on first signing in with that email', async () => {
    const shop = await testShop();
    const caller = await shop.staff.call('POST /staff/customers', {
      body: { name: 'Carla Caller', email: ' Carla@Example.com' },
    });
    const booking = await bookAtCounter(shop, caller.id, shop.inDays(0, '10:30'));
    expect([caller.registered, booking.status]).toEqual([false, 'confirmed']);

    const carla = await shop.customer({ email: 'carla@example.com' });
    expect((await carla.call('GET /cars')).items).toMatchObject([{ plate: 'FX 201 LM' }]);
    expect((await carla.call('GET /bookings')).items).toMatchObject([{ id: booking.id }]);
  });

  test('needs no email, and staff can add one later but not change it once it is in use', async () => {
    const shop = await testShop();
    const params = await shop.staff.call('POST /staff/customers', {
      body: { name: 'Carla Caller', phone: '02 1234567' },
    });
    const booking = await bookAtCounter(shop, params.id);
    await shop.staff.call('PATCH /staff/customers/:id', { params, body: { email: 'carla@example.com' } });
    const carla = await shop.customer({ email: 'carla@example.com' });
    expect(await carla.me()).toMatchObject({ phone: '02 1234567' });
    expect((await carla.call('GET /bookings')).items).toMatchObject([{ id: booking.id }]);
    const again = await shop.staff.send('PATCH /staff/customers/:id', {
      params,
      body: { email: 'other@example.com' },
    });
    expect([again.status, again.body.code]).toEqual([409, 'own_account']);
  });

  test("cannot take a customer's address, or be booked with another's car", async () => {
    const shop = await testShop();
    const anna = await shop.customer({ name: 'Anna Sample' });
    const twin = await shop.staff.send('POST /staff/customers', {
      body: { name: 'Anna', email: anna.user.email },
    });
    expect([twin.status, twin.body.fields.email]).toEqual([409, expect.stringContaining('Anna Sample')]);

    const { carId, priceItemId, slotId } = await bookAtCounter(shop, anna.user.id);
    const caller = await shop.staff.call('POST /staff/customers', { body: { name: 'Carla Caller' } });
    const body = { customerId: caller.id, carId: carId!, priceItemId, slotId: slotId! };
    expect((await shop.staff.send('POST /staff/bookings', { body })).status).toBe(404);
  });
});

describe('the team', () => {
  test('an added address is staff from its first sign-in, and loses its rights at once when removed', async () => {
    const shop = await testShop();
    const params = await shop.staff.call('POST /staff/team', { body: { email: 'mate@example.com' } });
    await shop.runTasks();
    expect(shop.mails.at(-1)).toMatchObject({
      to: 'mate@example.com',
      subject: expect.stringContaining('team'),
    });
    expect((await shop.staff.send('POST /staff/team', { body: { email: 'mate@example.com' } })).status).toBe(
      409,
    );

    const mate = await shop.customer({ email: 'mate@example.com' });
    expect((await mate.call('GET /staff/team')).items).toHaveLength(2);
    await shop.book(await shop.customer({ name: 'Anna Sample' }));
    await shop.staff.call('DELETE /staff/team/:id', { params });
    expect((await mate.send('GET /staff/team')).status).toBe(403);
    expect(JSON.stringify(await mate.call('GET /notices'))).not.toContain('Anna Sample');
  });

  test('the last member stays, and someone who never signed up does not count', async () => {
    const shop = await testShop();
    await shop.staff.call('POST /staff/team', { body: { email: 'mistyped@example.com' } });
    const { status, body } = await shop.staff.send('DELETE /staff/team/:id', { params: shop.staff.user });
    expect([status, body.code]).toEqual([409, 'last_staff']);
  });

  test('of two who remove each other at once, one stays', async () => {
    const shop = await testShop();
    const mate = await shop.customer();
    await shop.staff.call('POST /staff/team', { body: { email: mate.user.email } });
    const answers = await Promise.all([
      shop.staff.send('DELETE /staff/team/:id', { params: mate.user }),
      mate.send('DELETE /staff/team/:id', { params: shop.staff.user }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 403]);
  });
});
