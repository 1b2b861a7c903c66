import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDeleteDesignMutation } from '../../../features/catalogue/catalogueApi';
import { useAction } from '../../../hooks/useAction';
import { showSuccess } from '../../../utils/messages';

export const DeleteDesignButton = ({ design, onDeleted }) => {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const [deleteDesign, { isLoading }] = useDeleteDesignMutation();

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('catalogue.deleteTitle', { title: design.title }),
      message: t('catalogue.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDesign(design.id).unwrap();
      showSuccess(t('catalogue.deleted'));
      onDeleted();
    }
  });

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
