module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js') },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@notifee|@sayem314)/)',
  ],
};
