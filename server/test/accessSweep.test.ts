import { accessOf, type RouteKey } from '@tuning/core/api/routes';
import { expect, test } from 'vitest';
import { testShop } from './support';
import { everyRow } from './support/everyRow';
import { uploadPhoto } from './support/media';
import { asSent, requestFor } from './support/sweep/requests';
import { ROUTE_KEYS } from './support/sweep/samples';
import { MARKS, setFullScene } from './support/sweep/scene';

const withAccess = (...kinds: string[]) => ROUTE_KEYS.filter((key) => kinds.includes(accessOf(key)));

/** These would end the caller's session halfway through a sweep, and name no record. */
const SIGNING_OUT: RouteKey[] = ['POST /auth/logout', 'DELETE /me'];
const CUSTOMER_ROUTES = withAccess('customer', 'signingUp').filter((key) => !SIGNING_OUT.includes(key));

test('only sign-in, signed media and what the welcome screen shows are open to anyone', () => {
  expect(withAccess('public').filter((key) => !key.includes(' /auth/'))).toEqual([
    'GET /health',
    'GET /workshop',
    'GET /media/:name',
  ]);
});

test('without a session, with an unfinished one, and without staff rights, every route refuses and nothing changes', async () => {
  const shop = await testShop();
  const scene = await setFullScene(shop);
  const email = 'unfinished@example.com';
  await shop.nobody.call('POST /auth/email/request', { body: { email } });
  const { token } = await shop.nobody.call('POST /auth/email/verify', {
    body: { email, code: shop.lastCode(email) },
  });
  const before = await everyRow(shop.services.database);
  const matrix = [
    { caller: shop.nobody, keys: withAccess('signingUp', 'customer', 'staff'), status: 401 },
    { caller: shop.clientFor('made-up'), keys: withAccess('signingUp', 'customer', 'staff'), status: 401 },
    { caller: shop.clientFor(token), keys: withAccess('customer', 'staff'), status: 403 },
    { caller: scene.owner, keys: withAccess('staff'), status: 403 },
    { caller: shop.nobody, keys: ['GET /media/:name' as const], status: 404 },
  ];
  for (const { caller, keys, status } of matrix) {
    for (const key of keys) {
      const answer = await caller.send(key, asSent(requestFor(key, scene)));
      expect.soft(answer.status, key).toBe(status);
    }
  }
  expect(await everyRow(shop.services.database)).toEqual(before);
});

test("another customer gets a 404 for each of the owner's records, in a path or a body, and learns nothing", async () => {
  const shop = await testShop();
  const scene = await setFullScene(shop);
  const stranger = await shop.customer();
  const ownCar = await shop.car(stranger);
  const { url } = await uploadPhoto(stranger);
  const ownJob = await shop.completedJob(stranger, {}, { carId: ownCar.id });
  const own = {
    carId: ownCar.id,
    jobId: ownJob.id,
    photoUrls: [url],
    quoteId: undefined,
    entryId: undefined,
  };
  const secrets = [
    scene.owner.user,
    scene.car,
    scene.job,
    scene.quote,
    scene.booking,
    scene.waiting,
    scene.photo,
  ].map(({ id }) => id);
  const ownersRows = async () =>
    Object.values(await everyRow(shop.services.database))
      .flat()
      .filter((row) => secrets.some((id) => row.includes(id)));
  const before = await ownersRows();

  async function attempt(key: RouteKey, request: ReturnType<typeof requestFor>, isForeign: boolean) {
    const { status, bytes } = await stranger.send(key, asSent(request));
    if (isForeign) expect.soft(status, `${key} ${JSON.stringify(request.body)} ${bytes}`).toBe(404);
    expect.soft(String(bytes), key).not.toMatch(new RegExp([MARKS.source, ...secrets].join('|'), 'i'));
  }

  for (const key of CUSTOMER_ROUTES) {
    const inOwnCar = key.includes('/cars/:id') ? { id: ownCar.id } : {};
    const foreign = requestFor(key, scene);
    const harmless = requestFor(key, scene, own);
    // Track days belong to the workshop, and are the same for everyone.
    const isForeignPath = key.includes(':id') && !key.includes('/track-days/');
    await attempt(key, { ...harmless, params: foreign.params }, isForeignPath);
    const params = { ...foreign.params, ...inOwnCar };
    if (/\/cars\/:id\/.*:/.test(key)) await attempt(key, { ...harmless, params }, true);
    for (const field of Object.keys(own).filter((name) => foreign.body?.[name])) {
      await attempt(
        key,
        {
          params,
          query: {},
          files: undefined,
          body: {
            ...harmless.body,
            plate: `OWN ${field.length}`,
            slotId: (await shop.slot()).id,
            [field]: foreign.body![field],
          },
        },
        true,
      );
    }
  }
  expect(await ownersRows()).toEqual(before);
});

test('the same requests do reach the records when their owner or staff send them', async () => {
  const shop = await testShop();
  const scene = await setFullScene(shop);
  for (const key of withAccess('customer', 'staff').filter((read) => /^GET .*:id/.test(read))) {
    const caller = accessOf(key) === 'staff' ? shop.staff : scene.owner;
    expect.soft((await caller.send(key, asSent(requestFor(key, scene)))).status, key).toBe(200);
  }
});
