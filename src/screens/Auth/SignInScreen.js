import { sendOtpSchema } from '@ponthuli/domain/schemas/auth.js';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  Caption,
  Column,
  Logo,
  Notice,
} from '../../components/common';
import { LanguageToggle } from '../../components/common/LanguageToggle';
import { PhoneField } from '../../components/forms';
import { colors, spacing } from '../../constants';
import { useSendOtpMutation } from '../../features/session/sessionApi';
import { useApiForm } from '../../hooks/useApiForm';
import { translateError } from '../../utils/messages';

export const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef(null);
  const [sendOtp] = useSendOtpMutation();

  const form = useApiForm({
    schema: sendOtpSchema,
    defaultValues: { phone: '' },
    onSubmit: async ({ phone }) => {
      const { data, error } = await sendOtp({ phone });
      // OTP_RESEND_TOO_SOON means that a code was just sent, so the user can enter that one.
      if (error && error.code !== 'OTP_RESEND_TOO_SOON') {
        throw error;
      }
      const resendAfterSeconds =
        data?.resendAfterSeconds ?? error.details.retryAfterSeconds;
      navigation.navigate('Otp', { phone, resendAfterSeconds });
    },
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <SafeAreaView style={styles.screen}>
        <ScrollView
          ref={scrollViewRef}
          // Keeps the field and the button visible when the keyboard shrinks the view.
          onLayout={() => scrollViewRef.current?.scrollToEnd()}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <Column gap="md" style={styles.brand}>
            <View style={styles.logoTile}>
              <Logo size={80} />
            </View>
            <AppText
              role="heading"
              variant="display"
              weight="semiBold"
              color={colors.teal}
              style={styles.wordmark}
            >
              PONTHULI
            </AppText>
            <AppText color={colors.textSecondary} align="center">
              {t('auth.tagline')}
            </AppText>
          </Column>
          <LanguageToggle />
          <FormProvider {...form}>
            <PhoneField
              name="phone"
              label={t('common.mobileNumber')}
              autoComplete="tel"
              onSubmitEditing={() => form.submitForm()}
            />
          </FormProvider>
          {form.submitError && (
            <Notice tone="error" message={translateError(form.submitError)} />
          )}
          <Button
            label={t('auth.sendCode')}
            isLoading={form.formState.isSubmitting}
            onPress={form.submitForm}
          />
          <Caption align="center">{t('auth.smsHint')}</Caption>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  brand: { alignItems: 'center', marginBottom: spacing.xl },
  logoTile: {
    padding: spacing.lg,
    borderRadius: 28,
    backgroundColor: colors.teal,
  },
  wordmark: { letterSpacing: 6 },
});
