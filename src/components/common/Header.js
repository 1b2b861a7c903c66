import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../constants';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Logo } from './Logo';
import { Touchable } from './Touchable';

const MAX_TITLE_FONT_SCALE = 1.4;
const LONG_TITLE_LENGTH = 28;

export const Header = ({ title, onTitlePress, headerRight }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const { type, routes } = navigation.getState();
  const canGoBack = type === 'stack' && routes[0].key !== route.key;

  const titleText = (
    <AppText
      role="heading"
      variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
      color={colors.white}
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {title}
    </AppText>
  );

  return (
    <Row
      testID="header"
      gap="xs"
      style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
    >
      {canGoBack ? (
        <IconButton
          icon="arrow-left"
          variant="header"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      ) : (
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      )}
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={styles.title}>
          {titleText}
          <Icon name="menu-down" size={24} color={colors.white} />
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      {headerRight}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.xs, backgroundColor: colors.teal },
  logo: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {
    flex: 1,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
