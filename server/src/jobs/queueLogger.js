import { Logger } from 'graphile-worker';

const PINO_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
};

export const createQueueLogger = logger =>
  new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message));
