import type { Media } from '@tuning/core/api/media';
import { useEffect, useEffectEvent, useState } from 'react';
import { isRefusal } from '../api/errors';
import { UnusableFile, uploadMedia } from '../api/uploads';
import type { PickedMedia } from '../services/media/picker';

export interface Upload {
  picked: PickedMedia;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

interface Uploads {
  /** The files that are on their way, or have failed. */
  uploads: Upload[];
  add: (files: PickedMedia[]) => void;
  retry: (file: PickedMedia) => void;
  discard: (file: PickedMedia) => void;
}

export function canRetry({ error }: Upload): boolean {
  return error !== undefined && !(error instanceof UnusableFile) && !isRefusal(error);
}

const without = (uploads: Upload[], file: PickedMedia): Upload[] =>
  uploads.filter(({ picked }) => picked !== file);

/**
 * Sends picked files one at a time, which keeps their order and only one decoded photo in memory. The
 * next starts after a render, so `onStored` always sees the form with the file before it.
 */
export function useUploads(onStored: (media: Media) => void): Uploads {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const current = uploads.find(({ error }) => error === undefined)?.picked;
  const handOver = useEffectEvent(onStored);

  useEffect(() => {
    if (!current) return;
    const controller = new AbortController();
    const change = (changes: Partial<Upload>): void =>
      setUploads((all) =>
        all.map((upload) => (upload.picked === current ? { ...upload, ...changes } : upload)),
      );

    uploadMedia(current, { signal: controller.signal, onProgress: (progress) => change({ progress }) }).then(
      (media) => {
        handOver(media);
        setUploads((all) => without(all, current));
      },
      (error: unknown) => change({ error }),
    );
    return () => controller.abort();
  }, [current]);

  return {
    uploads,
    add: (files) => setUploads((all) => [...all, ...files.map((picked) => ({ picked, progress: 0 }))]),
    retry: (picked) => setUploads((all) => [...without(all, picked), { picked, progress: 0 }]),
    discard: (file) => setUploads((all) => without(all, file)),
  };
}
