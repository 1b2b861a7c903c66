import { formatDecimal, parseDecimal } from '@ponthuli/domain/money.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from './TextField';

const parseText = text => (text.trim() === '' ? null : parseDecimal(text));

const formatValue = value =>
  Number.isInteger(value) ? formatDecimal(value) : String(value ?? '');

/** The form value is a number: null if the field is empty, NaN if its text is not a number. */
export const NumberField = props => {
  const { field } = useController({ name: props.name });
  const [typedText, setTypedText] = useState('');
  // The typed text stays unless other code changed the value.
  const text = Object.is(parseText(typedText), field.value)
    ? typedText
    : formatValue(field.value);

  const handleChangeText = nextText => {
    setTypedText(nextText);
    field.onChange(parseText(nextText));
  };

  return (
    <TextField
      inputMode="numeric"
      value={text}
      onChangeText={handleChangeText}
      maxLength={20}
      {...props}
    />
  );
};

export const AmountField = props => (
  <NumberField prefix="₹" inputMode="decimal" {...props} />
);
