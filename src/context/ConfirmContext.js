import { createContext, useCallback, useContext, useState } from 'react';
import { Dialog } from '../components/modals/Dialog';

const ConfirmContext = createContext(null);

/** Returns confirmAction(dialogProps), which resolves to true if the user confirms. */
export const useConfirm = () => useContext(ConfirmContext);

export const ConfirmProvider = ({ children }) => {
  const [request, setRequest] = useState(null);

  const confirmAction = useCallback(
    dialogProps => new Promise(resolve => setRequest({ dialogProps, resolve })),
    [],
  );

  const closeDialog = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {request && (
        <Dialog
          {...request.dialogProps}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </ConfirmContext>
  );
};
