import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectActiveRoles,
  selectActiveShopId,
  setActiveShop,
} from '../../features/session/sessionSlice';
import {
  Avatar,
  Button,
  Column,
  Decoration,
  IconCircle,
  RadioRow,
} from '../common';
import { Sheet } from './Sheet';

export const RoleSwitcherSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const staffRoles = useSelector(selectActiveRoles);
  const activeShopId = useSelector(selectActiveShopId);

  const getOptionProps = shopId => ({
    isChecked: shopId === activeShopId,
    onPress: () => {
      onClose();
      dispatch(setActiveShop(shopId));
    },
  });

  const openCreateShop = () => {
    onClose();
    navigation.navigate('CreateShop');
  };

  return (
    <Sheet title={t('settings.switchRole')} onClose={onClose}>
      <Column>
        <RadioRow
          leading={
            <Decoration>
              <IconCircle name="account-outline" size={44} />
            </Decoration>
          }
          title={t('settings.mySavings')}
          subtitle={t('terms.role.customer')}
          {...getOptionProps(null)}
        />
        {staffRoles.map(({ shopId, shopName, shopLogoUrl, role }) => (
          <RadioRow
            key={shopId}
            leading={<Avatar name={shopName} imageUrl={shopLogoUrl} />}
            title={shopName}
            subtitle={t(`terms.role.${role}`)}
            {...getOptionProps(shopId)}
          />
        ))}
      </Column>
      <Button
        variant="outline"
        icon="store-plus-outline"
        label={t('settings.createShop')}
        onPress={openCreateShop}
      />
    </Sheet>
  );
};
