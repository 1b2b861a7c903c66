module.exports = {
  roots: ['<rootDir>/domain', '<rootDir>/server', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60000,
  transform: {},
};
