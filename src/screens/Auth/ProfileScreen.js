import { profileSchema } from '@ponthuli/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common';
import { FormScreen, TextField } from '../../components/forms';
import { colors } from '../../constants';
import { useUpdateMeMutation } from '../../features/session/sessionApi';
import { useUser } from '../../features/session/sessionHooks';
import { useApiForm } from '../../hooks/useApiForm';

/** Profile setup for a new user, and the profile editor in Settings. */
export const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { name, city } = useUser();
  const [updateMe] = useUpdateMeMutation();
  const isSetup = name === null;

  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { name, city },
    onSubmit: async profile => {
      await updateMe(profile).unwrap();
      if (!isSetup) {
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.profileTitle')}
      submitLabel={t(isSetup ? 'common.continue' : 'common.save')}
    >
      <AppText color={colors.textSecondary}>{t('auth.profileHelp')}</AppText>
      <TextField
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus={isSetup}
      />
      <TextField
        name="city"
        label={t('auth.city')}
        isOptional
        autoCapitalize="words"
        textContentType="addressCity"
      />
    </FormScreen>
  );
};
