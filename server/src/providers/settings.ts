import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { appleEndpoints, googleEndpoints, type AppleConfig, type ProviderConfig } from './config';

type Environment = Record<string, string | undefined>;

const APPLE_SETTINGS = [
  'APPLE_BUNDLE_ID',
  'APPLE_SERVICES_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_KEY_FILE',
];

function readAppleKey(file: string): string {
  try {
    const key = createPrivateKey(readFileSync(file));
    if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1')
      throw new Error('it holds another kind of key');
    return key.export({ type: 'pkcs8', format: 'pem' }).toString();
  } catch (cause) {
    throw new Error(`APPLE_KEY_FILE must name the .p8 key file from Apple (${String(cause)})`, { cause });
  }
}

function readApple(env: Environment): AppleConfig | undefined {
  if (!APPLE_SETTINGS.some((name) => env[name])) return undefined;
  if (!env.APPLE_BUNDLE_ID && !env.APPLE_SERVICES_ID) {
    throw new Error('APPLE_BUNDLE_ID or APPLE_SERVICES_ID is required for Sign in with Apple');
  }
  // Without the key, a deleted account's token could not be revoked, which the App Store requires.
  const required = (name: string): string => {
    const value = env[name];
    if (!value) throw new Error(`${name} is required for Sign in with Apple`);
    return value;
  };
  return {
    endpoints: appleEndpoints,
    bundleId: env.APPLE_BUNDLE_ID || undefined,
    servicesId: env.APPLE_SERVICES_ID || undefined,
    teamId: required('APPLE_TEAM_ID'),
    keyId: required('APPLE_KEY_ID'),
    privateKey: readAppleKey(required('APPLE_KEY_FILE')),
  };
}

/** Reads the sign-in providers' settings, and throws an error that names a bad one. */
export function readProviderSettings(env: Environment): ProviderConfig {
  const webClientId = env.GOOGLE_WEB_CLIENT_ID || undefined;
  const iosClientId = env.GOOGLE_IOS_CLIENT_ID || undefined;
  return {
    apple: readApple(env),
    google: webClientId || iosClientId ? { endpoints: googleEndpoints, webClientId, iosClientId } : undefined,
  };
}
