import { getDefaultDueDay } from '@ponthuli/domain/schedule.js';
import {
  approveMembershipSchema,
  rejectMembershipSchema,
} from '@ponthuli/domain/schemas/enrolment.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components/common';
import { TextField } from '../../../components/forms';
import { DueDayField } from '../../../components/forms/MembershipFields';
import { FormDialog } from '../../../components/modals/FormDialog';
import {
  useApproveMembershipMutation,
  useRejectMembershipMutation,
} from '../../../features/memberships/membershipsApi';
import { showSuccess } from '../../../utils/messages';
import { getToday } from '../../../utils/today';

const ApproveDialog = ({
  membership: { id, holderName, schemeName },
  onClose,
}) => {
  const { t } = useTranslation();
  const [approveMembership] = useApproveMembershipMutation();

  const submitApproval = async ({ dueDay }) => {
    await approveMembership({ membershipId: id, dueDay }).unwrap();
    showSuccess(t('customers.approved', { holderName }));
  };

  return (
    <FormDialog
      icon="account-check-outline"
      title={t('customers.approveTitle')}
      message={t('customers.approveHelp', { holderName, schemeName })}
      confirmLabel={t('customers.approve')}
      schema={approveMembershipSchema}
      defaultValues={{ dueDay: getDefaultDueDay(getToday()) }}
      onSubmit={submitApproval}
      onClose={onClose}
    >
      <DueDayField />
    </FormDialog>
  );
};

const RejectDialog = ({ membership, onClose }) => {
  const { t } = useTranslation();
  const [rejectMembership] = useRejectMembershipMutation();

  const submitRejection = async ({ reason }) => {
    await rejectMembership({ membershipId: membership.id, reason }).unwrap();
    showSuccess(t('customers.rejected'));
  };

  return (
    <FormDialog
      isDestructive
      icon="account-remove-outline"
      title={t('customers.rejectTitle')}
      message={t('customers.rejectHelp')}
      confirmLabel={t('customers.reject')}
      schema={rejectMembershipSchema}
      defaultValues={{ reason: '' }}
      onSubmit={submitRejection}
      onClose={onClose}
    >
      <TextField
        name="reason"
        label={t('common.reason')}
        isOptional
        multiline
      />
    </FormDialog>
  );
};

export const JoinRequestActions = ({ membership }) => {
  const { t } = useTranslation();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  return (
    <>
      <Row gap="sm" wrap>
        <Button
          fill
          variant="dangerOutline"
          requiresNetwork
          label={t('customers.reject')}
          onPress={() => setDialogName('reject')}
        />
        <Button
          fill
          requiresNetwork
          label={t('customers.approve')}
          onPress={() => setDialogName('approve')}
        />
      </Row>
      {dialogName === 'approve' && (
        <ApproveDialog membership={membership} onClose={closeDialog} />
      )}
      {dialogName === 'reject' && (
        <RejectDialog membership={membership} onClose={closeDialog} />
      )}
    </>
  );
};
