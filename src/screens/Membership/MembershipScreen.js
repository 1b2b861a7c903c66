import { useTranslation } from 'react-i18next';
import { ShopContactCard } from '../../components/cards/ShopContactCard';
import { QueryScreen } from '../../components/common';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import {
  usePermissions,
  useStaffRole,
} from '../../features/session/sessionHooks';
import { MembershipMenu } from '../Closing/components/MembershipMenu';
import { SettlementCard } from '../Closing/components/SettlementCard';
import { JoinRequestActions } from '../Customers/components/JoinRequestActions';
import { BalanceCard } from './components/BalanceCard';
import { CorrectionList } from './components/CorrectionList';
import { CustomerActions } from './components/CustomerActions';
import { InstalmentCard } from './components/InstalmentCard';
import { PaymentHistory } from './components/PaymentHistory';
import { ShopActions } from './components/ShopActions';
import { StatusNotice } from './components/StatusNotice';
import { TermsCard } from './components/TermsCard';

/** A passbook: "My membership" for its customer, and the same with staff actions for the shop. */
export const MembershipScreen = ({ route }) => {
  const { t } = useTranslation();
  const isStaffView = Boolean(useStaffRole());
  const isPermitted = usePermissions();
  const query = useGetMembershipQuery(route.params.membershipId);

  const renderFooter = membership => {
    if (membership.status === 'pending') {
      return (
        isPermitted('membership:write') && (
          <JoinRequestActions membership={membership} />
        )
      );
    }
    if (!isStaffView) {
      return <CustomerActions membership={membership} />;
    }
    return (
      membership.status !== 'rejected' && (
        <ShopActions membership={membership} />
      )
    );
  };

  return (
    <QueryScreen
      query={query}
      title={query.currentData?.schemeName ?? t('savings.passbook')}
      headerRight={
        isStaffView &&
        query.currentData && <MembershipMenu membership={query.currentData} />
      }
      renderFooter={renderFooter}
    >
      {membership => (
        <>
          <StatusNotice membership={membership} isStaffView={isStaffView} />
          {membership.startDate !== null && (
            <>
              <BalanceCard membership={membership} />
              {membership.settlement && (
                <SettlementCard settlement={membership.settlement} />
              )}
              <InstalmentCard membership={membership} />
              <PaymentHistory
                membership={membership}
                isStaffView={isStaffView}
              />
            </>
          )}
          <TermsCard membership={membership} isStaffView={isStaffView} />
          {membership.corrections.length > 0 && (
            <CorrectionList corrections={membership.corrections} />
          )}
          {!isStaffView && (
            <ShopContactCard
              shop={membership.shop}
              message={t('savings.enquiry', {
                passbookNumber: membership.passbookNumber,
              })}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
};
