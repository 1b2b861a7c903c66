import { useTranslation } from 'react-i18next';
import { InvitationCards } from '../../components/cards/InvitationCards';
import { NotificationPermissionCard } from '../../components/cards/NotificationPermissionCard';
import {
  Button,
  EmptyState,
  IconButton,
  QueryScreen,
} from '../../components/common';
import { useOfflinePrefetch } from '../../features/offline/useOfflinePrefetch';
import { useGetHomeQuery } from '../../features/savings/savingsApi';
import { useUser } from '../../features/session/sessionHooks';
import { SavingsSummary } from './components/SavingsSummary';
import { ShopCard } from './components/ShopCard';

const hasActiveMembership = ({ memberships }) =>
  memberships.some(({ status }) => status === 'active');

export const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { name } = useUser();
  const query = useGetHomeQuery();
  useOfflinePrefetch(query.data?.shops);

  const addShopAction = {
    icon: 'plus',
    label: t('savings.addShop'),
    onPress: () => navigation.navigate('AddShop'),
  };

  return (
    <QueryScreen
      query={query}
      title={t('savings.greeting', { name })}
      headerRight={
        <IconButton
          icon="qrcode-scan"
          variant="header"
          label={t('savings.scanShopCode')}
          onPress={() => navigation.navigate('AddShop', { isScanning: true })}
        />
      }
    >
      {({ shops }) => (
        <>
          <InvitationCards />
          <SavingsSummary
            memberships={shops.flatMap(shop => shop.memberships)}
          />
          {shops.map(shop => (
            <ShopCard key={shop.id} shop={shop} />
          ))}
          {shops.some(hasActiveMembership) && <NotificationPermissionCard />}
          {shops.length > 0 ? (
            <Button variant="outline" {...addShopAction} />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('savings.noShops')}
              message={t('savings.noShopsHelp')}
              action={addShopAction}
            >
              <Button
                variant="text"
                label={t('savings.ownShop')}
                onPress={() => navigation.navigate('CreateShop')}
              />
            </EmptyState>
          )}
        </>
      )}
    </QueryScreen>
  );
};
