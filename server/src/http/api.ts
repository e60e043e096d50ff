import type { Method, RouteSpec } from '@tuning/core/api/contract';
import {
  accessOf,
  type Parsed,
  type RouteKey,
  type RouteParams,
  type Routes,
  routes,
} from '@tuning/core/api/routes';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { findUser } from '../accounts/users';
import { type Context, contextOf, type Services, type UserContext, writeWith } from '../context';
import { together } from '../database/together';
import { admit } from './access';
import { checkedSchema, documentedSchema, successStatus } from './describe';
import { notFound } from './errors';
import { findAnswer, onlyOnce } from './idempotency';

type ContextFor<K extends RouteKey> = Routes[K] extends { access: 'public' } ? Context : UserContext;
type Answer<K extends RouteKey> = Routes[K] extends { response: unknown } ? Parsed<K, 'response'> : unknown;

export interface Input<K extends RouteKey> {
  params: RouteParams<K>;
  query: Parsed<K, 'query'>;
  body: Parsed<K, 'body'>;
}

export interface Exchange<K extends RouteKey> extends Input<K> {
  request: FastifyRequest;
  reply: FastifyReply;
  /** One transaction under the request's idempotency key. `content` stands in for a body that is not JSON. */
  write: <Result>(
    operation: (context: ContextFor<K>) => Promise<Result>,
    content?: string,
  ) => Promise<Result>;
}

type Handler<K extends RouteKey, Given> = (
  context: ContextFor<K>,
  given: Given,
) => Promise<Answer<K>> | Answer<K>;

export interface Api {
  services: Services;
  /** The handler runs outside any transaction. It may send a file, or do slow work and then call `write`. */
  handle: <K extends RouteKey>(
    key: K,
    handler: Handler<K, Exchange<K>>,
    options?: RouteShorthandOptions,
  ) => void;
  /** The whole handler is one transaction, done once per idempotency key. */
  write: <K extends RouteKey>(key: K, handler: Handler<K, Input<K>>) => void;
}

const PATH_VALUE = /^[\w.-]+$/;

export function createApi(app: FastifyInstance, services: Services): Api {
  const handle: Api['handle'] = (key, handler, options) => {
    type K = typeof key;
    const spec: RouteSpec = routes[key];
    const access = accessOf(key);
    const [method, url] = key.split(' ') as [Method, string];
    const status = successStatus(method, spec);
    const takesKey = !url.startsWith('/auth/');

    app.route({
      ...options,
      method,
      url,
      schema: checkedSchema(method, spec),
      config: { ...options?.config, document: () => documentedSchema(method, spec, access) },
      // Before the body is read, so that a stranger cannot make the server take in a file.
      preParsing: (request, _reply, _payload, done) => {
        if (access !== 'public') admit(request.user, access);
        const named = Object.values(request.params as Record<string, string>);
        done(named.every((value) => PATH_VALUE.test(value)) ? null : notFound('Record'));
      },
      handler: async (request, reply) => {
        const { params, query, body } = request as Input<K>;
        const origin = services.config.publicUrl ?? `${request.protocol}://${request.host}`;

        const write: Exchange<K>['write'] = (operation, content) =>
          writeWith(
            services,
            async (context) => {
              if (access === 'public' || !request.user) return operation(context as ContextFor<K>);
              const userId = request.user.id;
              const sentKey = request.headers['idempotency-key'];
              const keyed =
                takesKey && typeof sentKey === 'string' && sentKey !== ''
                  ? { userId, route: key, key: sentKey, content: [params, query, content ?? body] }
                  : undefined;
              // Wallet, tier and rights may have changed while this write waited for its turn.
              const [user, earlier] = await together([
                findUser(context, userId),
                keyed && findAnswer(context, keyed),
              ]);
              const current = { ...context, user: admit(user, access) };
              return keyed ? onlyOnce(context, keyed, earlier, () => operation(current)) : operation(current);
            },
            origin,
          );

        reply.status(status).header('cache-control', 'no-store');
        const context = { ...contextOf(services, origin), user: request.user } as ContextFor<K>;
        const answer = await handler(context, { params, query, body, request, reply, write });
        return status === 204 ? reply.send() : answer;
      },
    });
  };

  return {
    services,
    handle,
    write: (key, handler) =>
      handle(key, (_, given) => given.write(async (context) => handler(context, given))),
  };
}
