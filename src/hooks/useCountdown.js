import { useEffect, useState } from 'react';

/** Returns the whole seconds left until deadlineMs, an epoch time, updated every second. */
export const useCountdown = deadlineMs => {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setTickCount(count => count + 1),
      1000,
    );
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return remainingSeconds;
};
