import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session, User } from '@tuning/core/api/accounts';
import { create } from 'zustand';
import { wipeDeviceCaches } from '../services/deviceCaches';
import { setBackgroundPoll } from '../services/notifications/backgroundPoll';
import { notifications } from '../services/notifications/device';
import { tokenStorage } from '../services/tokenStorage';
import { openAccountStorage, wipeAccountStorage } from './accountStorage';

const USER_KEY = 'session.user';

interface SessionState {
  token: string | null;
  user: User | null;
}

export const useSession = create<SessionState>(() => ({ token: null, user: null }));

/** Picks up the stored session without asking the server, so that the app also starts offline. */
export async function restoreSession(): Promise<void> {
  if (useSession.getState().token) return;
  const [token, storedUser] = await Promise.all([tokenStorage.read(), AsyncStorage.getItem(USER_KEY)]);
  if (!token && !storedUser) return;
  // The iOS keychain outlives the app, so a token without its user is left from an earlier install.
  if (!token || !storedUser) return endSession();
  const user: User = JSON.parse(storedUser);
  await openAccountStorage(user.id);
  useSession.setState({ token, user });
}

export async function startSession({ token, user }: Session): Promise<void> {
  await Promise.all([
    tokenStorage.write(token),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
    openAccountStorage(user.id),
  ]);
  useSession.setState({ token, user });
}

export async function updateUser(user: User): Promise<void> {
  const current = useSession.getState().user;
  const text = JSON.stringify(user);
  if (current?.id !== user.id || JSON.stringify(current) === text) return;
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, text);
}

/** Forgets the session on this device, with its caches and drafts. */
export async function endSession(): Promise<void> {
  const wiped = wipeAccountStorage();
  useSession.setState({ token: null, user: null });
  await Promise.allSettled([
    wiped,
    tokenStorage.erase(),
    AsyncStorage.removeItem(USER_KEY),
    wipeDeviceCaches(),
    notifications.dismissAll(),
    setBackgroundPoll(false),
  ]);
}

/** Calls `listener` whenever another account, or none, takes over. Returns the way to stop. */
export function onAccountChange(listener: (accountId: string | undefined) => void): () => void {
  return useSession.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) listener(user?.id);
  });
}
