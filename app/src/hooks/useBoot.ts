import { useEffect, useState } from 'react';
import { carsQuery } from '../api/garage';
import { queryClient } from '../api/queryClient';
import { persistQueries } from '../api/queryPersistence';
import { hideSplash } from '../services/splash';
import { endSession, onAccountChange, restoreSession, useSession } from '../store/session';
import { homeQuery } from './home/useHome';
import { WORKSHOP_KEY, workshopQuery } from './useWorkshop';

/** The longest that a start with nothing stored holds its first screen for the server's answers. */
const FIRST_ANSWERS_MS = 250;

/** On a quick connection, Home is then drawn once and whole, with no skeleton that only flashes by. */
async function awaitFirstAnswers(): Promise<void> {
  if (!useSession.getState().user?.registered || queryClient.getQueryData(homeQuery.queryKey)) return;
  const answers = Promise.all([
    queryClient.prefetchQuery(homeQuery),
    queryClient.prefetchQuery(carsQuery),
    queryClient.prefetchQuery(workshopQuery),
  ]);
  await Promise.race([answers, new Promise((resolve) => setTimeout(resolve, FIRST_ANSWERS_MS))]);
}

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
      .then(awaitFirstAnswers)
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
