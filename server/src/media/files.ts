import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config';
import { EXTENSIONS, type UploadRow } from '../database/tables/media';

type Stored = Pick<UploadRow, 'id' | 'extension'>;

export const mediaDir = ({ dataDir }: Pick<Config, 'dataDir'>): string => join(dataDir, 'media');
export const incomingDir = ({ dataDir }: Pick<Config, 'dataDir'>): string => join(dataDir, 'incoming');

export const fullName = ({ id, extension }: Stored): string => `${id}.${extension}`;
export const thumbName = ({ id }: Pick<Stored, 'id'>): string => `${id}.thumb.jpg`;

/**
 * Gives `work` a folder beside the media folder, and removes it afterwards. It is named after the upload,
 * so one that a crash leaves behind says which files may be without a record.
 */
export async function withScratchDir<Result>(
  config: Config,
  uploadId: string,
  work: (dir: string) => Promise<Result>,
): Promise<Result> {
  const dir = join(incomingDir(config), uploadId);
  await mkdir(dir, { recursive: true });
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Moves finished files into the media folder. They are on disk before any record names them. */
export async function keepFiles(
  config: Config,
  upload: Stored,
  paths: { full: string; thumb: string },
): Promise<void> {
  await mkdir(mediaDir(config), { recursive: true });
  await Promise.all([syncToDisk(paths.full), syncToDisk(paths.thumb)]);
  await rename(paths.full, join(mediaDir(config), fullName(upload)));
  await rename(paths.thumb, join(mediaDir(config), thumbName(upload)));
}

export async function removeFiles(config: Config, ids: string[]): Promise<void> {
  for (const id of ids) {
    const names = [thumbName({ id }), ...EXTENSIONS.map((extension) => fullName({ id, extension }))];
    for (const name of names) await rm(join(mediaDir(config), name), { force: true });
  }
}

/** The server's own trouble, such as a full disk, as opposed to something wrong with the file. */
export const isDiskFault = (error: unknown): boolean => error instanceof Error && 'syscall' in error;
