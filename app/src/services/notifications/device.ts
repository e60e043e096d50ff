import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import type { NotificationPermission, Notifications } from './types';

const CHANNEL = 'updates';
/** Android reports `denied` before its first question too, so the app remembers that it asked. */
const ASKED = 'notifications.asked';

Expo.setNotificationHandler({
  // Android shows no banner for a silent notification.
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function describe({ granted, canAskAgain, ios }: Expo.NotificationPermissionsStatus): NotificationPermission {
  if (granted || ios?.status === Expo.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** Android 13 asks for the permission only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(CHANNEL, {
    name: t('account.notifications.channel'),
    importance: Expo.AndroidImportance.HIGH,
  });
}

async function ask(): Promise<NotificationPermission> {
  await AsyncStorage.setItem(ASKED, 'true');
  await createChannel();
  return describe(await Expo.requestPermissionsAsync());
}

export const notifications: Notifications = {
  bannersWhileOpen: true,
  permission: async () => describe(await Expo.getPermissionsAsync()),
  ask,
  async askFirstTime() {
    const current = describe(await Expo.getPermissionsAsync());
    return current === 'askable' && !(await AsyncStorage.getItem(ASKED)) ? ask() : current;
  },
  async show({ id, title, body, link }) {
    await createChannel();
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { link } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  onTap(handler) {
    function report(response: Expo.NotificationResponse | null): void {
      if (!response) return;
      Expo.clearLastNotificationResponse();
      const { content } = response.notification.request;
      if (typeof content.data?.link === 'string') handler(content.data.link);
    }
    report(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
  dismissAll: () => Expo.dismissAllNotificationsAsync(),
};
