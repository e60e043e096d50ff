/** `askable`: not granted, and the system will still show its question. `blocked`: only settings can grant it. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The app's path that a tap opens. */
  link: string;
}

export interface Notifications {
  /** Whether the system shows a banner over the open app. Where it does not, the app shows a toast. */
  bannersWhileOpen: boolean;
  permission: () => Promise<NotificationPermission>;
  /** Asks only if the user was never asked, and only where that needs no tap. */
  askFirstTime: () => Promise<NotificationPermission>;
  ask: () => Promise<NotificationPermission>;
  show: (notification: LocalNotification) => Promise<void>;
  /** Reports each tap, beginning with the one that launched the app. Returns the way to stop. */
  onTap: (handler: (link: string) => void) => () => void;
  dismissAll: () => Promise<void>;
}
