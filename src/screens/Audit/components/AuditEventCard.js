import { AUDIT_CATEGORIES } from '@ponthuli/domain/auditCategories.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';
import {
  describeAuditAction,
  describeAuditActor,
} from '../../../features/audit/describeAuditEvent';

const ICONS_BY_ENTITY = {
  customer: { icon: 'account-outline' },
  goldRate: { icon: 'gold', iconTone: 'gold' },
  membership: { icon: 'book-open-outline' },
  payment: { icon: 'cash' },
  register: { icon: 'file-import-outline' },
  scheme: { icon: 'piggy-bank-outline' },
  shop: { icon: 'store-outline' },
  staff: { icon: 'account-tie-outline' },
};

const getIconProps = action => {
  if (action === 'payment.verified') {
    return { icon: 'check-decagram-outline', iconTone: 'success' };
  }
  return AUDIT_CATEGORIES.corrections.includes(action)
    ? { icon: 'pencil-outline', iconTone: 'warning' }
    : ICONS_BY_ENTITY[action.split('.')[0]];
};

export const AuditEventCard = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { action, membershipId, createdAt } = event;
  const openMembership = () =>
    navigation.navigate('Membership', { membershipId });

  return (
    <ListCard>
      <ListRow
        {...getIconProps(action)}
        title={describeAuditAction(event, t)}
        subtitle={t('audit.byline', {
          actor: describeAuditActor(event, t),
          createdAt,
        })}
        onPress={membershipId ? openMembership : undefined}
      />
    </ListCard>
  );
};
