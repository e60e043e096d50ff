// Runs shops for the app's Jest tests, whose module system cannot load the server. Each message names
// a command and its arguments; an account crosses as its token and user.
import { startOpenIdProvider, type OpenIdProvider } from './openIdProvider';
import { openShop, type Shop } from './shop';

let shop: Shop;
let provider: OpenIdProvider | undefined;

const revive = (value: unknown) =>
  value instanceof Object && 'token' in value ? { ...value, ...shop.clientFor(String(value.token)) } : value;

const commands: Record<string, (...values: never[]) => unknown> = {
  async open({ now, providers }: { now?: string; providers?: boolean }) {
    provider = providers ? await startOpenIdProvider() : undefined;
    shop = await openShop({ now: now ?? 'real', config: { providers: provider?.config } });
    return { url: await shop.app.listen({ host: '127.0.0.1', port: 0 }), staff: shop.staff };
  },
  async close() {
    provider?.close();
    const closed = shop.close();
    shop.app.server.closeAllConnections();
    await closed;
  },
  call: (token: string, ...request: Parameters<Shop['nobody']['call']>) =>
    shop.clientFor(token).call(...request),
  advanceClock: (ms: number) => shop.clock.advance(ms),
  signToken: (claims: Record<string, unknown>) => provider!.signToken(claims),
  setPerson: (claims: Record<string, unknown>) => void (provider!.person = claims),
};

process.on('message', async ({ id, name, values }: { id: number; name: string; values: never[] }) => {
  try {
    const command = commands[name] ?? Reflect.get(shop, name);
    process.send!({ id, result: await command(...(values.map(revive) as never[])) });
  } catch (error) {
    process.send!({ id, error: String(error) });
  }
});
process.on('disconnect', () => process.exit());
