import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { findChromium } from '../../../e2e/support/chromium';
import { NEW_CUSTOMER, STAFF_MEMBER } from '../../src/demo/accounts';
import { runCoreJob } from '../operation/support/coreJob';
import { overHttp, signUpByMail } from '../operation/support/overHttp';
import { scratchDir, startProgram, whenListening } from '../operation/support/program';
import { createSite } from '../operation/support/site';
import type { Client } from '../support/client';
import { STAFF_EMAIL } from '../support/testServer';

const checkout = join(import.meta.dirname, '../../..');

/** The user's own settings, without those that point npm at this checkout or mark a test run. */
const userEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|command|config_local_prefix)|NODE_ENV|VITEST)/.test(name),
  ),
);

async function npm(cwd: string, ...args: string[]) {
  const { code, output } = await startProgram(['npm', ...args], userEnv, cwd).ended;
  expect(code, output).toBe(0);
}

const SOURCES = {
  async tarball() {
    const dir = scratchDir();
    await npm(checkout, 'pack', '--pack-destination', dir);
    return join(dir, readdirSync(dir)[0]!);
  },
  /** What is committed, not the working files. */
  git: async () => `git+${pathToFileURL(checkout).href}`,
};

async function checkCoreJob(server: { url: string }, customer: Client & { token: string }, staff: Client) {
  const { car } = await runCoreJob(customer, staff);
  const pdf = await customer.send('GET /cars/:id/service-book.pdf', { params: car });
  expect(String(pdf.bytes)).toMatch(/^%PDF/);

  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const missing: string[] = [];
  page.on('response', (response) => response.status() === 404 && missing.push(response.url()));
  await page.goto(`${server.url}/health`);
  const stored = {
    'session.token': customer.token,
    'session.user': JSON.stringify(await customer.call('GET /me')),
  };
  await page.evaluate((entries) => void Object.assign(localStorage, entries), stored);
  await page.goto(`${server.url}/app/cars/${car.id}`);
  await page.getByText('Trial tune').first().waitFor();
  expect(missing).toEqual([]);
}

test.for(['tarball', 'git'] as const)(
  'installed from %s, serve and demo run the core job with the web app',
  async (source) => {
    const project = scratchDir();
    writeFileSync(join(project, 'package.json'), '{}');
    await npm(project, 'install', '--no-audit', '--no-fund', await SOURCES[source]());
    expect(readdirSync(join(project, 'node_modules'))).not.toContain('expo');
    const cli = [join(project, 'node_modules/.bin/tuning-workshop')];

    const site = await createSite('sqlite', { cli });
    const server = await site.serve();
    await checkCoreJob(
      server,
      await signUpByMail(site, server, 'anna@example.com'),
      await signUpByMail(site, server, STAFF_EMAIL),
    );
    expect((await site.run(['backup', join(project, 'backup.tar.gz')])).code).toBe(0);

    const demo = await whenListening(startProgram([...cli, 'demo'], { PORT: '0' }, project));
    async function signIn({ email }: { email: string }) {
      const { token } = await overHttp(demo).call('POST /demo/sign-in', { body: { email } });
      return { ...overHttp(demo, { token }), token };
    }
    await checkCoreJob(demo, await signIn(NEW_CUSTOMER), await signIn(STAFF_MEMBER));
  },
);
