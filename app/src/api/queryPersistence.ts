import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { appVersion } from '../services/appVersion';
import { storageOf } from '../store/accountStorage';
import { queryClient } from './queryClient';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read back a row of about 2 MB, and a character takes up to three bytes. */
export const MAX_CACHE_CHARACTERS = 600_000;

/** Keeps the most recently loaded queries that fit, each as its last good answer. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries: typeof newestFirst = [];
  let room = MAX_CACHE_CHARACTERS;
  for (const query of newestFirst) {
    const kept: typeof query = {
      ...query,
      promise: undefined,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    };
    const size = JSON.stringify(kept).length;
    if (size > room) continue;
    room -= size;
    queries.push(kept);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores an account's stored queries and keeps them stored until `stop` is called. */
export function persistQueries(accountId: string): { restored: Promise<void>; stop: () => void } {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: storageOf(accountId),
      key: 'queries',
      serialize: serializeCache,
      throttleTime: 300,
    }),
    maxAge: MAX_AGE_MS,
    buster: appVersion,
    dehydrateOptions: {
      // A list whose reload has just failed is the one that is needed offline.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && state.error?.status !== 404 && meta?.persist !== false,
    },
  });
  // An unreadable cache is discarded by the library, and the app starts with an empty one.
  return { restored: restored.catch(() => undefined), stop };
}
