import { countPayableInstalments } from '@ponthuli/domain/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';

/** Renders nothing if membership has no payable instalment. */
export const RecordPaymentButton = ({ membership }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (countPayableInstalments(membership) === 0) {
    return null;
  }
  return (
    <Button
      fill
      variant="outline"
      requiresNetwork
      icon="cash-plus"
      label={t('dues.collect')}
      onPress={() =>
        navigation.navigate('RecordPayment', { membershipId: membership.id })
      }
    />
  );
};
