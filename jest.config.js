module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|mobx))',
  ],
  fakeTimers: { enableGlobally: true },
  // The first test of a file also pays for transforming React Native.
  testTimeout: 120_000,
};
