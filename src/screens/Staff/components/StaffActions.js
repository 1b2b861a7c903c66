import { formatPhone } from '@ponthuli/domain/phone.js';
import { useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useStaffRole } from '../../../features/session/sessionHooks';
import {
  useRevokeStaffRoleMutation,
  useTransferOwnershipMutation,
} from '../../../features/staff/staffApi';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { openWhatsAppChat } from '../../../utils/contactLinks';
import { showSuccess } from '../../../utils/messages';
import { getDisplayName } from './StaffCard';

/** Confirms, calls runMutation(member.id) and then onDone. keyPrefix selects its texts. */
const ConfirmedActionButton = ({
  member,
  runMutation,
  keyPrefix,
  onDone,
  ...buttonProps
}) => {
  const { t } = useTranslation();
  const form = useFormContext();

  const getText = key =>
    t(`staff.${keyPrefix}.${key}`, { name: getDisplayName(member) });

  const [confirmAndRun, isRunning] = useConfirmedAction(
    {
      icon: buttonProps.icon,
      title: getText('title'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      isDestructive: true,
    },
    async () => {
      // The action supersedes an unsaved role, which would trigger the discard dialog.
      form.reset(undefined, { keepDirtyValues: false });
      await runMutation(member.id).unwrap();
      showSuccess(getText('success'));
      onDone();
    },
  );

  return (
    <Button
      requiresNetwork
      label={getText('label')}
      isLoading={isRunning}
      onPress={confirmAndRun}
      {...buttonProps}
    />
  );
};

export const StaffActions = ({ member }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shopName } = useStaffRole();
  const [revokeStaffRole] = useRevokeStaffRoleMutation();
  const [transferOwnership] = useTransferOwnershipMutation();
  const isInvited = member.status === 'invited';

  const sendInvitationMessage = () =>
    openWhatsAppChat(
      member.phone,
      t('staff.whatsAppMessage', {
        shopName,
        phone: formatPhone(member.phone),
      }),
    );

  return (
    <>
      {isInvited && (
        <Button
          variant="outline"
          icon="whatsapp"
          label={t('staff.tellOnWhatsApp')}
          onPress={sendInvitationMessage}
        />
      )}
      {!isInvited && member.role === 'manager' && (
        <ConfirmedActionButton
          member={member}
          runMutation={transferOwnership}
          keyPrefix="transfer"
          onDone={navigation.popToTop}
          variant="outline"
          icon="crown-outline"
        />
      )}
      <ConfirmedActionButton
        member={member}
        runMutation={revokeStaffRole}
        keyPrefix={isInvited ? 'withdraw' : 'revoke'}
        onDone={navigation.goBack}
        variant="dangerOutline"
        icon="account-remove-outline"
      />
    </>
  );
};
