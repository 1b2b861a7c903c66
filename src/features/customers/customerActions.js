import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the props of a Button that adds a customer and opens them. search prefills the form. */
export const useAddCustomerAction = search => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'plus',
    label: t('customers.add'),
    requiresNetwork: true,
    onPress: () =>
      navigation.navigate('AddCustomer', { search, shouldOpenCustomer: true }),
  };
};

/** Returns the props of a Button that goes back to the Customers tab. */
export const useViewCustomersAction = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('dues.viewCustomers'),
    onPress: () => navigation.popTo('Tabs', { screen: 'CustomersTab' }),
  };
};
