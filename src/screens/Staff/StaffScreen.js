import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen } from '../../components/common';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useGetStaffInfiniteQuery } from '../../features/staff/staffApi';
import { StaffCard } from './components/StaffCard';

export const StaffScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const query = useGetStaffInfiniteQuery({ shopId });
  // The list is never empty: it always contains the owner.
  const hasOnlyOwner = query.data?.pages[0].items.length === 1;

  const renderMember = useCallback(
    ({ item: member }) =>
      member.role === 'owner' ? (
        <StaffCard member={member} />
      ) : (
        <StaffCard
          member={member}
          onPress={() => navigation.navigate('StaffMember', { member })}
        />
      ),
    [navigation],
  );

  return (
    <Screen
      title={t('staff.title')}
      query={query}
      isScrollable={false}
      footer={
        <Button
          requiresNetwork
          icon="account-plus-outline"
          label={t('staff.invite')}
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderMember}
        header={
          hasOnlyOwner && (
            <EmptyState
              icon="account-group-outline"
              title={t('staff.noStaff')}
              message={t('staff.noStaffHelp')}
            />
          )
        }
      />
    </Screen>
  );
};
