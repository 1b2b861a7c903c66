import { useConfirm } from '../context/ConfirmContext';
import { useAction } from './useAction';

/** Like useAction, but runs action only if the user confirms a Dialog with dialogProps. */
export const useConfirmedAction = (dialogProps, action) => {
  const confirmAction = useConfirm();
  const [runAction, isRunning] = useAction(action);

  const confirmAndRun = async () => {
    if (await confirmAction(dialogProps)) {
      await runAction();
    }
  };

  return [confirmAndRun, isRunning];
};
