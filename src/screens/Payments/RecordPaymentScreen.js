import { useTranslation } from 'react-i18next';
import { QueryLoader } from '../../components/common';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import { RecordPaymentForm } from './components/RecordPaymentForm';

export const RecordPaymentScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetMembershipQuery(route.params.membershipId);

  return (
    <QueryLoader query={query} title={t('savings.recordPayment')}>
      {membership => (
        <RecordPaymentForm key={membership.id} membership={membership} />
      )}
    </QueryLoader>
  );
};
