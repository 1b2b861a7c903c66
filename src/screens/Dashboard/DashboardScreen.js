import { useState } from 'react';
import { GoldRateCard } from '../../components/cards/GoldRateCard';
import { InvitationCards } from '../../components/cards/InvitationCards';
import { Button, QueryScreen } from '../../components/common';
import { RoleSwitcherSheet } from '../../components/modals/RoleSwitcherSheet';
import { useAddCustomerAction } from '../../features/customers/customerActions';
import { useGetDashboardQuery } from '../../features/dashboard/dashboardApi';
import { useRecordPaymentAction } from '../../features/payments/useRecordPaymentAction';
import {
  usePermissions,
  useStaffRole,
} from '../../features/session/sessionHooks';
import { CollectedCard } from './components/CollectedCard';
import { CountTiles } from './components/CountTiles';
import { FirstSteps } from './components/FirstSteps';
import { LatestPayments } from './components/LatestPayments';
import { NotificationButton } from './components/NotificationButton';
import { PendingTasks } from './components/PendingTasks';

export const DashboardScreen = ({ navigation }) => {
  const { shopId, shopName } = useStaffRole();
  const isPermitted = usePermissions();
  const query = useGetDashboardQuery({ shopId });
  const recordPaymentAction = useRecordPaymentAction();
  const addCustomerAction = useAddCustomerAction();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  const openRateEditor = () => navigation.navigate('GoldRateEditor');

  const renderFooter = ({ hasCustomers, hasSchemes }) => {
    if (hasCustomers) {
      return <Button {...recordPaymentAction} />;
    }
    return (
      hasSchemes &&
      isPermitted('customer:write') && <Button {...addCustomerAction} />
    );
  };

  return (
    <>
      <QueryScreen
        query={query}
        title={shopName}
        onTitlePress={() => setIsSwitcherOpen(true)}
        headerRight={<NotificationButton />}
        renderFooter={renderFooter}
      >
        {dashboard => (
          <>
            <InvitationCards />
            <CollectedCard dashboard={dashboard} />
            <FirstSteps dashboard={dashboard} />
            <GoldRateCard
              shopId={shopId}
              goldRate={dashboard.goldRate}
              onEdit={
                isPermitted('goldRate:write') ? openRateEditor : undefined
              }
            />
            <PendingTasks dashboard={dashboard} />
            <CountTiles dashboard={dashboard} />
            <LatestPayments payments={dashboard.latestPayments} />
          </>
        )}
      </QueryScreen>
      {isSwitcherOpen && (
        <RoleSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />
      )}
    </>
  );
};
