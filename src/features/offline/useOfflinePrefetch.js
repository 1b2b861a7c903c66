import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { savingsApi } from '../savings/savingsApi';

/** Fetches each shop and membership on Home, so they are readable offline before being opened. */
export const useOfflinePrefetch = shops => {
  const dispatch = useDispatch();

  useEffect(() => {
    const { getShop, getMembership } = savingsApi.endpoints;
    const options = {
      forceRefetch: true,
      subscriptionOptions: { refetchOnFocus: false },
    };
    const subscriptions = (shops ?? []).flatMap(shop => [
      dispatch(getShop.initiate(shop.id, options)),
      ...shop.memberships.map(({ id }) =>
        dispatch(getMembership.initiate(id, options)),
      ),
    ]);
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, shops]);
};
