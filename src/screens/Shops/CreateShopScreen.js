import { shopSchema } from '@ponthuli/domain/schemas/shops.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { FormScreen } from '../../components/forms';
import { useCreateShopMutation } from '../../features/shops/shopsApi';
import { useSwitchToNewRole } from '../../features/shops/useSwitchToNewRole';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';
import { ShopDetailFields } from './components/ShopDetailFields';

export const CreateShopScreen = () => {
  const { t } = useTranslation();
  const switchToNewRole = useSwitchToNewRole();
  const [createShop, { data: createdShop }] = useCreateShopMutation();

  const form = useApiForm({
    schema: shopSchema,
    defaultValues: {
      name: '',
      logoUrl: null,
      phone: '',
      address: '',
      gstin: '',
    },
    onSubmit: async settings => {
      // A retry after a failed role switch must not create a second shop.
      const shop = createdShop ?? (await createShop(settings).unwrap());
      await switchToNewRole(shop.id);
      showSuccess(t('shops.create.success', { code: shop.code }));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.createShop')}
      submitLabel={t('shops.create.submit')}
    >
      <Notice icon="qrcode" message={t('shops.create.help')} />
      <ShopDetailFields />
    </FormScreen>
  );
};
