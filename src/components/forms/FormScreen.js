import { FormProvider } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { translateError } from '../../utils/messages';
import { Button, Notice, Screen } from '../common';

/**
 * A Screen for a form made with useApiForm. The footer has the submit error, the submit
 * button and secondaryAction. formatError can replace the error's usual translation.
 */
export const FormScreen = ({
  form,
  submitLabel,
  submitVariant,
  secondaryAction,
  formatError = translateError,
  ...screenProps
}) => {
  useDiscardGuard(form);
  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <>
            {form.submitError && (
              <Notice tone="error" message={formatError(form.submitError)} />
            )}
            <Button
              label={submitLabel}
              variant={submitVariant}
              requiresNetwork
              isLoading={form.formState.isSubmitting}
              onPress={form.submitForm}
            />
            {secondaryAction}
          </>
        }
        {...screenProps}
      />
    </FormProvider>
  );
};
