import { schemeSchema } from '@ponthuli/domain/schemas/schemes.js';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/common';
import { FormScreen, NumberField, TextField } from '../../components/forms';
import {
  useCreateSchemeMutation,
  useUpdateSchemeMutation,
} from '../../features/schemes/schemesApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';
import { SchemeAmountFields } from './components/SchemeAmountFields';
import { SchemePreview } from './components/SchemePreview';

const NEW_SCHEME = {
  name: '',
  type: 'fixedAmount',
  instalment: null,
  minInstalment: null,
  months: 11,
  bonusPercent: null,
  bonusRule: '',
};

/** Edits route.params.scheme, or creates a scheme if there is none. */
export const SchemeEditorScreen = ({ navigation, route }) => {
  const scheme = route.params?.scheme;
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const [createScheme] = useCreateSchemeMutation();
  const [updateScheme] = useUpdateSchemeMutation();
  const { status, ...defaultValues } = scheme ?? NEW_SCHEME;

  const form = useApiForm({
    schema: schemeSchema,
    defaultValues,
    getConfirmation: (_fields, newStatus) =>
      newStatus === 'archived' && {
        icon: 'archive-outline',
        title: t('schemes.archiveTitle'),
        message: t('schemes.archiveHelp'),
        confirmLabel: t('schemes.archive'),
        isDestructive: true,
      },
    onSubmit: async (fields, newStatus) => {
      const request = scheme
        ? updateScheme({ ...fields, schemeId: scheme.id, status: newStatus })
        : createScheme({ ...fields, shopId });
      await request.unwrap();
      showSuccess(t('schemes.saved', { context: newStatus }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(scheme ? 'schemes.edit' : 'schemes.new')}
      submitLabel={t('common.save')}
    >
      {status === 'active' && <Notice message={t('schemes.editHelp')} />}
      {status === 'archived' && (
        <>
          <Notice
            tone="warning"
            icon="archive-outline"
            message={t('errors.SCHEME_ARCHIVED')}
          />
          <Button
            variant="outline"
            requiresNetwork
            label={t('schemes.restore')}
            onPress={() => form.submitForm('active')}
          />
        </>
      )}
      <TextField
        name="name"
        label={t('schemes.name')}
        placeholder={t('schemes.namePlaceholder')}
        autoCapitalize="words"
      />
      <SchemeAmountFields />
      <NumberField
        name="months"
        label={t('schemes.months')}
        hint={t('schemes.monthsHint')}
      />
      <NumberField
        name="bonusPercent"
        label={t('schemes.bonusPercent')}
        hint={t('schemes.bonusPercentHint')}
        isOptional
        inputMode="decimal"
      />
      <SchemePreview />
      <TextField
        name="bonusRule"
        label={t('schemes.bonusRule')}
        hint={t('schemes.bonusRuleHint')}
        isOptional
        multiline
      />
      {status === 'active' && (
        <Button
          variant="dangerOutline"
          icon="archive-outline"
          requiresNetwork
          label={t('schemes.archive')}
          onPress={() => form.submitForm('archived')}
        />
      )}
    </FormScreen>
  );
};
