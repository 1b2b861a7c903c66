import { OPEN_STATUSES } from '@ponthuli/domain/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useConfirm } from '../../../context/ConfirmContext';
import { savingsApi } from '../../../features/savings/savingsApi';
import { useRemoveShopFromHomeMutation } from '../../../features/shops/shopsApi';
import { useAction } from '../../../hooks/useAction';
import { showSuccess } from '../../../utils/messages';

/** True if the cached Home has the shop with no open membership. Sends no request. */
const useIsShopRemovable = shopId => {
  const { data: home } = savingsApi.endpoints.getHome.useQueryState();
  const shop = home?.shops.find(({ id }) => id === shopId);
  return (
    shop !== undefined &&
    !shop.memberships.some(({ status }) => OPEN_STATUSES.includes(status))
  );
};

export const RemoveShopButton = ({ shop: { id, name, code } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isRemovable = useIsShopRemovable(id);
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
