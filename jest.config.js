module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  // The mocks of React Native record every call, which would keep each test's tree in memory.
  clearMocks: true,
  roots: ['app', 'src', 'scripts', 'test'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60000,
};
