import { createMembershipSchema } from '@ponthuli/domain/schemas/enrolment.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { HolderFields } from '../../../components/forms/MembershipFields';
import { FormDialog } from '../../../components/modals/FormDialog';
import { useCreateMembershipMutation } from '../../../features/memberships/membershipsApi';
import { useRequestNotificationPermission } from '../../../features/notifications/useRequestNotificationPermission';
import { useUser } from '../../../features/session/sessionHooks';

export const JoinButton = ({ scheme }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const requestNotificationPermission = useRequestNotificationPermission();
  const [createMembership] = useCreateMembershipMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const joinScheme = async fields => {
    const membership = await createMembership(fields).unwrap();
    navigation.replace('Membership', { membershipId: membership.id });
    requestNotificationPermission();
  };

  return (
    <>
      <Button
        requiresNetwork
        label={t('schemes.join')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <FormDialog
          icon="book-plus-outline"
          title={scheme.name}
          message={t('schemes.joinHelp')}
          confirmLabel={t('schemes.sendRequest')}
          schema={createMembershipSchema}
          defaultValues={{
            schemeId: scheme.id,
            holderName: user.name,
            nomineeName: '',
          }}
          onSubmit={joinScheme}
          onClose={() => setIsDialogOpen(false)}
        >
          <HolderFields />
        </FormDialog>
      )}
    </>
  );
};
