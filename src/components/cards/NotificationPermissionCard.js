import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { colors } from '../../constants';
import {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../features/notifications/notificationPermissionApi';
import { useAction } from '../../hooks/useAction';
import { AppText, Button, Card, Decoration, IconCircle, Row } from '../common';

/** Offers to turn on system notifications. Renders nothing if they are on. */
export const NotificationPermissionCard = () => {
  const { t } = useTranslation();
  const { data: isGranted = true } = useGetNotificationPermissionQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  // After a denial the system may not prompt again, so only its settings can grant it.
  const [isDenied, setIsDenied] = useState(false);

  const [enableNotifications, isEnabling] = useAction(async () => {
    if (isDenied) {
      await Linking.openSettings();
    } else {
      setIsDenied(!(await requestPermission().unwrap()));
    }
  });

  if (isGranted) {
    return null;
  }
  return (
    <Card>
      <Row>
        <Decoration>
          <IconCircle name="bell-ring-outline" tone="gold" />
        </Decoration>
        <AppText color={colors.textSecondary} aria-live="polite">
          {t(
            isDenied ? 'notifications.deniedHelp' : 'notifications.turnOnHelp',
          )}
        </AppText>
      </Row>
      <Button
        variant="outline"
        label={t(
          isDenied ? 'notifications.openSettings' : 'notifications.turnOn',
        )}
        isLoading={isEnabling}
        onPress={enableNotifications}
      />
    </Card>
  );
};
