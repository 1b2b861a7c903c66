import { ASSIGNABLE_ROLES } from '@ponthuli/domain/schemas/staff.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow } from '../../../components/common';
import { Field } from '../../../components/forms';

export const RoleField = () => {
  const { t } = useTranslation();
  const { field } = useController({ name: 'role' });
  return (
    <Field label={t('staff.role')}>
      <ListCard>
        {ASSIGNABLE_ROLES.map(role => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === field.value}
            title={t(`terms.role.${role}`)}
            subtitle={t(`staff.roleHelp.${role}`)}
            trailing={
              <Icon
                name={
                  role === field.value ? 'radiobox-marked' : 'radiobox-blank'
                }
              />
            }
            onPress={() => field.onChange(role)}
          />
        ))}
      </ListCard>
    </Field>
  );
};
