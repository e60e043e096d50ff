import type { AddressInfo } from 'node:net';
import type { Server } from '../createServer';
import { failAs } from './failure';

/** After this, connections that are still open are cut. Their writes finish or roll back all the same. */
const GRACE_MS = 10_000;
/** The last resort, for a database or mail server that never answers. */
const DEADLINE_MS = 25_000;
const IDLE_CHECK_MS = 100;

/** Gives the port, which is the system's choice when 0 was asked for. */
export async function listen({ app }: Server, host: string, port: number): Promise<number> {
  await app.listen({ host, port }).catch(failAs(`Cannot listen on HOST ${host}, PORT ${port}`));
  return (app.server.address() as AddressInfo).port;
}

/** Does the scheduled work until SIGINT or SIGTERM, then finishes what is under way and closes. */
export async function runUntilStopped(server: Server): Promise<void> {
  const { log, server: http } = server.app;
  server.startTasks();
  // The listeners stay: under npm, one Ctrl-C arrives twice, and the second must not cut the first short.
  const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({ signal }, 'stopping');
  // A keep-alive connection that was busy at the signal would otherwise stay open after its answer.
  setInterval(() => http.closeIdleConnections(), IDLE_CHECK_MS).unref();
  setTimeout(() => http.closeAllConnections(), GRACE_MS).unref();
  setTimeout(() => {
    log.error('could not stop in time');
    process.exit(1);
  }, DEADLINE_MS).unref();
  await server.close();
  log.info('stopped');
}
