import { existsSync, mkdirSync, promises, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, STORAGE_ALLOWANCE_BYTES } from '@tuning/core/mediaLimits';
import { DAY_MS } from '@tuning/core/timeLimits';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { testShop } from './support';
import { fixture, testPhoto, testVideo, uploadPhoto } from './support/media';
import type { Shop } from './support/shop';

/** The thumbnail moves last, so the full-size file is already in place when the disk fills. */
function fillDiskAtThumbnail() {
  const { rename } = promises;
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'rename' });
  const spy = vi
    .spyOn(promises, 'rename')
    .mockImplementation((from, to) =>
      String(to).includes('.thumb.') ? Promise.reject(noSpace) : rename(from, to),
    );
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
}

function filesIn(shop: Shop, folder: 'media' | 'incoming') {
  const dir = join(shop.services.config.dataDir, folder);
  return existsSync(dir) ? readdirSync(dir) : [];
}
const leftovers = (shop: Shop) => [...filesIn(shop, 'media'), ...filesIn(shop, 'incoming')];
const download = (shop: Shop, url: string, headers = {}) => shop.app.inject({ url, headers });
const bytesAt = async (shop: Shop, url: string) => (await download(shop, url)).rawPayload;
const upload = (shop: Shop, file: Buffer | string) => shop.staff.send('POST /uploads', { files: { file } });

async function colourAt(image: Buffer, left: number, top: number) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return pixel[0]! > pixel[2]! ? 'red' : 'blue';
}

describe('photos', () => {
  test('a sideways phone photo comes out upright, without GPS, and with a thumbnail', async () => {
    const shop = await testShop();
    const redHalf = await testPhoto({ width: 600, height: 800, colour: 'red' });
    const sideways = await sharp(await testPhoto({ width: 1200, height: 800, colour: 'blue' }))
      .composite([{ input: redHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Make: 'PhoneMaker' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 36/1 56/1' },
      })
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

    const { status, body } = await upload(shop, sideways);
    expect([status, body.kind]).toEqual([201, 'photo']);
    for (const [url, width, height] of [
      [body.url, 800, 1200],
      [body.thumbUrl, 320, 480],
    ] as const) {
      const image = await bytesAt(shop, url);
      const metadata = await sharp(image).metadata();
      expect([metadata.width, metadata.height, metadata.exif, metadata.orientation]).toEqual([
        width,
        height,
        undefined,
        undefined,
      ]);
      expect(image.includes('PhoneMaker')).toBe(false);
      expect([await colourAt(image, width - 5, 5), await colourAt(image, 5, height - 5)]).toEqual([
        'red',
        'blue',
      ]);
    }
  });

  test('a PNG stays a PNG, and its address needs a signature that runs out', async () => {
    const shop = await testShop();
    const { body } = await upload(shop, await testPhoto({ format: 'png' }));
    expect((await download(shop, body.url)).headers['content-type']).toBe('image/png');
    expect((await download(shop, body.url.split('?')[0])).statusCode).toBe(404);
    shop.clock.advance(2 * DAY_MS);
    expect((await download(shop, body.url)).statusCode).toBe(404);
  });

  test('10 MB is accepted and one byte more is refused', async () => {
    const shop = await testShop();
    const photo = await testPhoto();
    expect((await upload(shop, Buffer.concat([photo], MAX_PHOTO_BYTES))).status).toBe(201);
    const over = await upload(shop, Buffer.concat([photo], MAX_PHOTO_BYTES + 1));
    expect([over.status, over.body.message]).toEqual([413, expect.stringContaining('10 MB')]);
  });

  test('too many pixels are refused from the header alone', async () => {
    const shop = await testShop();
    const png = await testPhoto({ format: 'png' });
    png.writeUInt32BE(30_000, 16);
    png.writeUInt32BE(30_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    const { status, body } = await upload(shop, png);
    expect([status, body.message]).toEqual([413, 'A photo can have at most 64 megapixels']);
  });
});

describe('videos', () => {
  test('60 s is accepted and 61 s refused', async () => {
    const shop = await testShop();
    expect((await upload(shop, await testVideo({ seconds: 60 }))).body.kind).toBe('video');
    const long = await upload(shop, await testVideo({ seconds: 61 }));
    expect([long.status, long.body.fields]).toEqual([422, { file: 'A video can last at most 60 seconds' }]);
    expect(leftovers(shop)).toHaveLength(2);
  });

  test('a video may pass the size of a photo, but not 100 MB', async () => {
    const shop = await testShop();
    const video = await testVideo({ seconds: 12, bytesPerFrame: 2 ** 20 });
    expect((await upload(shop, video)).status).toBe(201);
    expect((await upload(shop, Buffer.concat([video], MAX_VIDEO_BYTES + 1))).status).toBe(413);
  });

  test('a QuickTime clip keeps its picture, sound and rotation, and loses its location', async () => {
    const shop = await testShop();
    const clip = fixture('located.mov');
    expect(clip.includes('+45.6156')).toBe(true);
    const stored = await bytesAt(shop, (await upload(shop, clip)).body.url);
    expect(stored.includes('+45.6156')).toBe(false);
    const input = new Input({ formats: [MP4], source: new BufferSource(stored) });
    expect(await Promise.all((await input.getTracks()).map((track) => track.getCodec()))).toEqual([
      'avc',
      'aac',
    ]);
    expect(await (await input.getPrimaryVideoTrack())!.getRotation()).toBe(270);
  });

  test('the thumbnail is the poster, or a drawn one', async () => {
    const shop = await testShop();
    const file = await testVideo();
    const poster = await testPhoto({ colour: 'red' });
    const withPoster = await shop.staff.call('POST /uploads', { files: { poster, file } });
    expect(await colourAt(await bytesAt(shop, withPoster.thumbUrl), 5, 5)).toBe('red');
    const drawn = await bytesAt(shop, (await upload(shop, file)).body.thumbUrl);
    expect(await sharp(drawn).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 270 });
  });

  test('is served in ranges, as iOS asks for it', async () => {
    const shop = await testShop();
    const { url } = (await upload(shop, await testVideo())).body;
    const { length } = await bytesAt(shop, url);
    const { statusCode, headers } = await download(shop, url, { range: 'bytes=0-1' });
    expect([statusCode, headers['content-range'], headers['content-type']]).toEqual([
      206,
      `bytes 0-1/${length}`,
      'video/mp4',
    ]);
  });
});

describe('refusals leave nothing behind', () => {
  const heic = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')], 2000);
  test.each([
    ['HEIC', async () => heic, 'HEIC'],
    ['text', async () => '<html>not a photo</html>', 'JPEG or PNG'],
    ['an empty file', async () => '', 'JPEG or PNG'],
    [
      'a GIF',
      async () =>
        sharp(await testPhoto())
          .gif()
          .toBuffer(),
      'JPEG or PNG',
    ],
    ['half a photo', async () => (await testPhoto()).subarray(0, 900), 'damaged'],
    ['half a video', async () => (await testVideo()).subarray(0, 200), 'damaged'],
  ])('%s is a 415', async (_name, make, says) => {
    const shop = await testShop();
    const { status, body } = await upload(shop, await make());
    expect([status, body.message]).toEqual([415, expect.stringContaining(says)]);
    expect(leftovers(shop)).toEqual([]);
  });

  test('no session, no multipart body, or no part named file', async () => {
    const shop = await testShop();
    const photo = await testPhoto();
    expect((await shop.nobody.send('POST /uploads', { files: { file: photo } })).status).toBe(401);
    expect((await shop.staff.send('POST /uploads')).status).toBe(415);
    expect((await shop.staff.send('POST /uploads', { files: { poster: photo } })).status).toBe(422);
    expect((await shop.staff.send('POST /uploads', { files: { file: photo, other: photo } })).status).toBe(
      422,
    );
    expect(leftovers(shop)).toEqual([]);
  });

  test('a full disk', async () => {
    const shop = await testShop();
    fillDiskAtThumbnail();
    const { status } = await upload(shop, await testPhoto());
    expect(status).toBe(507);
    expect(leftovers(shop)).toEqual([]);
    expect(await shop.db.selectFrom('uploads').select('id').execute()).toEqual([]);
  });

  async function beginUpload(shop: Shop, length: number) {
    const origin = await shop.app.listen({ host: '127.0.0.1', port: 0 });
    const headers = {
      authorization: `Bearer ${shop.staff.token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': length,
    };
    const sending = request(`${origin}/uploads`, { method: 'POST', headers }).on('error', () => undefined);
    sending.write('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
    sending.write(Buffer.alloc(5000));
    return sending;
  }

  test('a dropped connection', async () => {
    const shop = await testShop();
    const sending = await beginUpload(shop, 1_000_000);
    await expect.poll(() => filesIn(shop, 'incoming'), { timeout: 30_000 }).toHaveLength(1);
    sending.destroy();
    await expect.poll(() => leftovers(shop), { timeout: 30_000 }).toEqual([]);
  });

  test('a declared size over the limit is answered before the body is sent', async () => {
    const shop = await testShop();
    const sending = await beginUpload(shop, 5 * MAX_VIDEO_BYTES);
    const answer = await new Promise<IncomingMessage>((resolve) => sending.on('response', resolve));
    sending.destroy();
    expect(answer.statusCode).toBe(413);
  });

  test("a customer's allowance, which staff do not have", async () => {
    const shop = await testShop();
    const customer = await shop.customer();
    await Promise.all([uploadPhoto(customer), uploadPhoto(shop.staff)]);
    await shop.db
      .updateTable('uploads')
      .set({ bytes: STORAGE_ALLOWANCE_BYTES - 100 })
      .execute();
    const { status, body } = await customer.send('POST /uploads', { files: { file: await testPhoto() } });
    expect([status, body.message]).toEqual([413, expect.stringContaining('1,000 MB')]);
    expect(leftovers(shop)).toHaveLength(4);
    expect((await upload(shop, await testPhoto())).status).toBe(201);
  });
});

test('a resend gives the first answer and no second file, and the key fits no other file', async () => {
  const shop = await testShop();
  const sent = { files: { file: await testPhoto() }, headers: { 'idempotency-key': 'once' } };
  const [first, second] = await Promise.all([1, 2].map(() => shop.staff.call('POST /uploads', sent)));
  expect(second).toEqual(first);
  const other = await shop.staff.send('POST /uploads', {
    ...sent,
    files: { file: await testPhoto({ colour: 'red' }) },
  });
  expect(other.status).toBe(422);
  expect(leftovers(shop)).toHaveLength(2);
});

test('uploads unused for seven days go with their files, and so do stale scratch folders', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const used = await uploadPhoto(customer);
  await uploadPhoto(customer);
  await shop.book(customer, { photoUrls: [used.url] });
  const incoming = join(shop.services.config.dataDir, 'incoming');
  for (const name of ['stale', 'busy']) {
    mkdirSync(join(incoming, name));
    writeFileSync(join(incoming, name, 'file'), 'half');
  }
  utimesSync(join(incoming, 'stale'), 0, 0);

  shop.clock.advance(7 * DAY_MS - 1);
  await shop.runTasks();
  expect([filesIn(shop, 'media').length, filesIn(shop, 'incoming')]).toEqual([4, ['busy']]);
  shop.clock.advance(1);
  await shop.runTasks();
  expect(filesIn(shop, 'media').sort()).toEqual([`${used.id}.jpg`, `${used.id}.thumb.jpg`]);
  expect(await shop.db.selectFrom('uploads').select('id').execute()).toEqual([{ id: used.id }]);
});

test('files that a crash left without a record go, and nothing else does', async () => {
  const shop = await testShop();
  const { dataDir } = shop.services.config;
  // A killed server removes neither its scratch folder nor the files that it could not record.
  const spy = vi.spyOn(promises, 'rm').mockResolvedValue();
  syncBuiltinESMExports();
  const send = async () =>
    shop.staff.call('POST /uploads', {
      files: { file: await testPhoto() },
      headers: { 'idempotency-key': 'a' },
    });
  const { id } = await send()
    .then(send)
    .finally(() => {
      spy.mockRestore();
      syncBuiltinESMExports();
    });
  writeFileSync(join(dataDir, 'media', 'of-another-database.jpg'), 'photo');
  await shop.runTasks();
  expect(filesIn(shop, 'media')).toHaveLength(5);

  for (const name of filesIn(shop, 'incoming')) utimesSync(join(dataDir, 'incoming', name), 0, 0);
  await shop.runTasks();
  expect(leftovers(shop).sort()).toEqual([`${id}.jpg`, `${id}.thumb.jpg`, 'of-another-database.jpg']);
});
