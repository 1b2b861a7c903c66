import { FormProvider } from 'react-hook-form';
import { useApiForm } from '../../hooks/useApiForm';
import { translateError } from '../../utils/messages';
import { Notice } from '../common';
import { Dialog } from './Dialog';

/** A Dialog around one or two fields, such as a reason. It closes when onSubmit resolves. */
export const FormDialog = ({
  schema,
  defaultValues,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}) => {
  const form = useApiForm({
    schema,
    defaultValues,
    onSubmit: async values => {
      await onSubmit(values);
      onClose();
    },
  });

  return (
    <Dialog
      {...dialogProps}
      confirmProps={{
        requiresNetwork: true,
        isLoading: form.formState.isSubmitting,
      }}
      onConfirm={form.submitForm}
      onCancel={onClose}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {form.submitError && (
        <Notice tone="error" message={translateError(form.submitError)} />
      )}
    </Dialog>
  );
};
