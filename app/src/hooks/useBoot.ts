import { useEffect, useState } from 'react';
import { queryClient } from '../api/queryClient';
import { persistQueries } from '../api/queryPersistence';
import { hideSplash } from '../services/splash';
import { endSession, onAccountChange, restoreSession, useSession } from '../store/session';
import { WORKSHOP_KEY } from './useWorkshop';

/** Restores the session and its cached queries. True once the first screen can be drawn. Call it once. */
export function useBoot(): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    let cache: ReturnType<typeof persistQueries> | undefined;
    function switchCache(accountId: string | undefined): void {
      cache?.stop();
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== WORKSHOP_KEY });
      cache = accountId ? persistQueries(accountId) : undefined;
    }
    switchCache(useSession.getState().user?.id);
    const unsubscribe = onAccountChange(switchCache);

    void restoreSession()
      // A session that cannot be read, as after restoring a phone from a backup, is signed in again.
      .catch(endSession)
      .then(() => cache?.restored)
      .finally(() => setReady(true));

    return () => {
      unsubscribe();
      cache?.stop();
    };
  }, []);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return ready;
}
