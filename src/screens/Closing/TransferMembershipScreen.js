import { formatPhone } from '@ponthuli/domain/phone.js';
import { reasonInputSchema } from '@ponthuli/domain/schemas/fields.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerRow } from '../../components/cards/CustomerRow';
import { AppText, Button, Screen } from '../../components/common';
import { SearchableList } from '../../components/common/SearchableList';
import { FormDialog } from '../../components/modals/FormDialog';
import { colors } from '../../constants';
import { useTransferMembershipMutation } from '../../features/closing/closingApi';
import { useGetCustomersInfiniteQuery } from '../../features/customers/customersApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { showError, showSuccess } from '../../utils/messages';
import { ReasonField } from './components/CorrectionForm';

export const TransferMembershipScreen = ({ navigation, route }) => {
  const { membershipId, customerId, passbookNumber } = route.params;
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const [search, setSearch] = useState();
  const [recipient, setRecipient] = useState(null);
  const query = useGetCustomersInfiniteQuery({ shopId, search });
  const [transferMembership] = useTransferMembershipMutation();

  const renderCustomer = useCallback(
    // An erased customer has no phone number and cannot receive a membership.
    ({ item }) =>
      item.phone && (
        <CustomerRow
          customer={item}
          onPress={() =>
            item.id === customerId
              ? showError({ code: 'SAME_CUSTOMER' })
              : setRecipient(item)
          }
        />
      ),
    [customerId],
  );

  const submitTransfer = async ({ reason }) => {
    await transferMembership({
      membershipId,
      customerId: recipient.id,
      reason,
    }).unwrap();
    showSuccess(t('closing.saved'));
    navigation.goBack();
  };

  return (
    <Screen
      query={query}
      title={t('closing.titles.TransferMembership')}
      isScrollable={false}
      footer={
        <Button
          variant="outline"
          icon="plus"
          requiresNetwork
          label={t('customers.add')}
          onPress={() => navigation.navigate('AddCustomer', { search })}
        />
      }
    >
      <SearchableList
        query={query}
        search={search}
        onSearch={setSearch}
        header={
          <AppText color={colors.textSecondary}>
            {t('closing.transferHelp', { passbookNumber })}
          </AppText>
        }
        renderItem={renderCustomer}
      />
      {recipient && (
        <FormDialog
          icon="account-switch-outline"
          title={t('closing.transferTitle', { name: recipient.name })}
          message={t('closing.transferMessage', {
            phone: formatPhone(recipient.phone),
          })}
          confirmLabel={t('closing.transfer')}
          schema={reasonInputSchema}
          defaultValues={{ reason: '' }}
          onSubmit={submitTransfer}
          onClose={() => setRecipient(null)}
        >
          <ReasonField />
        </FormDialog>
      )}
    </Screen>
  );
};
