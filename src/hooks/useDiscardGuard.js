import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';

/** Asks for confirmation before the user leaves a form with unsaved input. */
export const useDiscardGuard = ({
  formState: { isDirty, isSubmitSuccessful },
  isSubmittingRef,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const hasUnsavedInput = isDirty && !isSubmitSuccessful;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async event => {
        if (!hasUnsavedInput || isSubmittingRef.current) {
          return;
        }
        event.preventDefault();
        const isConfirmed = await confirmAction({
          title: t('common.discard.title'),
          message: t('common.discard.message'),
          confirmLabel: t('common.discard.confirm'),
          cancelLabel: t('common.discard.cancel'),
          isDestructive: true,
        });
        if (isConfirmed) {
          navigation.dispatch(event.data.action);
        }
      }),
    [navigation, hasUnsavedInput, isSubmittingRef, confirmAction, t],
  );
};
