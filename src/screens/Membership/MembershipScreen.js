import { countPayableInstalments } from '@ponthuli/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryScreen, Row } from '../../components/common';
import { canPayFromApp, PayNowButton } from '../../components/pay/PayNowButton';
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
import { InstalmentCard } from './components/InstalmentCard';
import { PaymentHistory } from './components/PaymentHistory';
import { TermsCard } from './components/TermsCard';

/** A passbook: "My membership" for its customer, and the same with staff actions for the shop. */
export const MembershipScreen = ({ navigation, route }) => {
  const { membershipId } = route.params;
  const { t } = useTranslation();
  const isStaffView = Boolean(useStaffRole());
  const isPermitted = usePermissions();
  const query = useGetMembershipQuery(membershipId);

  const renderFooter = membership => {
    if (membership.status === 'pending' && isPermitted('membership:write')) {
      return <JoinRequestActions membership={membership} />;
    }
    if (membership.startDate === null) {
      return null;
    }
    const canPay = isStaffView
      ? countPayableInstalments(membership) > 0
      : canPayFromApp(membership, membership.shop);
    const canClose =
      membership.status === 'completed' && isPermitted('membership:write');
    return (
      <Row gap="sm">
        <Button
          variant="outline"
          fill={!canPay && !canClose}
          label={t('savings.bills')}
          onPress={() => navigation.navigate('Bills', { membershipId })}
        />
        {isStaffView && canPay && (
          <Button
            fill
            requiresNetwork
            label={t('savings.recordPayment')}
            onPress={() =>
              navigation.navigate('RecordPayment', { membershipId })
            }
          />
        )}
        {canClose && (
          <Button
            fill
            label={t('closing.titles.CloseMembership')}
            onPress={() =>
              navigation.navigate('CloseMembership', { membershipId })
            }
          />
        )}
        {!isStaffView && (
          <PayNowButton
            fill
            hasAmountLabel
            membership={membership}
            shop={membership.shop}
          />
        )}
      </Row>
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
          {membership.status === 'pending' && (
            <Notice
              tone="warning"
              icon="clock-outline"
              message={t('savings.pendingNotice')}
            />
          )}
          {membership.status === 'rejected' && (
            <Notice
              tone="error"
              message={[t('savings.rejectedNotice'), membership.rejectReason]
                .filter(Boolean)
                .join('\n')}
            />
          )}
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
        </>
      )}
    </QueryScreen>
  );
};
