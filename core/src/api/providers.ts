import { z } from 'zod';
import { sessionSchema } from './accounts';
import type { RouteTable } from './contract';
import { choice, text } from './fields';

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type AppPlatform = (typeof PLATFORMS)[number];

const offerSchema = z.object({
  provider: z.enum(PROVIDERS),
  /** `device`: the app gets the identity token itself. `callback`: the provider posts it to this server. */
  flow: z.enum(['device', 'callback']),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
});
export type ProviderOffer = z.infer<typeof offerSchema>;

/** A random value of the app's. The provider sees only its SHA-256, so a stolen token is useless alone. */
const nonce = text(200, 16);

const identityProofSchema = z.object({
  identityToken: text(8000),
  nonce,
  /** Apple's, exchanged for the token that is revoked when the account is deleted. */
  authorizationCode: text(2000).nullish(),
  /** Apple gives the name once, outside the token. */
  name: text(400, 0).nullish(),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

const flowStartSchema = z.object({
  provider: choice(PROVIDERS),
  redirect_uri: text(600),
  state: text(200),
  code_challenge: z.string().regex(/^[\w-]{43}$/, 'Send an S256 code challenge'),
  nonce: z.string().regex(/^[\da-f]{64}$/, "Send the nonce's SHA-256 in hex"),
});
export type FlowStart = z.infer<typeof flowStartSchema>;

const providerAnswerSchema = z.object({
  state: text(200),
  id_token: text(8000).optional(),
  code: text(2000).optional(),
  /** JSON with the name, from Apple on the first authorisation. */
  user: text(2000).optional(),
  error: text(200).optional(),
});
export type ProviderAnswer = z.infer<typeof providerAnswerSchema>;

const signIn = { access: 'public', response: sessionSchema, status: 200 } as const;

export const providerRoutes = {
  'GET /auth/providers': {
    summary: 'The sign-in providers that are set up for a platform',
    access: 'public',
    query: z.object({ platform: choice(PLATFORMS) }),
    response: z.object({ offers: z.array(offerSchema) }),
  },
  'POST /auth/apple': {
    summary: "Sign in with Apple's identity token; 409 email_code_needed when it vouches for no address",
    body: identityProofSchema,
    ...signIn,
  },
  'POST /auth/google': {
    summary: "Sign in with Google's identity token; 409 email_code_needed when it vouches for no address",
    body: identityProofSchema,
    ...signIn,
  },
  'GET /auth/start': {
    summary: "Send the browser to a provider's sign-in page",
    access: 'public',
    query: flowStartSchema,
    status: 303,
  },
  'POST /auth/callback': {
    summary: "Take a provider's form post, and send the browser back to the app with a ticket",
    access: 'public',
    body: providerAnswerSchema,
    status: 303,
  },
  'POST /auth/ticket': {
    summary: 'Sign in with the ticket of a callback',
    body: z.object({ ticket: text(200), codeVerifier: text(128, 43), nonce }),
    ...signIn,
  },
  'POST /auth/link': {
    summary: 'After email_code_needed and the email code, attach that provider sign-in to this account',
    access: 'signingUp',
    body: z.object({ nonce }),
    response: sessionSchema.shape.user,
    status: 200,
  },
} satisfies RouteTable;
