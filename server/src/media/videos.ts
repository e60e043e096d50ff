import { open } from 'node:fs/promises';
import { isVideoTooLong, MAX_VIDEO_SECONDS } from '@tuning/core/mediaLimits';
import type { Input, StreamTargetChunk } from 'mediabunny';
import { invalid, Refusal, wrongFile } from '../http/errors';
import { isDiskFault } from './files';
import { noteSpentBuffer } from './spentBuffers';

const READ_CACHE_BYTES = 256 * 1024;

const unplayable = (): Refusal => wrongFile('This video is damaged, or in a format that phones cannot play');

async function copyTracks(input: Input, writable: WritableStream<StreamTargetChunk>): Promise<void> {
  const { Conversion, Mp4OutputFormat, Output, StreamTarget } = await import('mediabunny');
  if (isVideoTooLong(await input.computeDuration())) {
    throw invalid('file', `A video can last at most ${MAX_VIDEO_SECONDS} seconds`, 'video_too_long');
  }
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(writable),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some(({ type }) => type === 'video')) throw unplayable();
  await conversion.execute();
}

/** Copies picture and sound, not re-encoded, into a new MP4. Location tags and GPS tracks stay behind. */
export async function writeVideo(source: string, path: string): Promise<void> {
  const { FilePathSource, Input, MP4, QTFF } = await import('mediabunny');
  const file = await open(path, 'w');
  const input = new Input({
    formats: [MP4, QTFF],
    source: new FilePathSource(source, { maxCacheSize: READ_CACHE_BYTES }),
  });
  const writable = new WritableStream<StreamTargetChunk>({
    // A write that fills the disk comes back short, and only the next one fails.
    async write({ data, position }): Promise<void> {
      noteSpentBuffer(data);
      for (let done = 0; done < data.length;) {
        done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
      }
    },
  });
  try {
    await copyTracks(input, writable);
  } catch (error) {
    throw error instanceof Refusal || isDiskFault(error) ? error : unplayable();
  } finally {
    input.dispose();
    await file.close();
  }
}
