import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the props of a Button that starts Record payment at the passbook picker. */
export const useRecordPaymentAction = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'plus',
    label: t('savings.recordPayment'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('PickMembership'),
  };
};
