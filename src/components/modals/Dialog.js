import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { AppText, Button, Column, IconCircle, Row } from '../common';

/** Open while mounted. For a plain confirmation, call useConfirm instead. */
export const Dialog = ({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  confirmProps,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const revealProps = useRevealFocusedInput();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          {...revealProps}
        >
          <View
            testID="dialog"
            style={[styles.dialog, { marginBottom: insets.bottom }]}
          >
            <Column gap="sm" style={styles.heading}>
              <IconCircle
                name={icon ?? (isDestructive ? 'alert-outline' : 'help')}
                tone={isDestructive ? 'error' : 'neutral'}
                size={56}
              />
              <AppText role="heading" variant="title" align="center">
                {title}
              </AppText>
              {message ? (
                <AppText color={colors.textSecondary} align="center">
                  {message}
                </AppText>
              ) : null}
            </Column>
            {children}
            <Row gap="sm" wrap>
              <Button
                fill
                variant="outline"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
              <Button
                fill
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
                {...confirmProps}
              />
            </Row>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  dialog: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  heading: { alignItems: 'center' },
});
