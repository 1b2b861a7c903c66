import { deletionRequestSchema } from '@ponthuli/domain/schemas/deletion.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ListCard, ListRow } from '../../../components/common';
import { FormScreen, TextField } from '../../../components/forms';
import { useConfirm } from '../../../context/ConfirmContext';
import { useRequestDeletionMutation } from '../../../features/deletion/deletionApi';
import { signOut } from '../../../features/session/sessionSlice';
import { useApiForm } from '../../../hooks/useApiForm';
import { showSuccess } from '../../../utils/messages';
import { OpenMemberships } from './OpenMemberships';

export const DeletionForm = ({ previewQuery }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const [requestDeletion] = useRequestDeletionMutation();
  const { erasureDate, memberships, ownedShops } = previewQuery.data;

  const form = useApiForm({
    schema: deletionRequestSchema,
    defaultValues: { confirmation: '' },
    onSubmit: async values => {
      const isConfirmed = await confirmAction({
        icon: 'delete-outline',
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage', { erasureDate }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await requestDeletion(values).unwrap();
        showSuccess(t('deletion.scheduled', { erasureDate }));
        dispatch(signOut());
      }
    },
  });

  return (
    <FormScreen
      title={t('deletion.title')}
      query={previewQuery}
      form={form}
      submitLabel={t('deletion.title')}
      submitVariant="danger"
    >
      <ListCard>
        <ListRow
          icon="account-remove-outline"
          iconTone="error"
          title={t('deletion.erasedTitle', { erasureDate })}
          subtitle={t('deletion.erasedHelp')}
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('deletion.keptTitle')}
          subtitle={t('deletion.keptHelp')}
        />
        {ownedShops.length > 0 && (
          <ListRow
            icon="store-off-outline"
            iconTone="warning"
            title={t('deletion.archivedTitle', {
              shopNames: ownedShops.map(({ name }) => name).join(', '),
            })}
            subtitle={t('deletion.archivedHelp')}
          />
        )}
        <ListRow
          icon="undo-variant"
          iconTone="success"
          title={t('deletion.undoTitle')}
          subtitle={t('deletion.undoHelp')}
        />
      </ListCard>
      {memberships.length > 0 && <OpenMemberships memberships={memberships} />}
      <TextField
        name="confirmation"
        label={t('deletion.confirmationLabel')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
};
