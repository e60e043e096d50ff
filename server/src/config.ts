import type { ProviderConfig } from './providers/config';

/** How one server behaves. The command line makes it from the environment. */
export interface Config {
  dataDir: string;
  timeZone: string;
  staffEmails: string[];
  /** Without it, addresses in answers follow the request's host, and mail carries no links. */
  publicUrl: string | null;
  trustProxy: boolean;
  rateLimitPerMinute: number;
  /** The web build of the app. */
  webDir: string | null;
  /** Apple and Google sign-in. One that is left out is not offered. */
  providers?: ProviderConfig;
}
