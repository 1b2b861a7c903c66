const { maxWorkers } = require('./jest.server.config');

// Without this, Expo replaces fetch with a mock whose responses have no body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@dr.pogodin',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setUpJest.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  testTimeout: 120000,
  maxWorkers,
  projects: [
    createProject('android', ['**/*.test.js']),
    createProject('ios', ['**/{acceptance,native}/*.test.js']),
  ],
};
