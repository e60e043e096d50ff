import type { ExpoConfig } from 'expo/config';
import firebase from './firebase-files.js';

const name = process.env.APP_NAME ?? 'Tuning Workshop';
const applicationId = process.env.APP_ID ?? 'com.example.tuningworkshop';
const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';
const navy = '#0D1527';
const amber = '#D97706';

const crashlyticsPlugins: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name,
  slug: 'tuning-workshop',
  version: '1.0.0',
  scheme: 'tuningworkshop',
  icon: './assets/icon.png',
  backgroundColor: navy,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    usesAppleSignIn: true,
    googleServicesFile: firebase.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: "Connects to the workshop's server when it runs on this network.",
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebase.android,
    // Drafts and cached lists are personal, and the server holds everything else.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: navy,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: navy },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: navy }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos and videos of a car for a booking, a quote or its service book.',
        photosPermission: 'Attach photos and videos of a car to a booking, a quote or its service book.',
        microphonePermission: 'Record the sound of the engine in videos of a job.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: amber }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-apple-authentication',
    'expo-background-task',
    ...(firebase.enabled ? crashlyticsPlugins : []),
  ],
};

export default config;
