import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen } from '../../../components/common';
import { useGetMembershipQuery } from '../../../features/savings/savingsApi';

/** Renders Form with the membership of route.params.membershipId once it has loaded. */
export const MembershipLoader = ({ Form }) => {
  const { t } = useTranslation();
  const query = useGetMembershipQuery(useRoute().params.membershipId);

  if (query.currentData) {
    return <Form membership={query.currentData} />;
  }
  return (
    <Screen title={t('savings.passbook')}>
      <QueryFallback query={query} />
    </Screen>
  );
};
