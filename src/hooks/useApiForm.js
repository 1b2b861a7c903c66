import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useConfirm } from '../context/ConfirmContext';

/**
 * Creates a form that validates with a schema from domain/ and then awaits onSubmit(values).
 * If that rejects with an API error, field errors go to their fields and any other error to
 * submitError. errorFields maps an error code to the field that shows it.
 *
 * getConfirmation(values) may return, or resolve to, the props of a Dialog that the user must
 * confirm before onSubmit. Do not use it inside a Sheet or a Dialog: iOS shows one Modal at a time.
 *
 * An edit form passes `values` instead of defaultValues. It opens from the cache, and its
 * untouched fields then follow the refreshed data.
 */
export const useApiForm = ({
  schema,
  defaultValues,
  values: serverValues,
  getConfirmation,
  onSubmit,
  errorFields = {},
}) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    values: serverValues,
    resetOptions: { keepDirtyValues: true },
  });
  const confirmAction = useConfirm();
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
      form.setError(
        errorFields[error.code],
        { message: error.code, apiError: error },
        { shouldFocus: true },
      );
    } else if (fieldErrors.length === 0) {
      setSubmitError(error);
    }
  };

  const submitValues = async (values, options) => {
    Keyboard.dismiss();
    const dialogProps = await getConfirmation?.(values, options);
    if (dialogProps && !(await confirmAction(dialogProps))) {
      // An error keeps isSubmitSuccessful false, so the discard guard stays active.
      form.setError('root', { type: 'cancelled' });
      return;
    }
    await onSubmit(values, options);
  };

  /** options is the second argument of getConfirmation and onSubmit, for a form with two buttons. */
  const submitForm = async options => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit(values => submitValues(values, options))();
    } catch (error) {
      showError(error);
    } finally {
      isSubmittingRef.current = false;
    }
  };

  return { ...form, submitForm, submitError, isSubmittingRef };
};
