import { formatPhone } from '@ponthuli/domain/phone.js';
import { OTP_LENGTH } from '@ponthuli/domain/schemas/auth.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  Decoration,
  IconCircle,
  Notice,
  Row,
  Screen,
} from '../../components/common';
import { colors } from '../../constants';
import { useAdapters } from '../../context/AdaptersContext';
import {
  useSendOtpMutation,
  useVerifyOtpMutation,
} from '../../features/session/sessionApi';
import { useCountdown } from '../../hooks/useCountdown';
import { translateError } from '../../utils/messages';
import { OtpInput } from './components/OtpInput';

const getDeadline = seconds => Date.now() + seconds * 1000;

export const OtpScreen = ({ route }) => {
  const { phone, resendAfterSeconds } = route.params;
  const { t } = useTranslation();
  const { otpListener } = useAdapters();
  const [sendOtp, { isLoading: isSending }] = useSendOtpMutation();
  const [verifyOtp, { isLoading: isVerifying }] = useVerifyOtpMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [resendDeadline, setResendDeadline] = useState(() =>
    getDeadline(resendAfterSeconds),
  );
  const [lockDeadline, setLockDeadline] = useState(0);
  const resendSeconds = useCountdown(resendDeadline);
  const lockSeconds = useCountdown(lockDeadline);
  const isLocked = lockSeconds > 0;

  const handleError = apiError => {
    // After a network failure the code may still be correct, so it stays.
    if (apiError.code !== 'OFFLINE') {
      setCode('');
    }
    if (apiError.code === 'OTP_LOCKED') {
      setLockDeadline(getDeadline(apiError.details.retryAfterSeconds));
    } else {
      setError(apiError);
    }
  };

  const enterCode = nextCode => {
    setCode(nextCode);
    setError(null);
    if (nextCode.length === OTP_LENGTH && !isVerifying) {
      verifyOtp({ phone, code: nextCode }).unwrap().catch(handleError);
    }
  };

  const resendCode = () => {
    enterCode('');
    sendOtp({ phone })
      .unwrap()
      .then(
        response => setResendDeadline(getDeadline(response.resendAfterSeconds)),
        handleError,
      );
  };

  // Android delivers one SMS per registration, so each resend registers again.
  const handleSmsCode = useEffectEvent(enterCode);
  useEffect(
    () => otpListener.listenForOtp(smsCode => handleSmsCode(smsCode)),
    [otpListener, resendDeadline],
  );

  return (
    <Screen
      title={t('auth.otpTitle')}
      footer={
        <Button
          label={t('auth.verify')}
          disabled={code.length < OTP_LENGTH}
          isLoading={isVerifying}
          onPress={() => enterCode(code)}
        />
      }
    >
      <Card>
        <Row>
          <Decoration>
            <IconCircle
              name="message-text-lock-outline"
              tone="gold"
              size={44}
            />
          </Decoration>
          <Column fill accessible>
            <AppText color={colors.textSecondary}>{t('auth.codeSent')}</AppText>
            <AppText variant="title">{formatPhone(phone)}</AppText>
          </Column>
        </Row>
        <OtpInput
          label={t('auth.codeLabel')}
          value={code}
          onChange={enterCode}
          isInvalid={Boolean(error)}
          editable={!isLocked}
        />
      </Card>
      {error && <Notice tone="error" message={translateError(error)} />}
      {isLocked ? (
        <Notice
          tone="error"
          icon="lock-outline"
          message={t('errors.OTP_LOCKED', {
            retryAfterMinutes: Math.ceil(lockSeconds / 60),
          })}
        />
      ) : (
        <Button
          variant="text"
          label={
            resendSeconds > 0
              ? t('auth.resendIn', { seconds: resendSeconds })
              : t('auth.resend')
          }
          disabled={resendSeconds > 0}
          isLoading={isSending}
          onPress={resendCode}
        />
      )}
    </Screen>
  );
};
