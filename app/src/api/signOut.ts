import { endSession } from '../store/session';
import { call } from './client';

/** The device forgets the session at once, whether or not the server can be told. */
export function signOut(): Promise<void> {
  call('POST /auth/logout').catch(() => undefined);
  return endSession();
}
