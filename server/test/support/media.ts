import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import type { Client } from './client';

export const fixture = (name: string) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** A real photo of one colour. */
export function testPhoto({
  width = 640,
  height = 480,
  colour = '#2563eb',
  format = 'jpeg' as 'jpeg' | 'png',
} = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .toFormat(format)
    .toBuffer();
}

/** Uploads a photo as that client. A request takes the answer's `url`. */
export async function uploadPhoto(client: Pick<Client, 'call'>) {
  return client.call('POST /uploads', { files: { file: await testPhoto() } });
}

/** A playable MP4 that shows one VP9 frame a second. `bytesPerFrame` pads it to any size. */
export async function testVideo({ seconds = 2, bytesPerFrame = 0 } = {}) {
  const bunny = await import('mediabunny');
  const input = new bunny.Input({
    formats: [bunny.MP4],
    source: new bunny.BufferSource(fixture('one-frame.mp4')),
  });
  const track = (await input.getPrimaryVideoTrack())!;
  const frame = (await new bunny.EncodedPacketSink(track).getFirstPacket())!.data;
  const data = Buffer.concat([frame], Math.max(frame.length, bytesPerFrame));
  const decoderConfig = (await track.getDecoderConfig())!;

  const output = new bunny.Output({ format: new bunny.Mp4OutputFormat(), target: new bunny.BufferTarget() });
  const source = new bunny.EncodedVideoPacketSource('vp9');
  output.addVideoTrack(source);
  await output.start();
  for (let second = 0; second < seconds; second += 1) {
    await source.add(new bunny.EncodedPacket(data, 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
