import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readProviderSettings } from '../src/providers/settings';

const apple = { APPLE_BUNDLE_ID: 'com.example.app', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };

function fileWith(content: string | Buffer) {
  const folder = mkdtempSync(join(tmpdir(), 'apple-key-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'key.p8'), content);
  return join(folder, 'key.p8');
}

test('each provider is on only with its settings', () => {
  expect(readProviderSettings({ GOOGLE_WEB_CLIENT_ID: '' })).toEqual({});
  expect(readProviderSettings({ GOOGLE_IOS_CLIENT_ID: 'ios' }).google).toMatchObject({ iosClientId: 'ios' });
  const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  expect(readProviderSettings({ ...apple, APPLE_KEY_FILE: fileWith(key) })).toMatchObject({
    apple: { bundleId: 'com.example.app', privateKey: key },
  });
});

test('a missing or bad Apple setting is named', () => {
  expect(() => readProviderSettings({ APPLE_TEAM_ID: 'TEAM' })).toThrow(
    'APPLE_BUNDLE_ID or APPLE_SERVICES_ID',
  );
  expect(() => readProviderSettings(apple)).toThrow('APPLE_KEY_FILE is required');
  expect(() => readProviderSettings({ ...apple, APPLE_KEY_FILE: fileWith('not a key') })).toThrow(
    'APPLE_KEY_FILE must',
  );
});
