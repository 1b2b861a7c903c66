import { toBusinessDate } from '@ponthuli/domain/dates.js';
import { formatDate, formatTime } from '@ponthuli/domain/format.js';
import { renderNotification } from '@ponthuli/domain/notifications.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Caption,
  Card,
  Column,
  Decoration,
  IconCircle,
  Row,
} from '../../../components/common';
import { colors, spacing } from '../../../constants';
import { getNotificationType } from '../../../features/notifications/notificationTypes';
import { useLocale } from '../../../hooks/useLocale';
import { getToday } from '../../../utils/today';

const formatCreatedAt = (createdAt, locale) => {
  const date = toBusinessDate(createdAt);
  return date === getToday()
    ? formatTime(createdAt, locale)
    : formatDate(date, locale);
};

export const NotificationCard = ({ notification, onPress }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { read, shopName, createdAt } = notification;
  const { icon, tone } = getNotificationType(notification);
  // Rendered here, not taken from the response, so that a language change needs no request.
  const { title, body } = renderNotification(notification, locale);
  const time = formatCreatedAt(createdAt, locale);
  const text = [title, body, shopName, time].join(', ');

  return (
    <Card
      aria-label={read ? text : `${t('notifications.unread')}, ${text}`}
      style={[styles.card, !read && styles.unreadCard]}
      onPress={onPress}
    >
      <Decoration>
        <IconCircle name={icon} tone={tone} />
      </Decoration>
      <Column fill gap="xs">
        <AppText weight={read ? 'medium' : 'bold'}>{title}</AppText>
        <AppText color={read ? colors.textSecondary : colors.text}>
          {body}
        </AppText>
        <Row spread wrap style={styles.footer}>
          <AppText variant="caption" weight="semiBold" color={colors.tealLight}>
            {shopName}
          </AppText>
          <Caption>{time}</Caption>
        </Row>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    padding: spacing.md,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.white,
  },
  unreadCard: { borderLeftColor: colors.teal },
  footer: { rowGap: 0 },
});
