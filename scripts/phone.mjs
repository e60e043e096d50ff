// The demo, open to the local network, and Expo's dev server with the app pointed at it.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { buildAll } from './lib/build.mjs';
import { exitWith, finished, root, start } from './lib/commands.mjs';

function addressOnNetwork() {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.PHONE_HOST ||
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('This computer is on no network. Join the Wi-Fi that the phone is on.');
  return address;
}

function portOf(demo) {
  return new Promise((resolve) => {
    demo.stdout.on('data', (chunk) => {
      process.stdout.write(chunk);
      const port = /127\.0\.0\.1:(\d+)/.exec(chunk)?.[1];
      if (port) resolve(port);
    });
  });
}

async function main() {
  const host = addressOnNetwork();
  await buildAll();
  const demo = start([process.execPath, 'dist/cli.js', 'demo', '--lan'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => demo.kill());
  const demoEnded = finished(demo);
  const api = `http://${host}:${await Promise.race([portOf(demo), demoEnded])}`;
  console.log(
    `\nIn a phone's browser: ${api}/app/\nIf the phone cannot reach that address, set PHONE_HOST.\n`,
  );

  const expo = start(['expo', 'start', ...process.argv.slice(2)], {
    cwd: join(root, 'app'),
    env: { EXPO_PUBLIC_API_URL: api, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  await Promise.race([finished(expo), demoEnded]);
  process.exit();
}

await main().catch(exitWith);
