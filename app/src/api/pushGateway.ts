import type { Notice } from '@tuning/core/api/notices';
import { AppState, Platform } from 'react-native';
import { notifications } from '../services/notifications/device';
import { randomId } from '../services/randomId';
import { accountStorage, storageOf } from '../store/accountStorage';
import { restoreSession, useSession } from '../store/session';
import { call } from './client';

/** The seam at which a real push service can take the place of polling. */
export interface PushGateway {
  /** This device's address for notices, or null while notifications are not allowed. */
  register(): Promise<string | null>;
  /** Reports each notice once, oldest first. Returns the way to stop. */
  onReceive(handler: (notice: Notice) => void): () => void;
}

export const POLL_INTERVAL_MS = 4_000;
/** After days away, the inbox holds the rest. */
const MAX_NOTIFICATIONS_AT_ONCE = 3;
const CURSOR = 'notice-cursor';
const INSTALL_ID = 'install-id';

const handlers = new Set<(notice: Notice) => void>();
let runningPoll: Promise<void> | undefined;

async function fetchAndDeliver(): Promise<void> {
  const { user } = useSession.getState();
  if (!user?.registered) return;
  const storage = storageOf(user.id);
  const { items, cursor } = await call('GET /updates', {
    query: { since: storage.getItem(CURSOR) ?? undefined },
  });
  if (useSession.getState().user?.id !== user.id) return;
  await storage.setItem(CURSOR, cursor);
  const latest = items.filter(({ read }) => !read).slice(-MAX_NOTIFICATIONS_AT_ONCE);
  for (const notice of items) handlers.forEach((handler) => handler(notice));
  if (latest.length === 0 || (await notifications.permission()) !== 'granted') return;
  for (const notice of latest) await notifications.show(notice);
}

/** Callers that overlap share one request, so that no notice is shown twice. */
function poll(): Promise<void> {
  runningPoll ??= fetchAndDeliver().finally(() => (runningPoll = undefined));
  return runningPoll;
}

/** The cursor moves only with an answer, so the next poll makes up for a failed one. */
function pollQuietly(): void {
  poll().catch(() => undefined);
}

/** For the background task, which may run before any screen has restored the session. */
export async function pollInBackground(): Promise<void> {
  await restoreSession();
  await poll();
}

export const pushGateway: PushGateway = {
  async register() {
    if ((await notifications.askFirstTime()) !== 'granted') return null;
    const token = accountStorage.getItem(INSTALL_ID) ?? `poll:${Platform.OS}:${randomId()}`;
    await accountStorage.setItem(INSTALL_ID, token);
    return token;
  },

  onReceive(handler) {
    handlers.add(handler);
    pollQuietly();
    const timer = setInterval(pollQuietly, POLL_INTERVAL_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && pollQuietly());
    return () => {
      handlers.delete(handler);
      clearInterval(timer);
      foreground.remove();
    };
  },
};
