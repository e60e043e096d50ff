import { expect, test } from 'vitest';
import { testVideo } from '../support/media';
import { createSite } from './support/site';

// Runs inside the server, and prints the most memory that it saw there.
const WATCH_MEMORY = `let peak = 0;
setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 5).unref();
process.on('exit', () => console.log('peak bytes', peak));`;

test('the server stays under 250 MB while it takes four 100 MB videos at once', async ({ annotate }) => {
  const site = await createSite('sqlite');
  const token = await site.prepare(async ({ staff }) => staff.token);
  const server = await site.serve({
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(WATCH_MEMORY)}`,
  });
  const body = new FormData();
  body.append('file', new Blob([await testVideo({ seconds: 60, bytesPerFrame: 1_740_000 })]));
  const headers = { authorization: `Bearer ${token}` };
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => fetch(`${server.url}/uploads`, { method: 'POST', headers, body })),
  );
  expect(answers.map(({ status }) => status)).toEqual([201, 201, 201, 201]);

  const { output } = await server.signal('SIGTERM');
  const megabytes = Number(/peak bytes (\d+)/.exec(output)![1]) / 2 ** 20;
  await annotate(`Peak memory: ${Math.round(megabytes)} MB`);
  expect(megabytes).toBeLessThan(250);
});
