import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './Icon';

/** action holds the props of a Button. */
export const EmptyState = ({
  icon,
  tone,
  title,
  message,
  action,
  children,
}) => (
  <View style={styles.container}>
    <IconCircle name={icon} tone={tone} size={80} />
    <AppText role="heading" variant="title" align="center" style={styles.text}>
      {title}
    </AppText>
    {message ? (
      <AppText color={colors.textSecondary} align="center" style={styles.text}>
        {message}
      </AppText>
    ) : null}
    {action && <Button {...action} style={styles.action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  text: { flexShrink: 0 },
  action: { marginTop: spacing.sm, minWidth: 180 },
});
