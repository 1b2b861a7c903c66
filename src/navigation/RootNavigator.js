import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsReady } from '../features/appStatus/appStatusSlice';
import { useDeviceListeners } from '../features/appStatus/useDeviceListeners';
import { useNotificationDelivery } from '../features/notifications/useNotificationDelivery';
import { useAccountSync } from '../features/session/sessionHooks';
import {
  selectActiveShopId,
  selectCurrentStaffRole,
  selectUser,
} from '../features/session/sessionSlice';
import { navigationRef } from './navigationRef';
import { SCREENS_BY_MODE } from './screensByMode';
import { ScreenStack } from './ScreenStack';

const selectMode = state => {
  const user = selectUser(state);
  if (!user) {
    return 'signedOut';
  }
  if (user.deletionRequestedAt) {
    return 'deletionPending';
  }
  if (user.name === null) {
    return 'profileSetup';
  }
  if (selectActiveShopId(state) === null) {
    return 'customer';
  }
  return selectCurrentStaffRole(state) ? 'staff' : 'noAccess';
};

const SignedInServices = () => {
  useAccountSync();
  useNotificationDelivery(navigationRef);
  return null;
};

export const RootNavigator = () => {
  const isReady = useSelector(selectIsReady);
  const mode = useSelector(selectMode);
  const activeShopId = useSelector(selectActiveShopId);
  useDeviceListeners();

  if (!isReady) {
    return null;
  }
  return (
    <>
      <StatusBar barStyle="light-content" />
      {/* The key discards the navigation history when the role or the shop changes. */}
      <NavigationContainer
        key={`${mode}:${activeShopId}`}
        ref={navigationRef}
        onReady={hideSplashScreen}
      >
        <ScreenStack screens={SCREENS_BY_MODE[mode]} />
      </NavigationContainer>
      {['customer', 'staff'].includes(mode) && <SignedInServices />}
    </>
  );
};
