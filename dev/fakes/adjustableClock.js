import { createClock } from '../../server/src/adapters/clock.js';

/** Creates a clock that keeps running from the timestamp given to setNow. */
export const createAdjustableClock = () => {
  let offsetMs = 0;
  return {
    ...createClock(() => Date.now() + offsetMs),
    setNow: timestamp => {
      offsetMs = new Date(timestamp).getTime() - Date.now();
    },
  };
};
