import AsyncStorage from '@react-native-async-storage/async-storage';
import { useRequestNotificationPermissionMutation } from './notificationPermissionApi';

const STORAGE_KEY = 'hasRequestedNotificationPermission';

/** Returns a function that asks for the permission, but only on its first call on this phone. */
export const useRequestNotificationPermission = () => {
  const [requestPermission] = useRequestNotificationPermissionMutation();
  return async () => {
    if (!(await AsyncStorage.getItem(STORAGE_KEY))) {
      await AsyncStorage.setItem(STORAGE_KEY, 'true');
      await requestPermission();
    }
  };
};
