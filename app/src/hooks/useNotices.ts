import type { Notice } from '@tuning/core/api/notices';
import { useEffect, useEffectEvent } from 'react';
import { call } from '../api/client';
import { pushGateway } from '../api/pushGateway';
import { queryClient, refreshQueries } from '../api/queryClient';
import { setBackgroundPoll } from '../services/notifications/backgroundPoll';
import { notifications } from '../services/notifications/device';
import { updateUser, useSession } from '../store/session';
import { PERMISSION_KEY, useNotificationPermission } from './useNotificationPermission';
import { useOnline } from './useOnline';

/** Notices that one poll brings are answered with one refresh. */
const BATCH_MS = 50;

async function registerDevice(): Promise<void> {
  const pushToken = await pushGateway.register();
  await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  await setBackgroundPoll(pushToken !== null);
  if (pushToken && pushToken !== useSession.getState().user?.pushToken) {
    await updateUser(await call('PATCH /me', { body: { pushToken } }));
  }
}

interface NoticeHandlers {
  /** For a notice that the system shows no banner for. */
  announce: (notice: Notice) => void;
  open: (link: string) => void;
}

/** Receives notices while the signed-in app is open, and refreshes what they may have changed. */
export function useNotices({ announce, open }: NoticeHandlers): void {
  const { status } = useNotificationPermission();
  const online = useOnline();
  const onTap = useEffectEvent(open);
  const onNews = useEffectEvent((notice: Notice) => {
    refreshQueries();
    const systemShowsIt = notifications.bannersWhileOpen && status === 'granted';
    if (!systemShowsIt && !notice.read) announce(notice);
  });

  useEffect(() => {
    // Notices arrive without a token too, and the next start or reconnection tries again.
    if (status && online) registerDevice().catch(() => undefined);
  }, [status, online]);

  useEffect(() => notifications.onTap((link) => onTap(link)), []);

  useEffect(() => {
    let batch: ReturnType<typeof setTimeout> | undefined;
    const stop = pushGateway.onReceive((notice) => {
      clearTimeout(batch);
      batch = setTimeout(() => onNews(notice), BATCH_MS);
    });
    return () => {
      stop();
      clearTimeout(batch);
    };
  }, []);
}
