import { shopSchema } from '@ponthuli/domain/schemas/shops.js';
import { formatShopPhone } from '@ponthuli/domain/shopPhone.js';
import { useTranslation } from 'react-i18next';
import { Card, QueryLoader, SectionHeading } from '../../components/common';
import { FormScreen, SwitchField, TextField } from '../../components/forms';
import { useGetShopQuery } from '../../features/savings/savingsApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useUpdateShopMutation } from '../../features/shops/shopsApi';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';
import { ShopDetailFields } from './components/ShopDetailFields';

const buildFormValues = shop => ({
  name: shop.name,
  logoUrl: shop.logoUrl,
  phone: shop.phone ? formatShopPhone(shop.phone) : '',
  address: shop.address ?? '',
  gstin: shop.gstin ?? '',
  upiId: shop.upiId ?? '',
  onlinePayEnabled: shop.onlinePayEnabled,
});

const ShopSettingsForm = ({ shop, onSaved }) => {
  const { t } = useTranslation();
  const [updateShop] = useUpdateShopMutation();

  const form = useApiForm({
    schema: shopSchema,
    values: buildFormValues(shop),
    errorFields: { ONLINE_PAY_UNAVAILABLE: 'upiId' },
    onSubmit: async settings => {
      await updateShop({ shopId: shop.id, ...settings }).unwrap();
      showSuccess(t('shops.settings.success'));
      onSaved();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.menu.ShopSettings')}
      submitLabel={t('common.save')}
    >
      <Card>
        <SwitchField
          name="onlinePayEnabled"
          label={t('shops.settings.onlinePay')}
          hint={t('shops.settings.onlinePayHint')}
        />
        <TextField
          name="upiId"
          label={t('shops.settings.upiId')}
          hint={t('shops.settings.upiIdHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <SectionHeading>{t('shops.settings.details')}</SectionHeading>
      <ShopDetailFields />
    </FormScreen>
  );
};

export const ShopSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useGetShopQuery(useStaffRole().shopId);

  return (
    <QueryLoader query={query} title={t('settings.menu.ShopSettings')}>
      {shop => <ShopSettingsForm shop={shop} onSaved={navigation.goBack} />}
    </QueryLoader>
  );
};
