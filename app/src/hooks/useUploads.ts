import type { Media } from '@tuning/core/api/media';
import { useEffect, useRef, useState } from 'react';
import { isRefusal } from '../api/errors';
import { UnusableFile, uploadMedia } from '../api/uploads';
import type { PickedMedia } from '../services/media/picker';

export interface Upload {
  key: number;
  picked: PickedMedia;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
  controller: AbortController;
}

interface Uploads {
  /** The files that are on their way, or have failed. */
  uploads: Upload[];
  add: (picked: PickedMedia[]) => void;
  retry: (upload: Upload) => void;
  discard: (upload: Upload) => void;
}

let lastKey = 0;

export function canRetry({ error }: Upload): boolean {
  return error !== undefined && !(error instanceof UnusableFile) && !isRefusal(error);
}

/** Sends picked files one at a time, which keeps their order and only one decoded photo in memory. */
export function useUploads(onStored: (media: Media) => void): Uploads {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const queue = useRef(Promise.resolve());
  const latest = useRef({ onStored, uploads });
  useEffect(() => {
    latest.current = { onStored, uploads };
  });
  useEffect(() => () => latest.current.uploads.forEach(({ controller }) => controller.abort()), []);

  function change(key: number, changes: Partial<Upload>): void {
    setUploads((all) => all.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)));
  }

  function discard({ key, controller }: Upload): void {
    controller.abort();
    setUploads((all) => all.filter((upload) => upload.key !== key));
  }

  async function send(upload: Upload): Promise<void> {
    const { key, picked, controller } = upload;
    if (controller.signal.aborted) return;
    try {
      const onProgress = (progress: number): void => change(key, { progress });
      latest.current.onStored(await uploadMedia(picked, { signal: controller.signal, onProgress }));
      discard(upload);
    } catch (error) {
      change(key, { error });
    }
  }

  function enqueue(upload: Upload): void {
    queue.current = queue.current.then(() => send(upload));
  }

  return {
    uploads,
    discard,
    add(files) {
      const added = files.map((picked) => ({
        key: ++lastKey,
        picked,
        progress: 0,
        controller: new AbortController(),
      }));
      setUploads((all) => [...all, ...added]);
      added.forEach(enqueue);
    },
    retry(upload) {
      change(upload.key, { error: undefined, progress: 0 });
      enqueue(upload);
    },
  };
}
