import { useDispatch } from 'react-redux';
import { refreshUser, setActiveShop } from '../session/sessionSlice';
import { useReloadUserMutation } from './shopsApi';

/** Returns switchToNewRole(shopId), for a staff role that the stored user does not have yet. */
export const useSwitchToNewRole = () => {
  const dispatch = useDispatch();
  const [reloadUser] = useReloadUserMutation();

  return async shopId => {
    dispatch(refreshUser(await reloadUser().unwrap()));
    dispatch(setActiveShop(shopId));
  };
};
