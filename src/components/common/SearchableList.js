import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { PagedList } from './PagedList';
import { SearchBar } from './SearchBar';

/** A search bar above a PagedList of customers or memberships. search is the query's argument. */
export const SearchableList = ({
  search,
  onSearch,
  isSearchFocused,

  emptyState,
  ...listProps
}) => {
  const { t } = useTranslation();
  // SearchBar owns its text, so a new key clears it.
  const [searchBarKey, setSearchBarKey] = useState(0);

  const noMatchState = {
    icon: 'account-search-outline',
    title: t('customers.noMatch'),
    message: t('customers.noMatchHelp'),
    action: {
      variant: 'outline',
      label: t('customers.showAll'),
      onPress: () => setSearchBarKey(searchBarKey + 1),
    },
  };

  return (
    <>
      <View style={styles.searchBar}>
        <SearchBar
          key={searchBarKey}
          placeholder={t('customers.searchPlaceholder')}
          autoFocus={isSearchFocused}
          onSearch={onSearch}
        />
      </View>
      {/* The key resets the scroll offset for each search. */}
      <PagedList
        key={`search:${search}`}

        emptyState={search ? noMatchState : emptyState}
        {...listProps}
      />
    </>
  );
};

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
