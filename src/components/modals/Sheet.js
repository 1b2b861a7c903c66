import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { colors, radii, spacing } from '../../constants';
import { AppText, IconButton, Row } from '../common';

/**
 * A bottom sheet, open while mounted. It covers flash messages, so show errors inside it
 * with Notice.
 */
export const Sheet = ({ title, footer, onClose, children }) => {
  const { t } = useTranslation();
  const sheetRef = useRef(null);

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={onClose}
      overlayColor={colors.tealDark}
      defaultOverlayOpacity={0.55}
      containerStyle={styles.sheet}
    >
      <Row spread style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => sheetRef.current.hide()}
        />
      </Row>
      <ScrollView
        testID="sheet"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ActionSheet>
  );
};

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  header: {
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { paddingVertical: spacing.sm },
  scrollView: { flexShrink: 1 },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
