import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

/**
 * Creates a form that validates with a schema from domain/ and then awaits onSubmit(values).
 * If that rejects with an API error, field errors go to their fields and any other error to
 * submitError. errorFields maps an error code to the field that shows it.
 *
 * An edit form passes `values` instead of defaultValues. It opens from the cache, and its
 * untouched fields then follow the refreshed data.
 */
export const useApiForm = ({
  schema,
  defaultValues,
  values: serverValues,
  onSubmit,
  errorFields = {},
}) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    values: serverValues,
    resetOptions: { keepDirtyValues: true },
  });
  const [submitError, setSubmitError] = useState(null);
  // A ref, because a second press can arrive before the next render.
  const isSubmittingRef = useRef(false);

  const showError = error => {
    const fieldErrors = Object.entries(error.details?.fieldErrors ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
    fieldErrors.forEach(([name, message]) =>
      form.setError(name, { message }, { shouldFocus: true }),
    );
    if (errorFields[error.code]) {
      form.setError(errorFields[error.code], {
        message: error.code,
        apiError: error,
      });
    } else if (fieldErrors.length === 0) {
      setSubmitError(error);
    }
  };

  /** options reaches onSubmit as its second argument, for a form with two buttons. */
  const submitForm = async options => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit(values => {
        Keyboard.dismiss();
        return onSubmit(values, options);
      })();
    } catch (error) {
      showError(error);
    } finally {
      isSubmittingRef.current = false;
    }
  };

  return { ...form, submitForm, submitError, isSubmittingRef };
};
