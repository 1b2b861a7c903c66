import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerRow } from '../../components/cards/CustomerRow';
import { Button, Screen } from '../../components/common';
import { SearchableList } from '../../components/common/SearchableList';
import { useAddCustomerAction } from '../../features/customers/customerActions';
import { useGetCustomersInfiniteQuery } from '../../features/customers/customersApi';
import {
  usePermissions,
  useStaffRole,
} from '../../features/session/sessionHooks';

export const CustomersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const isPermitted = usePermissions();
  const [search, setSearch] = useState();
  const query = useGetCustomersInfiniteQuery({ shopId, search });
  const addCustomerAction = useAddCustomerAction(search);

  const renderCustomer = useCallback(
    ({ item }) => (
      <CustomerRow
        customer={item}
        onPress={() => navigation.navigate('Customer', { customerId: item.id })}
      />
    ),
    [navigation],
  );
  const emptyStateRoute = isPermitted('import:write') ? 'Import' : 'ShopCode';

  return (
    <Screen
      title={t('common.tabs.customers')}
      query={query}
      isScrollable={false}
      footer={
        isPermitted('customer:write') && <Button {...addCustomerAction} />
      }
    >
      <SearchableList
        query={query}
        search={search}
        onSearch={setSearch}
        renderItem={renderCustomer}
        emptyState={{
          icon: 'account-group-outline',
          title: t('customers.empty'),
          message: t('customers.emptyHelp'),
          action: {
            variant: 'outline',
            label: t(`settings.menu.${emptyStateRoute}`),
            onPress: () => navigation.navigate(emptyStateRoute),
          },
        }}
      />
    </Screen>
  );
};
