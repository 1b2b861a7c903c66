export default {
  globalSetup: './support/buildPreview.js',
  maxConcurrency: 2,
  testMatch: ['**/*.test.js'],
  maxWorkers: 2,
  testTimeout: 180000,
  transform: {},
};
