import { useSelector } from 'react-redux';
import { selectIsOffline } from '../features/appStatus/appStatusSlice';

export const useIsOffline = () => useSelector(selectIsOffline);
