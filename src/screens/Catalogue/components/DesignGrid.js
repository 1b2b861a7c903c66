import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../components/common';
import { spacing } from '../../../constants';
import { DesignCard } from './DesignCard';

/** A two-column PagedList of designs. */
export const DesignGrid = ({ showsShop, ...listProps }) => {
  const renderTile = useCallback(
    ({ item, index }) => (
      <View
        style={[
          styles.cell,
          index % 2 === 0 ? styles.leftCell : styles.rightCell,
        ]}
      >
        <DesignCard design={item} showsShop={showsShop} />
      </View>
    ),
    [showsShop],
  );
  return (
    <PagedList
      numColumns={2}
      renderItem={renderTile}
      ItemSeparatorComponent={null}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: spacing.md },
  leftCell: { paddingRight: spacing.md / 2 },
  rightCell: { paddingLeft: spacing.md / 2 },
});
