import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms';

// Autofill is off because it would offer the staff member's own details.
export const CustomerFields = () => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="name"
        label={t('customers.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        name="address"
        label={t('customers.address')}
        isOptional
        multiline
        autoComplete="off"
      />
    </>
  );
};
