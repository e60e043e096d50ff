import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import type { ProviderConfig } from '../../src/providers/config';

export type Claims = Record<string, unknown>;

export const clientIds = {
  googleWeb: 'web.apps.example.com',
  googleIos: 'ios.apps.example.com',
  appleBundle: 'com.example.tuningworkshop',
  appleServices: 'com.example.tuningworkshop.web',
};

/**
 * A local OpenID provider that plays both Apple and Google, with tokens signed by real keys.
 * oauth2-mock-server serves the keys and the code flow; the two ways of returning an identity token
 * directly, which it lacks, are added here.
 */
export async function startOpenIdProvider() {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  const state = {
    /** Who signs in at the provider's page. */
    person: {
      sub: 'person-1',
      email: 'mario@example.com',
      email_verified: true,
      hd: 'example.com',
    } as Claims,
    /** What Apple posts beside the token on the first authorisation. */
    appleUser: undefined as object | undefined,
    exchanges: [] as { request: Record<string, string>; refreshToken: string }[],
    revocations: [] as Record<string, string>[],
    down: false,
  };

  const signToken = (claims: Claims) =>
    issuer.buildToken({ scopesOrTransform: (_header, payload) => Object.assign(payload, claims) });

  service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, state.person));
  service.on('beforeResponse', ({ body }, request) =>
    state.exchanges.push({ request: request.body, refreshToken: body.refresh_token }),
  );

  /** What the provider's page hands back for a request to `/authorize`. */
  async function answerTo(query: URLSearchParams): Promise<Record<string, string>> {
    return {
      state: query.get('state')!,
      id_token: await signToken({ ...state.person, aud: query.get('client_id'), nonce: query.get('nonce') }),
      ...(query.get('response_type')!.includes('code') && { code: randomUUID() }),
      ...(state.appleUser && { user: JSON.stringify(state.appleUser) }),
    };
  }

  async function authorize(query: URLSearchParams, response: ServerResponse) {
    const answer = await answerTo(query);
    const target = query.get('redirect_uri')!;
    if (query.get('response_mode') !== 'form_post') {
      return response.writeHead(302, { location: `${target}#${new URLSearchParams(answer)}` }).end();
    }
    const inputs = Object.entries(answer).map(
      ([name, value]) => `<input type="hidden" name="${name}" value='${value}'>`,
    );
    return response
      .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
      .end(`<form method="post" action="${target}">${inputs.join('')}<button>Allow</button></form>`);
  }

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url!, issuer.url);
    if (state.down) return response.writeHead(503).end();
    if (pathname === '/authorize' && searchParams.get('response_type') !== 'code')
      return authorize(searchParams, response);
    if (pathname !== '/revoke') return service.requestHandler(request, response);
    state.revocations.push(Object.fromEntries(new URLSearchParams(await text(request))));
    return response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  issuer.url = url;

  const endpoints = {
    issuers: [url],
    authorize: `${url}/authorize`,
    token: `${url}/token`,
    keys: `${url}/jwks`,
  };
  const config = {
    google: { endpoints, webClientId: clientIds.googleWeb, iosClientId: clientIds.googleIos },
    apple: {
      endpoints: { ...endpoints, revoke: `${url}/revoke` },
      bundleId: clientIds.appleBundle,
      servicesId: clientIds.appleServices,
      teamId: 'TEAM123456',
      keyId: 'KEY1234567',
      privateKey: appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
  } satisfies ProviderConfig;

  return Object.assign(state, {
    url,
    config,
    applePublicKey: appleKeys.publicKey,
    signToken,
    answerTo,
    close: () => server.close().closeAllConnections(),
  });
}

export type OpenIdProvider = Awaited<ReturnType<typeof startOpenIdProvider>>;
