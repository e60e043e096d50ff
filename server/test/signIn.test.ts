import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tuning/core/timeLimits';
import { expect, test } from 'vitest';
import { testShop } from './support';
import type { Shop } from './support/shop';

const email = 'mario@example.com';
const ask = (shop: Shop, address = email) =>
  shop.nobody.send('POST /auth/email/request', { body: { email: address } });
const verify = (shop: Shop, code: string) =>
  shop.nobody.send('POST /auth/email/verify', { body: { email, code } });
const wrongCode = (shop: Shop) => (shop.lastCode(email) === '000000' ? '000001' : '000000');

async function unfinishedUser(shop: Shop) {
  await ask(shop);
  const { token, user } = (await verify(shop, shop.lastCode(email))).body;
  return { ...shop.clientFor(token), user };
}

test('a code works once, spaced or not, for the address however it was typed', async () => {
  const shop = await testShop();
  expect((await ask(shop, ' Mario@Example.com')).status).toBe(204);
  const code = shop.lastCode(email);
  expect((await verify(shop, code.slice(1))).body.fields).toEqual({ code: 'The code has six digits' });
  expect((await verify(shop, `${code.slice(0, 3)} ${code.slice(3)}`)).body.user).toMatchObject({
    email,
    registered: false,
  });
  expect((await verify(shop, code)).status).toBe(422);
});

test('a code ends after ten minutes, or five wrong tries', async () => {
  const shop = await testShop();
  await ask(shop);
  shop.clock.advance(10 * MINUTE_MS);
  expect((await verify(shop, shop.lastCode(email))).body.code).toBe('code_expired');
  await ask(shop);
  for (let tries = 0; tries < 5; tries += 1)
    expect((await verify(shop, wrongCode(shop))).body.code).toBe('code_wrong');
  expect((await verify(shop, shop.lastCode(email))).body.code).toBe('code_expired');
  await ask(shop);
  expect((await verify(shop, shop.lastCode(email))).status).toBe(200);
});

test('the fourth code in a row has to wait, and signing in starts the count again', async () => {
  const shop = await testShop();
  for (let count = 0; count < 3; count += 1) expect((await ask(shop)).status).toBe(204);
  expect((await ask(shop)).body).toEqual({
    code: 'too_fast',
    message: 'Too many codes were asked for. Try again in 10 min',
  });
  await verify(shop, shop.lastCode(email));
  expect((await ask(shop)).status).toBe(204);
});

test('failures count across codes, and run out', async () => {
  const shop = await testShop();
  for (let count = 0; count < 10; count += 1) {
    if (count % 5 === 0) await ask(shop);
    await verify(shop, wrongCode(shop));
  }
  await ask(shop);
  expect((await verify(shop, shop.lastCode(email))).status).toBe(429);
  shop.clock.advance(HOUR_MS);
  await ask(shop);
  expect((await verify(shop, shop.lastCode(email))).status).toBe(200);
});

test('one client cannot flood mailboxes, but any number of people can sign in behind one address', async () => {
  const shop = await testShop();
  for (let count = 0; count < 105; count += 1) await shop.customer();
  for (let count = 0; count < 100; count += 1)
    expect((await ask(shop, `stranger${count}@example.com`)).status).toBe(204);
  expect((await ask(shop)).status).toBe(429);
});

test('codes and tokens are stored hashed', async () => {
  const shop = await testShop();
  await ask(shop);
  const stored = JSON.stringify([
    await shop.db.selectFrom('signInCodes').select(['emailHash', 'codeHash']).execute(),
    await shop.db.selectFrom('sessions').select('tokenHash').execute(),
  ]);
  for (const secret of [shop.lastCode(email), email, shop.staff.token]) expect(stored).not.toContain(secret);
  expect(Buffer.from(shop.staff.token, 'base64url')).toHaveLength(32);
});

test('a sign-up survives a bad referral code and an interruption, and happens once', async () => {
  const shop = await testShop();
  const friend = await shop.customer();
  const first = await unfinishedUser(shop);
  expect((await first.send('GET /cars')).status).toBe(403);
  for (const [referralCode, cause] of [
    ['NOSUCH22', /No customer/],
    [first.user.referralCode, /your own/],
  ]) {
    const { status, body } = await first.send('POST /auth/register', {
      body: { name: 'Mario', referralCode },
    });
    expect([status, body.fields.referralCode]).toEqual([422, expect.stringMatching(cause)]);
  }

  const resumed = await unfinishedUser(shop);
  const body = { name: ' Mario ', referralCode: ` ${friend.user.referralCode.toLowerCase()} ` };
  const { user } = await resumed.call('POST /auth/register', { body });
  expect(user).toMatchObject({
    id: first.user.id,
    name: 'Mario',
    referredBy: friend.user.id,
    referralDiscountCents: 2000,
  });
  expect(user.referralCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect((await resumed.send('POST /auth/register', { body })).status).toBe(409);
});

test('a session ends at sign-out, or after 30 idle days', async () => {
  const shop = await testShop();
  const [leaver, regular, idle] = [await shop.customer(), await shop.customer(), await shop.customer()];
  await leaver.call('POST /auth/logout');
  expect((await leaver.send('GET /me')).status).toBe(401);
  shop.clock.advance(29 * DAY_MS);
  await regular.me();
  shop.clock.advance(DAY_MS);
  expect([(await regular.send('GET /me')).status, (await idle.send('GET /me')).status]).toEqual([200, 401]);
});

test('a profile edit cannot grant staff, tier, spend or credits', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const body = {
    name: 'Mario',
    isStaff: true,
    tier: 'black',
    lifetimeSpendCents: 900_000,
    walletCents: 5000,
  };
  expect(await customer.call('PATCH /me', { body })).toEqual({ ...customer.user, name: 'Mario' });
});

test('the listed addresses become staff only while there is none', async () => {
  const shop = await testShop({ config: { staffEmails: ['staff@example.com', email] } });
  expect(shop.staff.user.isStaff).toBe(true);
  expect((await shop.customer({ email })).user.isStaff).toBe(false);
});

test('the general limit counts each account by itself', async () => {
  const shop = await testShop({ config: { rateLimitPerMinute: 8 } });
  const [busy, calm] = [await shop.customer(), await shop.customer()];
  const answers = await Promise.all(Array.from({ length: 9 }, () => busy.send('GET /me')));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(7);
  expect(answers.filter(({ body }) => body.code === 'too_fast')).toHaveLength(2);
  expect((await calm.send('GET /me')).status).toBe(200);
});
