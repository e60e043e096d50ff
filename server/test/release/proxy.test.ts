import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { request, type RequestOptions } from 'node:https';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_VIDEO_BYTES } from '@tuning/core/mediaLimits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PATIENTLY, scratchDir, startProgram } from '../operation/support/program';
import { createSite } from '../operation/support/site';
import { testVideo } from '../support/media';
import { freePort } from '../support/postgres';

/** Runs the documented example, changing only its ports and its certificate. */
async function startNginx(upstream: string, port: number) {
  const dir = scratchDir();
  const subject = ['-subj', '/CN=test', '-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync(
    'openssl',
    [
      'req',
      '-x509',
      '-newkey',
      'rsa:2048',
      '-nodes',
      ...subject,
      '-keyout',
      'privkey.pem',
      '-out',
      'fullchain.pem',
    ],
    { cwd: dir, stdio: 'pipe' },
  );
  const example = readFileSync(join(import.meta.dirname, '../../../docs/nginx.conf'), 'utf8')
    .replace('127.0.0.1:3000', new URL(upstream).host)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('/etc/letsencrypt/live/app.example.com', dir);
  const folders = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${dir}/${name};`,
  );
  const config = `daemon off; master_process off; pid ${dir}/pid; events {} http { ${folders.join(' ')}\n${example} }`;
  writeFileSync(join(dir, 'nginx.conf'), config);
  const nginx = startProgram(['nginx', '-e', 'stderr', '-c', join(dir, 'nginx.conf')]);
  onTestFinished(() => expect(nginx.output()).toBe(''));
  const ca = readFileSync(join(dir, 'fullchain.pem'));

  return async (url: string, options: RequestOptions = {}, body?: Buffer) => {
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      request(url, { ...options, ca, agent: false }, resolve)
        .on('error', reject)
        .end(body),
    );
    return { status: response.statusCode, headers: response.headers, bytes: await buffer(response) };
  };
}

test('behind the nginx example: HTTPS, a 100 MB upload, Range, and limits by the real client address', async () => {
  const site = await createSite('sqlite');
  const { token } = await site.prepare(async (shop) => shop.staff);
  const port = await freePort();
  const origin = `https://127.0.0.1:${port}`;
  const server = await site.serve({ PUBLIC_URL: origin, TRUST_PROXY: 'true', RATE_LIMIT_PER_MINUTE: '3' });
  const send = await startNginx(server.url, port);
  await vi.waitFor(() => send(`${origin}/health`), PATIENTLY);

  const form = new FormData();
  form.append(
    'file',
    new Blob([await testVideo({ seconds: 50, bytesPerFrame: Math.floor(MAX_VIDEO_BYTES / 50) - 1000 })]),
    'clip.mp4',
  );
  const encoded = new Response(form);
  const headers = { authorization: `Bearer ${token}`, 'content-type': encoded.headers.get('content-type')! };
  const upload = await send(
    `${origin}/uploads`,
    { method: 'POST', headers },
    Buffer.from(await encoded.arrayBuffer()),
  );
  expect(upload.status).toBe(201);
  const { url } = JSON.parse(String(upload.bytes));
  expect(url).toContain(origin);
  const whole = await send(url);
  expect(whole.bytes.length).toBeGreaterThan(MAX_VIDEO_BYTES * 0.99);
  expect(await send(url, { headers: { range: 'bytes=0-1' } })).toMatchObject({
    status: 206,
    headers: { 'content-range': `bytes 0-1/${whole.bytes.length}` },
  });

  // What a client claims in its own header changes nothing; the address that nginx saw does.
  const statuses = [];
  for (const [index, last] of [2, 2, 2, 2, 3].entries()) {
    const options = { localAddress: `127.0.0.${last}`, headers: { 'x-forwarded-for': `127.0.1.${index}` } };
    statuses.push((await send(`${origin}/workshop`, options)).status);
  }
  expect(statuses).toEqual([200, 200, 200, 429, 200]);
});
