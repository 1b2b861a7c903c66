import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen } from '../../components/common';
import { getVisibleData } from '../../components/common/QueryFallback';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import { RecordPaymentForm } from './components/RecordPaymentForm';

export const RecordPaymentScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetMembershipQuery(route.params.membershipId);
  const membership = getVisibleData(query);

  return membership ? (
    <RecordPaymentForm key={membership.id} membership={membership} />
  ) : (
    <Screen title={t('savings.recordPayment')}>
      <QueryFallback query={query} />
    </Screen>
  );
};
