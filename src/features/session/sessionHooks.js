import { hasPermission } from '@ponthuli/domain/permissions.js';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  useGetMeQuery,
  useRevokeTokenMutation,
  useUpdateMeMutation,
} from './sessionApi';
import {
  selectCurrentStaffRole,
  selectLocale,
  selectUser,
  signOut,
} from './sessionSlice';

export const useUser = () => useSelector(selectUser);

/** Returns { shopId, shopName, role, userId, ... }, or undefined in the customer role. */
export const useStaffRole = () => useSelector(selectCurrentStaffRole);

/** Returns isPermitted(permission) for the current role. */
export const usePermissions = () => {
  const staffRole = useStaffRole();
  return permission => hasPermission(staffRole?.role, permission);
};

/** Signs out on this phone even if the server is unreachable. */
export const useSignOut = () => {
  const dispatch = useDispatch();
  const [revokeToken, { isLoading }] = useRevokeTokenMutation();
  const signOutUser = async () => {
    await revokeToken();
    dispatch(signOut());
  };
  return { signOutUser, isSigningOut: isLoading };
};

/** Refreshes the signed-in user, and saves the chosen language to their account. */
export const useAccountSync = () => {
  const accountLocale = useUser().locale;
  const locale = useSelector(selectLocale);
  const isOffline = useIsOffline();
  const [updateMe] = useUpdateMeMutation();
  useGetMeQuery();

  useEffect(() => {
    if (accountLocale !== locale && !isOffline) {
      updateMe({ locale });
    }
  }, [accountLocale, locale, isOffline, updateMe]);
};
