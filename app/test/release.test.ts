import { dehydrate, QueryClient } from '@tanstack/react-query';
import { TurboModuleRegistry } from 'react-native';
import { apiOrigin } from '../src/api/origin';
import { MAX_CACHE_CHARACTERS, serializeCache } from '../src/api/queryPersistence';
import { reportCrash, startCrashReports } from '../src/services/crashReports';

const mockCrashlytics = { getCrashlytics: jest.fn(() => 'instance'), recordError: jest.fn() };
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

afterEach(() => jest.restoreAllMocks());

test('a release build refuses plain HTTP, and any build needs an address', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(apiOrigin).toThrow('EXPO_PUBLIC_API_URL');
  process.env.EXPO_PUBLIC_API_URL = 'http://shop.example.com';
  expect(apiOrigin()).toBe('http://shop.example.com');

  jest.replaceProperty(globalThis as typeof globalThis & { __DEV__: boolean }, '__DEV__', false);
  expect(apiOrigin).toThrow('https://');
  process.env.EXPO_PUBLIC_API_URL = 'https://shop.example.com/';
  expect(apiOrigin()).toBe('https://shop.example.com');
});

test('Crashlytics is loaded only when it is built in', () => {
  const crash = new Error('Crash');
  const nativeModule = jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);
  startCrashReports();
  reportCrash(crash);
  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();

  nativeModule.mockReturnValue({});
  startCrashReports();
  reportCrash(crash);
  expect(mockCrashlytics.recordError).toHaveBeenCalledWith('instance', crash);
});

test("the stored cache fits Android's row, keeping the newest queries", () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const third = 'x'.repeat(MAX_CACHE_CHARACTERS / 3);
  ['oldest', 'middle', 'newest'].forEach((name, index) =>
    client.setQueryData([name], third, { updatedAt: 10 + index }),
  );
  client.setQueryData(['small'], 'fits', { updatedAt: 1 });

  const stored = serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(client) });
  const keys = JSON.parse(stored).clientState.queries.map(
    ({ queryKey }: { queryKey: string[] }) => queryKey[0],
  );
  expect(keys).toEqual(['newest', 'middle', 'small']);
  expect(stored.length).toBeLessThan(MAX_CACHE_CHARACTERS);
});
