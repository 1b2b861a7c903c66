import { createAdjustableClock } from '../fakes/adjustableClock.js';

/** Returns a context whose clock shows 11:00 on a past date, or context itself for today. */
export const createContextOnDate = (context, date) => {
  if (date >= context.clock.getToday()) {
    return context;
  }
  const clock = createAdjustableClock();
  clock.setNow(`${date}T11:00:00+05:30`);
  return { ...context, clock };
};
