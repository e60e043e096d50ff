import { Platform } from 'react-native';
import { backgroundTasks, networkChanges, notificationTaps, phone } from './phone';

// Stand-ins for Expo's native modules, written from their types. They read and change `phone`.

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => void phone.keychain.set(key, value)),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};

export const network = { addNetworkStateListener: networkChanges.listen };

const permissionStatus = () => ({
  // Android 13 never reports `undetermined`.
  status:
    Platform.OS === 'android' && phone.notificationPermission !== 'granted'
      ? 'denied'
      : phone.notificationPermission,
  granted: phone.notificationPermission === 'granted',
  canAskAgain: phone.notificationPermission !== 'denied',
});

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => permissionStatus(),
  requestPermissionsAsync: jest.fn(async () => {
    if (phone.notificationPermission === 'undetermined')
      phone.notificationPermission = phone.notificationAnswer;
    return permissionStatus();
  }),
  scheduleNotificationAsync: async (request: (typeof phone.notifications)[number]) =>
    phone.notifications.push(request),
  dismissAllNotificationsAsync: async () => void (phone.notifications = []),
  addNotificationResponseReceivedListener: notificationTaps.listen,
  getLastNotificationResponse: () =>
    phone.launchNotification && { notification: { request: phone.launchNotification } },
  clearLastNotificationResponse: () => void (phone.launchNotification = null),
};

export const taskManager = {
  defineTask: (name: string, task: () => Promise<unknown>) => backgroundTasks.set(name, task),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => void phone.registeredTasks.add(name),
  unregisterTaskAsync: async (name: string) => void phone.registeredTasks.delete(name),
};

const pick = async () =>
  phone.picked.length > 0
    ? { canceled: false, assets: phone.picked.splice(0) }
    : { canceled: true, assets: null };

export const imagePicker = {
  VideoExportPreset: { H264_1280x720: 6 },
  requestCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed, canAskAgain: false }),
  launchCameraAsync: jest.fn(pick),
  launchImageLibraryAsync: jest.fn(pick),
};

export const resizeImage = jest.fn();

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: resizeImage,
      release: () => undefined,
      renderAsync: async () => ({ saveAsync: async () => ({ uri }), release: () => undefined }),
    }),
  },
};

const player = () => ({
  status: 'readyToPlay',
  play: jest.fn(),
  pause: jest.fn(),
  release: jest.fn(),
  replaceAsync: async () => undefined,
  generateThumbnailsAsync: async () => [],
  addListener: () => ({ remove: () => undefined }),
});

export const video = {
  createVideoPlayer: player,
  useVideoPlayer: () => require('react').useState(player)[0],
  VideoView: 'VideoView',
};

export const image = {
  Image: Object.assign((props: object) => require('react').createElement('Image', props), {
    clearMemoryCache: async () => true,
    clearDiskCache: jest.fn(async () => true),
  }),
};

const writtenFiles = new Map<string, Uint8Array>();

export const fileSystem = {
  Paths: { cache: 'cache' },
  Directory: class {
    exists = writtenFiles.size > 0;
    delete = () => writtenFiles.clear();
  },
  File: class {
    uri: string;
    constructor(_folder: unknown, name: string) {
      this.uri = name;
    }
    create = () => undefined;
    write = (content: Uint8Array) => writtenFiles.set(this.uri, content);
  },
};

export const sharing = {
  shareAsync: async (name: string) => phone.shared.push({ name, content: writtenFiles.get(name)! }),
};

const nodeCrypto: typeof import('node:crypto') = require('node:crypto');

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { HEX: 'hex', BASE64: 'base64' },
  randomUUID: nodeCrypto.randomUUID,
  getRandomValues: (array: Uint8Array) => nodeCrypto.randomFillSync(array),
  digestStringAsync: async (algorithm: string, text: string, options?: { encoding: 'hex' | 'base64' }) =>
    nodeCrypto.hash(algorithm, text, options?.encoding ?? 'hex'),
};
