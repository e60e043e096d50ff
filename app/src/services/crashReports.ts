import { TurboModuleRegistry } from 'react-native';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** The library throws on import when it is not built in, as without Firebase's service files. */
function loadCrashlytics(): Crashlytics | undefined {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics');
}

/** Installs the handlers that report crashes. No user, log line or event is ever attached. */
export function startCrashReports(): void {
  loadCrashlytics()?.getCrashlytics();
}

/** Reports a crash that an error boundary caught before the handlers could see it. */
export function reportCrash(error: Error): void {
  const library = loadCrashlytics();
  library?.recordError(library.getCrashlytics(), error);
}
