const ES_MODULE_PACKAGES = [
  '@?react-native.*',
  '@react-navigation',
  '@native-html',
  '@jsamr',
  '@notifee',
  '@reduxjs',
  '@shopify/flash-list',
  'character-entities-.*',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'immer',
  'react-redux',
  'standard-navigation',
  'stringify-entities',
];

// Workers inherit the variable, so tests do not depend on the machine's time zone.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Africa/Johannesburg';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
