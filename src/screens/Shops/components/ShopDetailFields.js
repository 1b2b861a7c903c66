import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms';
import { ImageField } from '../../../components/forms/ImageField';

export const ShopDetailFields = () => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="name"
        label={t('shops.form.name')}
        autoCapitalize="words"
        autoComplete="organization"
        maxLength={100}
      />
      <ImageField name="logoUrl" label={t('shops.form.logo')} isOptional />
      <TextField
        name="phone"
        label={t('shops.form.phone')}
        hint={t('shops.form.phoneHint')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        name="address"
        label={t('shops.form.address')}
        isOptional
        multiline
        autoComplete="street-address"
        maxLength={300}
      />
      <TextField
        name="gstin"
        label={t('shops.form.gstin')}
        hint={t('shops.form.gstinHint')}
        isOptional
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
};
