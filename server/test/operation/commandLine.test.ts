import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { STAFF_EMAIL } from '../support/testServer';
import { runCoreJob } from './support/coreJob';
import { overHttp, signUpByMail } from './support/overHttp';
import { BUILT_CLI, PATIENTLY, scratchDir, startProgram, whenListening } from './support/program';
import { createSite } from './support/site';

test('an unknown command shows the usage and fails', async () => {
  const { code, output } = await startProgram([...BUILT_CLI, 'start']).ended;
  expect({ code, output }).toEqual({ code: 1, output: expect.stringContaining('Usage: tuning-workshop') });
});

test('serve names every bad setting at once, and repeats no value', async () => {
  const bad = {
    PORT: '70000',
    DATABASE_URL: 'mysql://owner:hunter2@localhost/shop',
    WORKSHOP_TZ: 'Rome',
    STAFF_EMAILS: 'a@example.com; b@example.com',
    SMTP_URL: 'owner:hunter2@mail.example.com',
    MAIL_FROM: '',
    PUBLIC_URL: 'https://example.com/app',
    TRUST_PROXY: 'perhaps',
    RATE_LIMIT_PER_MINUTE: '0',
    LOG_LEVEL: 'loud',
  };
  const site = await createSite('sqlite');
  const { code, output } = await site.run(['serve'], bad);
  expect(code).toBe(1);
  expect(
    output
      .match(/^ {2}\w+/gm)
      ?.map((name) => name.trim())
      .sort(),
  ).toEqual(Object.keys(bad).sort());
  expect(output).not.toContain('hunter2');
  expect(existsSync(site.env.DATA_DIR)).toBe(false);
});

test('serve names the setting behind a port, folder or database that it cannot use', async () => {
  const site = await createSite('sqlite');
  const taken = new URL(site.mail.url).port;
  const unusable = {
    PORT: taken,
    DATA_DIR: join(BUILT_CLI[1]!, 'data'),
    DATABASE_URL: 'postgres://127.0.0.1:1/shop',
  };
  for (const [name, value] of Object.entries(unusable)) {
    expect(await site.run(['serve'], { [name]: value })).toEqual({
      code: 1,
      output: expect.stringContaining(name),
    });
  }
});

test('serve runs the core job with real mail, and logs nothing secret or personal', async () => {
  const site = await createSite('postgres');
  const server = await site.serve();
  const nobody = overHttp(server);
  expect(await nobody.call('GET /workshop')).toMatchObject({ demo: null });
  expect((await nobody.send('GET /demo/code', { query: { email: STAFF_EMAIL } })).status).toBe(404);
  expect(await (await fetch(`${server.url}/openapi.json`)).text()).toContain('creditsAppliedCents');
  const staff = await signUpByMail(site, server, STAFF_EMAIL);
  const customer = await signUpByMail(site, server, 'quirina@example.com', 'Quirina Test');
  const { car, photo } = await runCoreJob(customer, staff);

  // Both of these errors quote the person in their message.
  expect(
    (await nobody.send('POST /auth/email/request', { body: { email: 'unknown.quirina@example.com' } }))
      .status,
  ).toBe(503);
  await site.inspect((db) => sql`alter table users add check (cast(phone as integer) > 0)`.execute(db));
  expect((await customer.send('PATCH /me', { body: { phone: '+39 555 0199' } })).status).toBe(500);
  await fetch(`${server.url}/quirina?token=${customer.token}`);

  const { code, output } = await server.signal('SIGTERM');
  expect(code).toBe(0);
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.flatMap(({ err }) => err?.code ?? [])).toEqual(['EENVELOPE', '22P02']);
  expect(lines.map(({ res }) => res)).toContainEqual({ method: 'GET', route: '/cars/:id', statusCode: 200 });
  const signature = new URL(photo.thumbUrl).searchParams.get('signature')!;
  for (const secret of [
    customer.token,
    staff.token,
    signature,
    car.id,
    car.plate,
    'quirina',
    '555 0199',
    '@example.com',
    'rattles',
  ]) {
    expect(output.toLowerCase()).not.toContain(secret.toLowerCase());
  }
  expect(output).not.toMatch(new RegExp(`[" ]${customer.code}[" ]`));
});

test('a stop lets a request that is under way finish', async () => {
  const site = await createSite('sqlite');
  const { token } = await site.prepare((shop) => shop.customer());
  const server = await site.serve();
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/me`, { method: 'PATCH', headers });
  await new Promise((resolve) => slow.on('continue', resolve));

  const ended = server.signal('SIGTERM');
  await expect.poll(server.output, PATIENTLY).toContain('stopping');
  const answer = new Promise((resolve) =>
    slow.on('response', (response) => resolve(response.resume().statusCode)),
  );
  slow.end(JSON.stringify({ name: 'Just In Time' }));
  expect(await answer).toBe(200);
  expect((await ended).code).toBe(0);
  expect(existsSync(join(site.env.DATA_DIR, 'workshop.sqlite-wal'))).toBe(false);
});

test("the demo ignores a real workshop's settings, and keeps its own data over a restart", async () => {
  const site = await createSite('postgres');
  const folder = scratchDir();
  const start = () =>
    whenListening(startProgram([...BUILT_CLI, 'demo'], { ...site.env, HOST: '0.0.0.0' }, folder));
  const first = await start();
  const { demo } = await overHttp(first).call('GET /workshop');
  expect(demo!.accounts.length).toBeGreaterThanOrEqual(3);
  for (const { email } of demo!.accounts) expect(first.output()).toContain(email);

  const email = 'newcomer@example.com';
  await overHttp(first).call('POST /auth/email/request', { body: { email } });
  const { code } = await overHttp(first).call('GET /demo/code', { query: { email } });
  const session = await overHttp(first).call('POST /auth/email/verify', { body: { email, code: code! } });
  expect((await first.signal('SIGINT')).code).toBe(0);
  expect(await overHttp(await start(), session).call('GET /me')).toMatchObject({ email });

  expect(site.mail.subjectsTo(email)).toEqual([]);
  expect(existsSync(site.env.DATA_DIR)).toBe(false);
  expect(await site.inspect((db) => db.selectFrom('users').select('id').execute())).toEqual([]);
});
