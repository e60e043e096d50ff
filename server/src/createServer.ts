import { mkdirSync } from 'node:fs';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Area } from './area';
import { areas } from './areas';
import { identifyCallers } from './auth/sessions';
import type { Services } from './context';
import { createApi } from './http/api';
import { createHttp } from './http/createHttp';
import { serveOpenApi } from './http/openApi';
import { serveWebApp } from './http/webApp';
import { startTasks } from './scheduled/scheduler';
import { loadKeyedHash } from './secrets';
import { createZone } from './time/zone';

export interface ServerParts extends Pick<Services, 'config' | 'database' | 'clock' | 'mailer'> {
  logger?: FastifyServerOptions['logger'];
  /** Only the demo command passes this. */
  demo?: Services['demo'] & { area: Area };
}

export interface Server {
  app: FastifyInstance;
  services: Services;
  /** Starts the scheduled work, which then runs until `close`. */
  startTasks: () => void;
  /** Does all scheduled work once, now. */
  runTasks: () => Promise<void>;
  /** Finishes what is under way, then closes the database. */
  close: () => Promise<void>;
}

export async function createServer({ logger, demo, ...parts }: ServerParts): Promise<Server> {
  const { config, database } = parts;
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const services: Services = {
    ...parts,
    zone: createZone(config.timeZone),
    keyedHash: loadKeyedHash(config.dataDir),
    demo: demo ?? null,
  };

  const app = await createHttp(config, logger);
  identifyCallers(app, services);
  await serveOpenApi(app);
  const api = createApi(app, services);
  for (const area of demo ? [...areas, demo.area] : areas) area.routes(api);
  if (config.webDir) serveWebApp(app, config.webDir);

  const tasks = areas.flatMap((area) => area.tasks ?? []);
  let stopTasks: (() => Promise<void>) | undefined;
  return {
    app,
    services,
    startTasks() {
      stopTasks ??= startTasks(services, tasks, app.log);
    },
    async runTasks() {
      for (const task of tasks) await task.run(services);
    },
    async close() {
      await Promise.all([app.close(), stopTasks?.()]);
      await database.close();
    },
  };
}
