import { useQuery } from '@tanstack/react-query';
import { notifications } from '../services/notifications/device';
import type { NotificationPermission } from '../services/notifications/types';
import { canOpenSettings, openSettings } from '../services/otherApps';

export const PERMISSION_KEY = ['notification-permission'];

interface NotificationAccess {
  /** Undefined until the device has answered. */
  status: NotificationPermission | undefined;
  /** Asks, or opens the phone's settings. Resolves to false when only the browser's own settings can help. */
  enable: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationAccess {
  // Never fresh, so that it is read again on the way back from settings.
  const { data: status, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifications.permission,
    staleTime: 0,
    meta: { persist: false },
  });

  async function enable(): Promise<boolean> {
    if (status === 'blocked') {
      openSettings();
      return canOpenSettings;
    }
    await notifications.ask();
    await refetch();
    return true;
  }

  return { status, enable };
}
