/** The app's own code and the libraries that ship untranspiled are compiled; the rest loads as it is. */
const untranspiled =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@gluestack|@legendapp|@gorhom|@shopify|@marceloterreiro';

function project(platform) {
  const { watchPlugins, transform, setupFiles, moduleNameMapper, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const babelOptions = transform['\\.[jt]sx?$'][1];
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    resolver: require.resolve('react-native-worklets/jest/resolver'),
    transform: {
      ...transform,
      '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Jest has no XMLHttpRequest, so requests reach the test's server through axios's Node build.
      '^axios$': require.resolve('axios'),
      '\\.css$': '<rootDir>/test/support/stylesheet.js',
    },
    setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
