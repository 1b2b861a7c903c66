import { useEffect } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdateMeMutation } from '../session/sessionApi';
import { useUser } from '../session/sessionHooks';
import { useGetPushTokenQuery } from './notificationPermissionApi';

/**
 * Registers this phone's push token if the server can use it. Returns "push" once the server
 * has the token, null while the token is being read, and "polling" otherwise.
 */
export const useDeliveryMethod = () => {
  const { isPushEnabled, pushToken: registeredToken } = useUser();
  const isOffline = useIsOffline();
  const [updateMe] = useUpdateMeMutation();
  const { currentData: deviceToken, isLoading } = useGetPushTokenQuery(
    undefined,
    { skip: !isPushEnabled },
  );

  useEffect(() => {
    if (deviceToken && deviceToken !== registeredToken && !isOffline) {
      updateMe({ pushToken: deviceToken });
    }
  }, [deviceToken, registeredToken, isOffline, updateMe]);

  if (isLoading) {
    return null;
  }
  return deviceToken && deviceToken === registeredToken ? 'push' : 'polling';
};
