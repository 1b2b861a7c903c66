import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

/** Overlays the top right corner of an icon. */
export const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View testID="count-badge" style={[styles.badge, style]}>
      <AppText
        variant="caption"
        weight="bold"
        color={colors.tealDark}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {Math.min(count, MAX_BADGE_COUNT)}
      </AppText>
    </View>
  );

/**
 * The tabBar of a bottom tab navigator. It reads the options title, icon and badgeCount.
 * A tab's width follows its label, because Tamil labels differ widely in length.
 */
export const renderTabBar = ({ state, descriptors, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map((route, index) => {
      const { title, icon, badgeCount } = descriptors[route.key].options;
      const isSelected = index === state.index;
      const color = isSelected ? colors.teal : colors.textSecondary;
      return (
        <Touchable
          key={route.key}
          role="tab"
          aria-selected={isSelected}
          onPress={() => navigation.navigate(route.name, route.params)}
          style={styles.tab}
        >
          <View>
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <CountBadge count={badgeCount} />
          </View>
          <AppText
            variant="caption"
            weight={isSelected ? 'bold' : 'medium'}
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: 14,
    width: 24,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
