import { inviteStaffSchema } from '@ponthuli/domain/schemas/staff.js';
import { useTranslation } from 'react-i18next';
import { FormScreen, PhoneField } from '../../components/forms';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useInviteStaffMutation } from '../../features/staff/staffApi';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';
import { RoleField } from './components/RoleField';

export const InviteStaffScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const [inviteStaff] = useInviteStaffMutation();

  const form = useApiForm({
    schema: inviteStaffSchema,
    defaultValues: { shopId, phone: '', role: 'collector' },
    errorFields: { STAFF_ALREADY_EXISTS: 'phone' },
    onSubmit: async invitation => {
      await inviteStaff(invitation).unwrap();
      showSuccess(t('staff.inviteSaved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('staff.invite')}
      submitLabel={t('staff.sendInvitation')}
    >
      <PhoneField
        name="phone"
        label={t('common.mobileNumber')}
        hint={t('staff.phoneHint')}
        autoComplete="off"
        autoFocus
      />
      <RoleField />
    </FormScreen>
  );
};
