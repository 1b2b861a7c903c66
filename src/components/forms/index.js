export { DateField, DateInput } from './DateField';
export { Field } from './Field';
export { FormScreen } from './FormScreen';
export { AmountField, NumberField } from './NumberField';
export { SelectField } from './SelectField';
export { SwitchField } from './SwitchField';
export { PhoneField, TextField } from './TextField';
