export default {
  globalSetup: './support/buildPreview.js',
  maxConcurrency: 2,
  testMatch: ['**/*.test.js'],
  testTimeout: 180000,
  transform: {},
};
