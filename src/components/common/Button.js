import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Footers do not scroll, so a larger label would leave little room for the content.
const MAX_LABEL_FONT_SCALE = 1.5;

const VARIANTS = {
  primary: {
    color: colors.white,
    backgroundColor: colors.teal,
    borderColor: colors.teal,
  },
  outline: {
    color: colors.teal,
    backgroundColor: colors.white,
    borderColor: colors.teal,
  },
  text: {
    color: colors.teal,
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
  },
  danger: {
    color: colors.white,
    backgroundColor: colors.error,
    borderColor: colors.error,
  },
  dangerOutline: {
    color: colors.error,
    backgroundColor: colors.white,
    borderColor: colors.error,
  },
};

// A disabled label can be a countdown or the offline message, so it keeps a contrast of 4.5.
const getDisabledVariant = variant => ({
  color: colors.textSecondary,
  backgroundColor: variant === 'text' ? colors.transparent : colors.border,
  borderColor: colors.transparent,
  opacity: 1,
});

/**
 * With requiresNetwork, the button is disabled while offline and says so. With fill, it
 * takes the free width of a Row.
 */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  requiresNetwork = false,
  fill = false,
  style,
  ...props
}) => {
  const { t } = useTranslation();
  const isUnavailable = useIsOffline() && requiresNetwork;
  const isDisabled = disabled || isUnavailable;
  const { color, ...surfaceStyle } = isDisabled
    ? getDisabledVariant(variant)
    : VARIANTS[variant];

  return (
    <Touchable
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        surfaceStyle,
        fill && styles.fill,
        isLoading && styles.loading,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <View style={styles.labels}>
        <AppText
          variant="input"
          weight="semiBold"
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
        {isUnavailable && (
          <AppText
            variant="caption"
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {t('common.offline')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  loading: { opacity: 0.85 },
  labels: { flexShrink: 1 },
});
