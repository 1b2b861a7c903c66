import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { translateError } from '../../utils/messages';
import { Button, Notice, Screen } from '../common';
import { UploadStatusContext } from './UploadStatusContext';

/**
 * A Screen for a form made with useApiForm. The footer has the submit error, the submit
 * button and secondaryAction.
 */
export const FormScreen = ({
  form,
  submitLabel,

  secondaryAction,

  ...screenProps
}) => {
  const [isUploading, setIsUploading] = useState(false);
  useDiscardGuard(form);
  return (
    <FormProvider {...form}>
      <UploadStatusContext value={setIsUploading}>
        <Screen
          footer={
            <>
              {form.submitError && (
                <Notice
                  tone="error"
                  message={translateError(form.submitError)}
                />
              )}
              <Button
                label={submitLabel}

                requiresNetwork
                disabled={isUploading}
                isLoading={form.formState.isSubmitting}
                onPress={form.submitForm}
              />
              {secondaryAction}
            </>
          }
          {...screenProps}
        />
      </UploadStatusContext>
    </FormProvider>
  );
};
