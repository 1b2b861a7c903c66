import { countPayableInstalments } from '@ponthuli/domain/schedule.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { SearchableList } from '../../components/common/SearchableList';
import { useViewCustomersAction } from '../../features/customers/customerActions';
import { useGetMembershipsInfiniteQuery } from '../../features/memberships/membershipsApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { MembershipCard } from './components/MembershipCard';

// Pending payments can cover every remaining instalment of an active membership.
const getNextRoute = membership =>
  countPayableInstalments(membership) > 0 ? 'RecordPayment' : 'Membership';

export const PickMembershipScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const viewCustomersAction = useViewCustomersAction();
  const [search, setSearch] = useState();
  const query = useGetMembershipsInfiniteQuery({
    shopId,
    status: 'active',
    search,
  });

  const renderMembership = useCallback(
    ({ item }) => (
      <MembershipCard
        membership={item}
        onPress={() =>
          navigation.replace(getNextRoute(item), { membershipId: item.id })
        }
      />
    ),
    [navigation],
  );

  return (
    <Screen title={t('dues.pickTitle')} query={query} isScrollable={false}>
      <SearchableList
        query={query}
        search={search}
        onSearch={setSearch}
        isSearchFocused
        renderItem={renderMembership}
        emptyState={{
          icon: 'book-open-outline',
          title: t('dues.noActivePassbooks'),
          message: t('dues.noActivePassbooksHelp'),
          action: viewCustomersAction,
        }}
      />
    </Screen>
  );
};
