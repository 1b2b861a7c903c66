import { formatPhone } from '@ponthuli/domain/phone.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationCards } from '../../components/cards/InvitationCards';
import {
  AppText,
  Avatar,
  Caption,
  Card,
  ListCard,
  ListRow,
  Screen,
} from '../../components/common';
import { LanguageToggle } from '../../components/common/LanguageToggle';
import { RoleSwitcherSheet } from '../../components/modals/RoleSwitcherSheet';
import { useRevokeOtherTokensMutation } from '../../features/session/sessionApi';
import {
  useSignOut,
  useStaffRole,
  useUser,
} from '../../features/session/sessionHooks';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { showSuccess } from '../../utils/messages';
import appConfig from '../../../app.json';

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useUser();
  const staffRole = useStaffRole();
  const { signOutUser } = useSignOut();
  const [revokeOtherTokens] = useRevokeOtherTokensMutation();
  const [isRoleSwitcherOpen, setIsRoleSwitcherOpen] = useState(false);

  const dialogProps = { icon: 'logout', confirmLabel: t('settings.signOut') };
  const [signOutThisPhone, isSigningOut] = useConfirmedAction(
    {
      ...dialogProps,
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
    },
    signOutUser,
  );
  const [signOutOtherPhones, isRevoking] = useConfirmedAction(
    {
      ...dialogProps,
      title: t('settings.signOutOthers'),
      message: t('settings.signOutOthersMessage'),
    },
    async () => {
      await revokeOtherTokens().unwrap();
      showSuccess(t('settings.signedOutOthers'));
    },
  );

  return (
    <Screen title={t('settings.title')}>
      <ListCard>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={formatPhone(user.phone)}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="swap-horizontal"
          title={t('settings.switchRole')}
          subtitle={
            staffRole
              ? `${staffRole.shopName} · ${t(`terms.role.${staffRole.role}`)}`
              : t('terms.role.customer')
          }
          onPress={() => setIsRoleSwitcherOpen(true)}
        />
      </ListCard>
      <InvitationCards />
      <Card>
        <AppText variant="label">{t('settings.language')}</AppText>
        <LanguageToggle />
      </Card>
      <ListCard>
        <ListRow
          icon="logout"
          title={t('settings.signOut')}
          disabled={isSigningOut}
          onPress={signOutThisPhone}
        />
        <ListRow
          icon="cellphone-lock"
          title={t('settings.signOutOthers')}
          disabled={isRevoking}
          onPress={signOutOtherPhones}
        />
        <ListRow
          icon="delete-outline"
          iconTone="error"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListCard>
      <Caption align="center">{`${t('common.appName')} ${appConfig.expo.version}`}</Caption>
      {isRoleSwitcherOpen && (
        <RoleSwitcherSheet onClose={() => setIsRoleSwitcherOpen(false)} />
      )}
    </Screen>
  );
};
