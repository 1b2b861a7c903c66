import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { SearchableList } from '../../components/common/SearchableList';
import { useViewCustomersAction } from '../../features/customers/customerActions';
import { useGetMembershipsInfiniteQuery } from '../../features/memberships/membershipsApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { DueCard } from './components/DueCard';
import { JoinRequestCard } from './components/JoinRequestCard';

const LIST_ICONS = {
  dueToday: 'calendar-check-outline',
  overdue: 'check-circle-outline',
  matured: 'ring',
  joinRequests: 'account-clock-outline',
};

const renderDueCard = ({ item }) => <DueCard membership={item} />;

const renderJoinRequest = ({ item }) => <JoinRequestCard membership={item} />;

/** route.params is { dueStatus }, or { status: 'pending' } for the join requests. */
export const MembershipListScreen = ({ route }) => {
  const { dueStatus, status } = route.params;
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const viewCustomersAction = useViewCustomersAction();
  const [search, setSearch] = useState();
  const query = useGetMembershipsInfiniteQuery({
    shopId,
    dueStatus,
    status,
    search,
  });
  const listName = dueStatus ?? 'joinRequests';

  return (
    <Screen
      title={t(`dues.${listName}.title`)}
      query={query}
      isScrollable={false}
    >
      <SearchableList
        query={query}
        search={search}
        onSearch={setSearch}
        renderItem={dueStatus ? renderDueCard : renderJoinRequest}
        emptyState={{
          icon: LIST_ICONS[listName],
          title: t(`dues.${listName}.empty`),
          message: t(`dues.${listName}.emptyHelp`),
          action: viewCustomersAction,
        }}
      />
    </Screen>
  );
};
