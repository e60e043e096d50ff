import type { ImagePickerAsset } from 'expo-image-picker';
import type { NotificationRequestInput } from 'expo-notifications';

type Permission = 'undetermined' | 'granted' | 'denied';

function freshPhone() {
  return {
    keychain: new Map<string, string>(),
    notificationPermission: 'granted' as Permission,
    /** What the user answers when asked about notifications. */
    notificationAnswer: 'granted' as Permission,
    notifications: [] as NotificationRequestInput[],
    /** The notification whose tap launched the app. */
    launchNotification: null as NotificationRequestInput | null,
    cameraAllowed: true,
    /** What the camera or the library hands over next. Each `uri` is the path of a real file. */
    picked: [] as Partial<ImagePickerAsset>[],
    /** The files that went to the share sheet. */
    shared: [] as { name: string; content: Uint8Array }[],
    registeredTasks: new Set<string>(),
  };
}

/** The state of the stand-in phone behind the mocked native modules. Each test starts with a fresh one. */
export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

function channel<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    listen(listener: (event: Event) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
  };
}

export const networkChanges = channel<{ isConnected: boolean }>();
export const notificationTaps = channel<{ notification: { request: NotificationRequestInput } }>();
export const backgroundTasks = new Map<string, () => Promise<unknown>>();
