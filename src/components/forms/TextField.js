import { useController } from 'react-hook-form';
import { Input } from '../common/Input';
import { Field } from './Field';

export const TextField = ({ name, label, isOptional, hint, ...inputProps }) => {
  const { field, fieldState } = useController({ name });
  return (
    <Field
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={fieldState.error}
    >
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
};

export const PhoneField = props => (
  <TextField prefix="+91" inputMode="tel" {...props} />
);
