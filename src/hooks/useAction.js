import { useRef, useState } from 'react';
import { showError } from '../utils/messages';

/**
 * Wraps an async action that has no form. Returns [runAction, isRunning]. runAction ignores
 * calls while the action runs, and shows a rejection as a flash message.
 */
export const useAction = action => {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = async (...actionArguments) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};
