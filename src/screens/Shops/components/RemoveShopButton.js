import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { hasOpenMembership } from '../../../features/savings/membershipState';
import { useCachedShops } from '../../../features/savings/savingsApi';
import { useRemoveShopFromHomeMutation } from '../../../features/shops/shopsApi';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { showSuccess } from '../../../utils/messages';

export const RemoveShopButton = ({ shop: { id, name, code } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRemovable = useCachedShops().some(
    shop => shop.id === id && !hasOpenMembership(shop),
  );
  const [removeShopFromHome] = useRemoveShopFromHomeMutation();

  const [removeShop, isLoading] = useConfirmedAction(
    {
      icon: 'store-remove-outline',
      title: t('shops.remove.title', { name }),
      message: t('shops.remove.message', { code }),
      confirmLabel: t('shops.remove.confirm'),
      isDestructive: true,
    },
    async () => {
      await removeShopFromHome(id).unwrap();
      showSuccess(t('shops.remove.success'));
      navigation.goBack();
    },
  );

  if (!isRemovable) {
    return null;
  }
  return (
    <Button
      requiresNetwork
      variant="text"
      icon="store-remove-outline"
      label={t('shops.remove.label')}
      isLoading={isLoading}
      onPress={removeShop}
    />
  );
};
