import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDemo } from '../../src/demo/createDemo';
import { createClient } from '../support/client';
import { ledgerFaults } from '../support/ledgerCheck';

test('the sample workshop adds up, and only its sample accounts sign in with one tap', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'tuning-demo-'));
  const demo = await createDemo({ dataDir, webDir: null });
  onTestFinished(() => demo.close().then(() => rmSync(dataDir, { recursive: true })));
  const signIn = (email: string) =>
    createClient(() => demo.app).send('POST /demo/sign-in', { body: { email } });

  const { token, user } = (await signIn('gold@example.com')).body;
  expect(user).toMatchObject({ tier: 'gold', walletCents: 3000 });
  const { items } = await createClient(() => demo.app, token).call('GET /cars');
  expect(items.map(({ currentHp }) => currentHp)).toEqual([336, 228]);
  expect((await signIn('staff@example.com')).body.user.isStaff).toBe(true);
  expect((await signIn('friend@example.com')).status).toBe(404);
  expect(await ledgerFaults(demo.services.database.db)).toEqual([]);
});
