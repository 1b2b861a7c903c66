import { staffRoleSchema } from '@ponthuli/domain/schemas/staff.js';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms';
import { useChangeStaffRoleMutation } from '../../features/staff/staffApi';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';
import { RoleField } from './components/RoleField';
import { StaffActions } from './components/StaffActions';
import { StaffCard } from './components/StaffCard';

export const StaffMemberScreen = ({ navigation, route }) => {
  const { member } = route.params;
  const { t } = useTranslation();
  const [changeStaffRole] = useChangeStaffRoleMutation();

  const form = useApiForm({
    schema: staffRoleSchema,
    defaultValues: { role: member.role },
    onSubmit: async ({ role }) => {
      await changeStaffRole({ staffRoleId: member.id, role }).unwrap();
      showSuccess(t('staff.roleSaved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('staff.memberTitle')}
      submitLabel={t('common.save')}
    >
      <StaffCard member={member} />
      <RoleField />
      <StaffActions member={member} />
    </FormScreen>
  );
};
