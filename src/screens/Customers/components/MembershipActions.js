import { hasConflictOfInterest } from '@ponthuli/domain/permissions.js';
import { countPayableInstalments } from '@ponthuli/domain/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import {
  usePermissions,
  useStaffRole,
} from '../../../features/session/sessionHooks';
import { JoinRequestActions } from './JoinRequestActions';

/** The next step for membership that the current role may take, if there is one. */
export const MembershipActions = ({ membership }) => {
  const { id: membershipId, customerId, status } = membership;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermitted = usePermissions();
  const isOwnMembership = hasConflictOfInterest(useStaffRole(), customerId);
  const canWrite = isPermitted('membership:write');

  const renderButton = (route, label, icon) => (
    <Button
      fill
      variant="outline"
      requiresNetwork
      icon={icon}
      label={label}
      onPress={() => navigation.navigate(route, { membershipId })}
    />
  );

  if (status === 'pending' && canWrite) {
    // The key closes an open dialog when a list recycles this row for another request.
    return <JoinRequestActions key={membershipId} membership={membership} />;
  }
  if (status === 'completed' && canWrite && !isOwnMembership) {
    return renderButton('CloseMembership', t('dues.settle'), 'ring');
  }
  if (countPayableInstalments(membership) > 0) {
    return renderButton('RecordPayment', t('dues.collect'), 'cash-plus');
  }
  return null;
};
