import { ASSIGNABLE_ROLES } from '@ponthuli/domain/schemas/staff.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard, RadioRow } from '../../../components/common';
import { Field } from '../../../components/forms';

export const RoleField = () => {
  const { t } = useTranslation();
  const { field } = useController({ name: 'role' });
  return (
    <Field label={t('staff.role')}>
      <ListCard>
        {ASSIGNABLE_ROLES.map(role => (
          <RadioRow
            key={role}
            isChecked={role === field.value}
            title={t(`terms.role.${role}`)}
            subtitle={t(`staff.roleHelp.${role}`)}
            onPress={() => field.onChange(role)}
          />
        ))}
      </ListCard>
    </Field>
  );
};
