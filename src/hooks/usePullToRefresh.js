import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants';

/** Returns a RefreshControl that spins only for a pull, not for a background refetch. */
export const usePullToRefresh = query => {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refetchQuery = async () => {
    setIsRefreshing(true);
    await query.refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  };

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refetchQuery}
        colors={[colors.teal]}
        tintColor={colors.teal}
      />
    )
  );
};
