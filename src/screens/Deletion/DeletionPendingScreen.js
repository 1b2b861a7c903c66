import { getErasureDate } from '@ponthuli/domain/deletion.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, EmptyState, Screen } from '../../components/common';
import { useCancelDeletionMutation } from '../../features/deletion/deletionApi';
import { useSignOut, useUser } from '../../features/session/sessionHooks';
import { refreshUser } from '../../features/session/sessionSlice';
import { useAction } from '../../hooks/useAction';
import { showSuccess } from '../../utils/messages';

export const DeletionPendingScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const erasureDate = getErasureDate(useUser().deletionRequestedAt);
  const { signOutUser, isSigningOut } = useSignOut();
  const [cancelDeletion] = useCancelDeletionMutation();

  const [keepAccount, isCancelling] = useAction(async () => {
    dispatch(refreshUser(await cancelDeletion().unwrap()));
    showSuccess(t('deletion.cancelled'));
  });

  return (
    <Screen
      title={t('common.appName')}
      footer={
        <>
          <Button
            label={t('deletion.cancel')}
            requiresNetwork
            isLoading={isCancelling}
            onPress={keepAccount}
          />
          <Button
            variant="outline"
            label={t('settings.signOut')}
            isLoading={isSigningOut}
            onPress={signOutUser}
          />
        </>
      }
    >
      <EmptyState
        icon="delete-clock-outline"
        tone="warning"
        title={t('deletion.scheduled', { erasureDate })}
        message={t('deletion.pendingHelp')}
      />
    </Screen>
  );
};
