import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useDeleteDesignMutation } from '../../../features/catalogue/catalogueApi';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { showSuccess } from '../../../utils/messages';

export const DeleteDesignButton = ({ design, onDeleted }) => {
  const { t } = useTranslation();
  const [deleteDesign] = useDeleteDesignMutation();

  const [confirmAndDelete, isLoading] = useConfirmedAction(
    {
      title: t('catalogue.deleteTitle', { title: design.title }),
      message: t('catalogue.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    async () => {
      await deleteDesign(design.id).unwrap();
      showSuccess(t('catalogue.deleted'));
      onDeleted();
    },
  );

  return (
    <Button
      variant="dangerOutline"
      icon="trash-can-outline"
      label={t('common.delete')}
      requiresNetwork
      isLoading={isLoading}
      onPress={confirmAndDelete}
    />
  );
};
