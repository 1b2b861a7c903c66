import { useRequestNotificationPermissionMutation } from './notificationPermissionApi';

/** Returns a function that resolves to true if the permission is granted. It never rejects. */
export const useRequestNotificationPermission = () => {
  const [requestPermission] = useRequestNotificationPermissionMutation();
  return async () => {
    const { data: isGranted = false } = await requestPermission();
    return isGranted;
  };
};
