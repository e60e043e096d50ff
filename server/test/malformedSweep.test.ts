import { accessOf, type RouteKey } from '@tuning/core/api/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_JSON_BYTES } from '../src/http/createHttp';
import { testShop } from './support';
import { ledgerFaults } from './support/ledgerCheck';
import { asSent, requestFor } from './support/sweep/requests';
import { ROUTE_KEYS, specOf } from './support/sweep/samples';
import { setFullScene } from './support/sweep/scene';

const ODD_VALUES = [
  null,
  true,
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; --",
  '%_\\',
  '../..',
  '🚗'.repeat(20),
  'x'.repeat(3000),
  '0000-00-00',
  '2027-02-30',
  '9999-12-31',
  '2199-12-31',
  '2027-03-28T02:30',
  '9'.repeat(15),
  '9'.repeat(30),
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [null],
  [{}],
  {},
  { toString: 1 },
];
const VALUES_PER_FIELD = 10;
const oddValue = fc.oneof(
  { arbitrary: fc.constantFrom<unknown>(...ODD_VALUES), weight: 5 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

const RAW_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '[]'],
  ['application/json', '{"__proto__":{"isStaff":1}}'],
  ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
  ['application/x-www-form-urlencoded', 'a=%zz&a=2'],
  ['text/plain', 'hello'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="f"\r\n\r\ncut off',
  ],
] as const;

// Those that delete go last, so that the others still find their records.
const LAST: RouteKey[] = ['POST /auth/logout', 'DELETE /me'];
const IN_ORDER = ROUTE_KEYS.filter((key) => !LAST.includes(key)).toSorted(
  (a, b) => Number(/^DELETE/.test(a)) - Number(/^DELETE/.test(b)),
);

async function openSweep() {
  const shop = await testShop();
  const scene = await setFullScene(shop);
  const callerOf = (key: RouteKey) => (accessOf(key) === 'staff' ? shop.staff : scene.owner);
  function sendRaw(key: RouteKey, payload: string, headers: Record<string, string>) {
    const [method, path] = key.split(' ') as ['POST', string];
    const params: Record<string, unknown> = requestFor(key, scene).params;
    const url = path.replace(/:(\w+)/g, (_, name) => String(params[name]));
    return shop.app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${callerOf(key).token}`, ...headers },
    });
  }
  return { shop, scene, callerOf, sendRaw };
}

test(
  'no route fails on an odd value in any field of its path, query or body',
  { timeout: 240_000 },
  async () => {
    const { shop, scene, callerOf } = await openSweep();
    let seed = 2027;
    for (const key of IN_ORDER) {
      const request = requestFor(key, scene);
      for (const part of ['params', 'query', 'body'] as const) {
        const fields = Object.keys(request[part] ?? {}).filter(
          (field) => part !== 'params' || key.includes(`:${field}`),
        );
        for (const field of part === 'query' && key.startsWith('GET')
          ? [...fields, 'cursor', 'since', 'month'].filter(
              (name) => name in (Object(specOf(key).query).shape ?? {}),
            )
          : fields) {
          for (const odd of fc.sample(oddValue, { seed: (seed += 1), numRuns: VALUES_PER_FIELD })) {
            const value =
              part === 'body'
                ? odd
                : Buffer.from(typeof odd === 'string' ? odd : JSON.stringify(odd)).toString();
            const { status } = await callerOf(key).send(
              key,
              asSent({ ...request, [part]: { ...request[part], [field]: value } }),
            );
            expect
              .soft(status, `${key} with ${field} = ${JSON.stringify(odd).slice(0, 60)}`)
              .toBeLessThan(500);
          }
        }
      }
    }
    expect(await ledgerFaults(shop.db)).toEqual([]);
  },
);

test('no route fails on a broken body', async () => {
  const { sendRaw } = await openSweep();
  for (const key of [...IN_ORDER.filter((write) => !write.startsWith('GET')), ...LAST]) {
    for (const [type, payload] of RAW_BODIES) {
      expect
        .soft((await sendRaw(key, payload, { 'content-type': type })).statusCode, `${key} with ${type}`)
        .toBeLessThan(500);
    }
  }
});

test('every write refuses an oversized body from its declared length, before it arrives', async () => {
  const { sendRaw } = await openSweep();
  for (const key of ROUTE_KEYS.filter((write) => !write.startsWith('GET'))) {
    const [type, length] = specOf(key).multipart
      ? ['multipart/form-data; boundary=b', 2 ** 30]
      : ['application/json', MAX_JSON_BYTES + 1];
    const answer = await sendRaw(key, '{', { 'content-type': type, 'content-length': String(length) });
    expect.soft(answer.statusCode, key).toBe(413);
  }
});
