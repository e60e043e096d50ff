import { useEffect } from 'react';
import { create } from 'zustand';
import type { DeferredState } from './useDeferred';

const RETRY_MS = 2000;

const useDownload = create<DeferredState>(() => ({}));
let started = false;

// This is the app's only `import()`. With a second one, Expo would load all that the two share up front.
function download(): void {
  import('./deferred').then(
    (loaded) => useDownload.setState({ loaded, failed: false }),
    () => {
      useDownload.setState({ failed: true });
      setTimeout(download, RETRY_MS);
    },
  );
}

/** The screens beyond Home. Their download starts when they are first wanted, and goes on until it succeeds. */
export function useDeferred(wanted: boolean): DeferredState {
  useEffect(() => {
    if (!wanted || started) return;
    started = true;
    // After the frame that is being drawn, so that the download does not compete with it.
    requestAnimationFrame(() => setTimeout(download));
  }, [wanted]);
  return useDownload();
}
