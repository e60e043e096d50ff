import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tuning Workshop',
  slug: 'tuning-workshop',
  version: '1.0.0',
  scheme: 'tuningworkshop',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
