import {
  broadcastSchema,
  MAX_BROADCAST_BODY_LENGTH,
  MAX_BROADCAST_TITLE_LENGTH,
} from '@ponthuli/domain/schemas/broadcasts.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../components/common';
import { FormScreen, SelectField, TextField } from '../../../components/forms';
import { useSendBroadcastMutation } from '../../../features/notifications/notificationsApi';
import { useStaffRole } from '../../../features/session/sessionHooks';
import { useApiForm } from '../../../hooks/useApiForm';
import { showSuccess } from '../../../utils/messages';
import { NotificationCard } from './NotificationCard';

// The schema parses a blank schemeId to null.
const ALL_CUSTOMERS = '';

const getRecipientCount = ({ recipientCount, schemes }, schemeId) =>
  schemeId
    ? (schemes.find(({ id }) => id === schemeId)?.recipientCount ?? 0)
    : recipientCount;

export const BroadcastForm = ({ audiencesQuery, onSent }) => {
  const { t } = useTranslation();
  const { shopId, shopName } = useStaffRole();
  const [sendBroadcast] = useSendBroadcastMutation();
  // Makes a retry after a timeout safe.
  const [idempotencyKey] = useState(() => randomUUID());

  const form = useApiForm({
    schema: broadcastSchema,
    defaultValues: { shopId, schemeId: ALL_CUSTOMERS, title: '', body: '' },
    getConfirmation: async values => {
      const audiences = await audiencesQuery.refetch().unwrap();
      return {
        icon: 'bullhorn-outline',
        title: t('broadcasts.confirmTitle', {
          count: getRecipientCount(audiences, values.schemeId),
        }),
        message: t('broadcasts.confirmMessage'),
        confirmLabel: t('broadcasts.confirm'),
      };
    },
    onSubmit: async values => {
      const request = sendBroadcast({ ...values, idempotencyKey });
      const { recipientCount } = await request.unwrap();
      showSuccess(t('broadcasts.sent', { count: recipientCount }));
      onSent();
    },
  });
  const { schemeId, title, body } = form.watch();

  const audienceOptions = [
    {
      value: ALL_CUSTOMERS,
      label: t('broadcasts.allCustomers'),
      icon: 'account-group-outline',
    },
    ...audiencesQuery.data.schemes.map(({ id, name }) => ({
      value: id,
      label: name,
      icon: 'piggy-bank-outline',
    })),
  ];
  const preview = {
    type: 'broadcast',
    shopName,
    createdAt: Date.now(),
    parameters: {
      title: title.trim() || t('broadcasts.titleLabel'),
      body: body.trim() || t('broadcasts.previewBody'),
    },
  };

  return (
    <FormScreen
      title={t('broadcasts.title')}
      form={form}
      submitLabel={t('broadcasts.send')}
    >
      <SelectField
        name="schemeId"
        label={t('broadcasts.audienceLabel')}
        options={audienceOptions}
        hint={t('broadcasts.recipients', {
          count: getRecipientCount(audiencesQuery.data, schemeId),
        })}
      />
      <TextField
        name="title"
        label={t('broadcasts.titleLabel')}
        placeholder={t('broadcasts.titleExample')}
        maxLength={MAX_BROADCAST_TITLE_LENGTH}
      />
      <TextField
        name="body"
        label={t('broadcasts.bodyLabel')}
        hint={`${body.length} / ${MAX_BROADCAST_BODY_LENGTH}`}
        maxLength={MAX_BROADCAST_BODY_LENGTH}
        multiline
      />
      <SectionHeading>{t('broadcasts.preview')}</SectionHeading>
      <NotificationCard notification={preview} />
    </FormScreen>
  );
};
