import { useTranslation } from 'react-i18next';
import { NumberField } from './NumberField';
import { TextField } from './TextField';

export const HolderFields = () => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="holderName"
        label={t('customers.holderName')}
        hint={t('customers.holderHint')}
        autoCapitalize="words"
      />
      <TextField
        name="nomineeName"
        label={t('savings.nominee')}
        isOptional
        autoCapitalize="words"
      />
    </>
  );
};

export const DueDayField = () => {
  const { t } = useTranslation();
  return (
    <NumberField
      name="dueDay"
      label={t('savings.dueDay')}
      hint={t('customers.dueDayHint')}
      maxLength={2}
    />
  );
};
