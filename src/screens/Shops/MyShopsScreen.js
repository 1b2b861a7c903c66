import { formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  AppText,
  Avatar,
  Badge,
  Button,
  HeroCard,
  ListCard,
  QueryScreen,
  RadioRow,
  Row,
} from '../../components/common';
import { colors } from '../../constants';
import { useGetMeQuery } from '../../features/session/sessionApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { setActiveShop } from '../../features/session/sessionSlice';
import { useGetStaffShopsQuery } from '../../features/shops/shopsApi';

const ShopRow = ({ shop, isActive, onPress }) => {
  const { t } = useTranslation();
  return (
    <RadioRow
      isChecked={isActive}
      leading={<Avatar name={shop.name} imageUrl={shop.logoUrl} />}
      title={shop.name}
      subtitle={`${t(`terms.role.${shop.role}`)} · ${shop.code}`}
      onPress={onPress}
    >
      <Row gap="sm" wrap>
        <AppText variant="heading" color={colors.teal}>
          {formatRupees(shop.collectedToday)}
        </AppText>
        {shop.archivedAt && (
          <Badge label={t('shops.myShops.archived')} tone="warning" />
        )}
      </Row>
    </RadioRow>
  );
};

export const MyShopsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { shopId: activeShopId } = useStaffRole();
  const query = useGetStaffShopsQuery();
  // The list may contain a shop created on another phone, whose role the stored user lacks.
  useGetMeQuery();

  const switchShop = shopId =>
    shopId === activeShopId
      ? navigation.popTo('Tabs', { screen: 'DashboardTab' })
      : dispatch(setActiveShop(shopId));

  return (
    <QueryScreen
      query={query}
      title={t('settings.menu.MyShops')}
      renderFooter={() => (
        <Button
          requiresNetwork
          icon="store-plus-outline"
          label={t('settings.createShop')}
          onPress={() => navigation.navigate('CreateShop')}
        />
      )}
    >
      {({ shops, collectedToday }) => (
        <>
          <HeroCard accessible>
            <AppText color={colors.textOnTeal}>
              {t('shops.myShops.collectedToday')}
            </AppText>
            <AppText variant="hero" color={colors.white}>
              {formatRupees(collectedToday)}
            </AppText>
            <AppText variant="caption" color={colors.textOnTeal}>
              {t('shops.myShops.shopCount', { count: shops.length })}
            </AppText>
          </HeroCard>
          <ListCard>
            {shops.map(shop => (
              <ShopRow
                key={shop.id}
                shop={shop}
                isActive={shop.id === activeShopId}
                onPress={() => switchShop(shop.id)}
              />
            ))}
          </ListCard>
        </>
      )}
    </QueryScreen>
  );
};
