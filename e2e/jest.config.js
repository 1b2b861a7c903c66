export default {
  globalSetup: './support/buildPreview.js',
  testMatch: ['**/*.test.js'],
  testTimeout: 180000,
  transform: {},
};
