import { getErasureDate } from '@ponthuli/domain/deletion.js';
import { deletionRequestSchema } from '@ponthuli/domain/schemas/deletion.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { TextField } from '../../../components/forms';
import { FormDialog } from '../../../components/modals/FormDialog';
import { useRequestDeletionMutation } from '../../../features/deletion/deletionApi';
import { signOut } from '../../../features/session/sessionSlice';
import { showSuccess } from '../../../utils/messages';

export const DeletionDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [requestDeletion] = useRequestDeletionMutation();

  const submitRequest = async values => {
    await requestDeletion(values).unwrap();
    const erasureDate = getErasureDate(Date.now());
    showSuccess(t('deletion.scheduled', { erasureDate }));
    dispatch(signOut());
  };

  return (
    <FormDialog
      schema={deletionRequestSchema}
      defaultValues={{ confirmation: '' }}
      icon="delete-outline"
      title={t('deletion.confirmTitle')}
      message={t('deletion.confirmMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      onSubmit={submitRequest}
      onClose={onClose}
    >
      <TextField
        name="confirmation"
        label={t('deletion.confirmationLabel')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormDialog>
  );
};
