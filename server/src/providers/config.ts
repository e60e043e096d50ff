import type { AppPlatform, Provider, ProviderOffer } from '@tuning/core/api/providers';
import { Refusal } from '../http/errors';

export interface Endpoints {
  issuers: string[];
  authorize: string;
  token: string;
  keys: string;
}

export interface GoogleConfig {
  endpoints: Endpoints;
  /** Serves the web app, and Android through the callback. */
  webClientId?: string;
  iosClientId?: string;
}

export interface AppleConfig {
  endpoints: Endpoints & { revoke: string };
  /** Serves the iPhone app. */
  bundleId?: string;
  /** Serves Android and the web app, through the callback. */
  servicesId?: string;
  teamId: string;
  keyId: string;
  /** PKCS #8, as in the .p8 file that Apple issues. */
  privateKey: string;
}

export interface ProviderConfig {
  apple?: AppleConfig;
  google?: GoogleConfig;
}

export const googleEndpoints: GoogleConfig['endpoints'] = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
};

export const appleEndpoints: AppleConfig['endpoints'] = {
  issuers: ['https://appleid.apple.com'],
  authorize: 'https://appleid.apple.com/auth/authorize',
  token: 'https://appleid.apple.com/auth/token',
  keys: 'https://appleid.apple.com/auth/keys',
  revoke: 'https://appleid.apple.com/auth/revoke',
};

export const notSetUp = (): Refusal =>
  new Refusal(404, 'provider_not_set_up', 'This workshop does not offer that sign-in');

export function endpointsOf(config: ProviderConfig | undefined, provider: Provider): Endpoints {
  const endpoints = config?.[provider]?.endpoints;
  if (!endpoints) throw notSetUp();
  return endpoints;
}

export function clientIdOf(
  { apple, google }: ProviderConfig = {},
  provider: Provider,
  platform: AppPlatform,
): string | undefined {
  if (provider === 'apple') return platform === 'ios' ? apple?.bundleId : apple?.servicesId;
  return platform === 'ios' ? google?.iosClientId : google?.webClientId;
}

/** Apple posts its answer, which only a server can take, and Google no longer returns to an Android scheme. */
export function flowOf(provider: Provider, platform: AppPlatform): ProviderOffer['flow'] {
  return platform === 'ios' || (provider === 'google' && platform === 'web') ? 'device' : 'callback';
}
