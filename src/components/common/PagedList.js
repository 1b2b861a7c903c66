import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { colors, spacing } from '../../constants';
import { keepFirstPage } from '../../features/offline/offlineCache';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { api } from '../../store/api';
import { EmptyState } from './EmptyState';
import { getVisibleData, QueryFallback } from './QueryFallback';

// FlashList's default keeps the scroll offset on the old first row, which hides new rows.
const SCROLL_ANCHORING = { disabled: true };

const getItemKey = item => item.id;

const ItemSeparator = () => <View style={styles.separator} />;

// An open list refetches every loaded page, which keeps its scroll position. Dropping the
// later pages afterwards makes it reopen with one request.
const useDropPagesOnUnmount = ({ endpointName, originalArgs }) => {
  const dispatch = useDispatch();
  // A refetch can replace originalArgs with an equal object, so the effect depends on its JSON.
  const argumentsJson = JSON.stringify({ originalArgs });
  useEffect(
    () => () => {
      if (endpointName) {
        dispatch(
          api.util.updateQueryData(
            endpointName,
            JSON.parse(argumentsJson).originalArgs,
            keepFirstPage,
          ),
        );
      }
    },
    [dispatch, endpointName, argumentsJson],
  );
};

/**
 * A virtualized list for a query made with definePagedQuery. emptyState holds the props of
 * an EmptyState. Pass a stable renderItem, or every row re-renders with the screen.
 */
export const PagedList = ({ query, header, emptyState, ...listProps }) => {
  const data = getVisibleData(query);
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  const refreshControl = usePullToRefresh(query);
  useDropPagesOnUnmount(query);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  return (
    <FlashList
      testID="paged-list"
      data={items}
      keyExtractor={getItemKey}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={
        data ? <EmptyState {...emptyState} /> : <QueryFallback query={query} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator color={colors.teal} style={styles.content} />
        ) : null
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
