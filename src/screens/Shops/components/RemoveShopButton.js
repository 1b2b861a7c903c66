import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useConfirm } from '../../../context/ConfirmContext';
import { hasOpenMembership } from '../../../features/savings/membershipState';
import { useCachedShops } from '../../../features/savings/savingsApi';
import { useRemoveShopFromHomeMutation } from '../../../features/shops/shopsApi';
import { useAction } from '../../../hooks/useAction';
import { showSuccess } from '../../../utils/messages';

export const RemoveShopButton = ({ shop: { id, name, code } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isRemovable = useCachedShops().some(
    shop => shop.id === id && !hasOpenMembership(shop),
  );
  const [removeShopFromHome, { isLoading }] = useRemoveShopFromHomeMutation();

  const [removeShop] = useAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'store-remove-outline',
      title: t('shops.remove.title', { name }),
      message: t('shops.remove.message', { code }),
      confirmLabel: t('shops.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeShopFromHome(id).unwrap();
      showSuccess(t('shops.remove.success'));
      navigation.goBack();
    }
  });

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
