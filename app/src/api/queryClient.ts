import { QueryClient } from '@tanstack/react-query';
import { useConnection } from '../store/connection';
import { ApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** `persist: false` keeps a query out of the device's storage. */
    queryMeta: { persist?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      // What is collected from memory leaves the stored cache too.
      gcTime: Infinity,
      // Offline, a query fails rather than waits, so that its screen can say so.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures === 0 &&
        error instanceof ApiError &&
        error.kind === 'network' &&
        useConnection.getState().online,
      retryDelay: 500,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Reloads what is on screen, and marks the rest to be reloaded when it is next shown. */
export function refreshQueries(): void {
  // The library restarts no first load, nor one that is off screen, and would take its older answer as fresh.
  for (const query of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
    if (query.state.data !== undefined && query.isActive()) continue;
    query.promise?.then(
      () => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }),
      () => undefined,
    );
  }
  void queryClient.invalidateQueries();
}
