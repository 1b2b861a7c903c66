import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  QueryScreen,
  SectionHeading,
} from '../../components/common';
import { useGetCustomerQuery } from '../../features/customers/customersApi';
import {
  usePermissions,
  useStaffRole,
} from '../../features/session/sessionHooks';
import { CustomerProfile } from './components/CustomerProfile';
import { MembershipActions } from './components/MembershipActions';
import { MembershipCard } from './components/MembershipCard';

export const CustomerScreen = ({ navigation, route }) => {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const isPermitted = usePermissions();
  const query = useGetCustomerQuery({ shopId, customerId });
  // An erased customer has no phone and is read-only.
  const isEditable = Boolean(query.currentData?.phone);

  const renderEnrolButton = ({ name }) =>
    isEditable &&
    isPermitted('membership:write') && (
      <Button
        icon="plus"
        requiresNetwork
        label={t('customers.enrol')}
        onPress={() =>
          navigation.navigate('Enrol', { customerId, holderName: name })
        }
      />
    );

  return (
    <QueryScreen
      query={query}
      title={t('terms.role.customer')}
      headerRight={
        isEditable &&
        isPermitted('customer:write') && (
          <IconButton
            icon="pencil-outline"
            variant="header"
            label={t('customers.edit')}
            onPress={() => navigation.navigate('EditCustomer', { customerId })}
          />
        )
      }
      renderFooter={renderEnrolButton}
    >
      {customer => (
        <>
          <CustomerProfile customer={customer} />
          {customer.memberships.length > 0 ? (
            <SectionHeading>{t('customers.passbooks')}</SectionHeading>
          ) : (
            <EmptyState
              icon="book-open-outline"
              title={t('customers.noPassbooks')}
              message={t('customers.noPassbooksHelp')}
            />
          )}
          {customer.memberships.map(membership => (
            <MembershipCard
              key={membership.id}
              membership={membership}
              isHolderFirst={false}
            >
              <MembershipActions membership={membership} />
            </MembershipCard>
          ))}
        </>
      )}
    </QueryScreen>
  );
};
