const { availableParallelism } = require('node:os');

// Each worker opens up to 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKERS = 4;

module.exports = {
  roots: ['<rootDir>/domain', '<rootDir>/server', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60000,
  maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
  transform: {},
};
