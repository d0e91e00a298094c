const sharedConfig = {
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/native-mocks.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation))',
  ],
};

export default {
  testTimeout: 120_000,
  // The default would leave one of two cores idle, and each further worker loads the whole app.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({ ...sharedConfig, preset: `jest-expo/${platform}` })),
};
