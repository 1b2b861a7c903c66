import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { Header } from './Header';
import { StaleDataBanner } from './StaleDataBanner';

const useRefetchOnReturn = query => {
  const navigation = useNavigation();
  const refetchQuery =
    query?.isSuccess || query?.isError ? query.refetch : null;
  useEffect(
    () => navigation.addListener('focus', () => refetchQuery?.()),
    [navigation, refetchQuery],
  );
};

/**
 * The frame of every screen: header (if there is a title), content, and a footer that stays
 * above the keyboard. With query, it refreshes on pull and on return, and marks stale data.
 * Set isScrollable to false if the content is a PagedList.
 */
export const Screen = ({
  query,
  footer,
  isScrollable = true,
  children,
  ...headerProps
}) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const refreshControl = usePullToRefresh(query);
  const revealProps = useRevealFocusedInput();
  useRefetchOnReturn(query);

  return (
    // Android's edge-to-edge window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {headerProps.title !== undefined && <Header {...headerProps} />}
      {query && <StaleDataBanner query={query} />}
      {isScrollable ? (
        <ScrollView
          testID="screen-content"
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          {...revealProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      <View
        style={[footer && styles.footerSurface, { paddingBottom: bottomInset }]}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footerSurface: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
