import { configure } from '@testing-library/react-native';

// Screens wait for a real server, and a notice for the next poll.
configure({ asyncUtilTimeout: 15_000 });

// A real server answers outside any `act`, and React Navigation's stack still uses InteractionManager.
const EXPECTED_WARNINGS = /not wrapped in act|InteractionManager has been deprecated/;
for (const level of ['warn', 'error'] as const) {
  const print = console[level];
  console[level] = (...parts) => void (EXPECTED_WARNINGS.test(String(parts[0])) || print(...parts));
}

jest.mock('expo-background-task', () => require('./expoMocks').backgroundTask);
jest.mock('expo-crypto', () => require('./expoMocks').crypto);
jest.mock('expo-file-system', () => require('./expoMocks').fileSystem);
jest.mock('expo-image', () => require('./expoMocks').image);
jest.mock('expo-image-manipulator', () => require('./expoMocks').imageManipulator);
jest.mock('expo-image-picker', () => require('./expoMocks').imagePicker);
jest.mock('expo-network', () => require('./expoMocks').network);
jest.mock('expo-notifications', () => require('./expoMocks').notifications);
jest.mock('expo-secure-store', () => require('./expoMocks').secureStore);
jest.mock('expo-sharing', () => require('./expoMocks').sharing);
jest.mock('expo-task-manager', () => require('./expoMocks').taskManager);
jest.mock('expo-video', () => require('./expoMocks').video);
jest.mock('expo-application', () => ({ applicationId: 'com.example.tuningworkshop' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out in Jest, so the list is told that it has a phone's screen to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// React Native streams a part from its `uri`; here Node reads the file.
jest.mock('../../src/services/formData', () => ({
  toFormData: async (files: Record<string, { uri: string; name: string; mimeType: string }>) => {
    const form = new FormData();
    for (const [part, { uri, name, mimeType }] of Object.entries(files)) {
      form.append(part, await require('node:fs').openAsBlob(uri, { type: mimeType }), name);
    }
    return form;
  },
}));

// The real sheet animates through worklets that reach for native modules, so the library's stand-in is used.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
