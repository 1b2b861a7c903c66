import { formatPhone } from '@ponthuli/domain/phone.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  IconCircle,
  ListCard,
  ListRow,
  Row,
} from '../../../components/common';
import { spacing } from '../../../constants';

/** An invited member has no name until they accept. */
export const getDisplayName = ({ name, phone }) => name ?? formatPhone(phone);

export const StaffCard = ({ member, ...rowProps }) => {
  const { t } = useTranslation();
  const { name, phone, role, status } = member;
  return (
    <ListCard>
      <ListRow
        leading={
          name ? (
            <Avatar name={name} />
          ) : (
            <IconCircle name="account-clock-outline" tone="warning" size={44} />
          )
        }
        title={getDisplayName(member)}
        subtitle={name && formatPhone(phone)}
        {...rowProps}
      >
        <Row gap="xs" wrap style={styles.badges}>
          <Badge
            label={t(`terms.role.${role}`)}
            tone={role === 'owner' ? 'gold' : 'neutral'}
          />
          {status === 'invited' && (
            <Badge label={t('staff.invited')} tone="warning" />
          )}
        </Row>
      </ListRow>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs, rowGap: spacing.xs },
});
