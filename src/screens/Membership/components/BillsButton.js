import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';

export const BillsButton = ({ membership }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      fill
      label={t('savings.bills')}
      onPress={() =>
        navigation.navigate('Bills', { membershipId: membership.id })
      }
    />
  );
};
