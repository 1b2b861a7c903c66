import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { SearchableList } from '../../components/common/SearchableList';
import { useGetMembershipsInfiniteQuery } from '../../features/memberships/membershipsApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { DueCard } from './components/DueCard';
import { MembershipCard } from './components/MembershipCard';

const LIST_ICONS = {
  dueToday: 'calendar-check-outline',
  overdue: 'check-circle-outline',
  matured: 'ring',
  joinRequests: 'account-clock-outline',
  passbooks: 'book-open-outline',
};

const renderDueCard = ({ item }) => <DueCard membership={item} />;

const renderMembershipCard = ({ item }) => <MembershipCard membership={item} />;

export const MembershipListScreen = ({ navigation, route }) => {
  const { dueStatus, status } = route.params ?? {};
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const [search, setSearch] = useState();
  const query = useGetMembershipsInfiniteQuery({
    shopId,
    dueStatus,
    status,
    search,
  });
  const listName =
    dueStatus ?? (status === 'pending' ? 'joinRequests' : 'passbooks');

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
        renderItem={dueStatus ? renderDueCard : renderMembershipCard}
        emptyState={{
          icon: LIST_ICONS[listName],
          title: t(`dues.${listName}.empty`),
          message: t(`dues.${listName}.emptyHelp`),
          action: {
            label: t('dues.viewCustomers'),
            onPress: () => navigation.popTo('Tabs', { screen: 'CustomersTab' }),
          },
        }}
      />
    </Screen>
  );
};
