import type { NotificationPermission, Notifications } from './types';

const tapHandlers = new Set<(link: string) => void>();
const shown = new Set<Notification>();

async function permission(): Promise<NotificationPermission> {
  // Safari on an iPhone has no notifications in an ordinary tab.
  if (!('Notification' in window)) return 'blocked';
  return ({ granted: 'granted', default: 'askable', denied: 'blocked' } as const)[Notification.permission];
}

export const notifications: Notifications = {
  bannersWhileOpen: false,
  permission,
  askFirstTime: permission,
  async ask() {
    await Notification.requestPermission();
    return permission();
  },
  async show({ id, title, body, link }) {
    const notification = new Notification(title, { body, tag: id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapHandlers.forEach((handler) => handler(link));
    };
  },
  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
  async dismissAll() {
    shown.forEach((notification) => notification.close());
  },
};
