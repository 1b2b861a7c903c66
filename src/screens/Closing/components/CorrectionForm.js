import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PassbookCard } from '../../../components/cards/PassbookCard';
import { AppText } from '../../../components/common';
import { FormScreen, TextField } from '../../../components/forms';
import { colors } from '../../../constants';
import { useApiForm } from '../../../hooks/useApiForm';
import { showSuccess } from '../../../utils/messages';

export const ReasonField = () => {
  const { t } = useTranslation();
  return (
    <TextField
      name="reason"
      label={t('common.reason')}
      hint={t('closing.visibleToCustomer')}
    />
  );
};

/** A form that sends its values to the mutation trigger saveChange, then goes back. */
export const CorrectionForm = ({
  membership,
  title,
  help,
  submitLabel,
  schema,
  values,
  saveChange,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useApiForm({
    schema,
    values,
    onSubmit: async changes => {
      await saveChange({ ...changes, membershipId: membership.id }).unwrap();
      showSuccess(t('closing.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={submitLabel ?? t('common.save')}
    >
      <PassbookCard membership={membership} />
      {help && <AppText color={colors.textSecondary}>{help}</AppText>}
      {children}
    </FormScreen>
  );
};
