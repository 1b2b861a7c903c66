import {
  addCustomerSchema,
  editCustomerSchema,
} from '@ponthuli/domain/schemas/customers.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { QueryLoader } from '../../components/common/QueryLoader';
import { FormScreen, PhoneField, TextField } from '../../components/forms';
import {
  useAddCustomerMutation,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
} from '../../features/customers/customersApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';

// Autofill is off because it would offer the staff member's own details.
const CustomerFields = () => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="name"
        label={t('customers.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        name="address"
        label={t('customers.address')}
        isOptional
        multiline
        autoComplete="off"
      />
    </>
  );
};

const AddCustomerForm = ({ shouldOpenCustomer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shopId } = useStaffRole();
  const [addCustomer] = useAddCustomerMutation();

  const form = useApiForm({
    schema: addCustomerSchema,
    defaultValues: { shopId, phone: '', name: '', address: '' },
    onSubmit: async fields => {
      const { id, name } = await addCustomer(fields).unwrap();
      // The server keeps the existing record of a phone that the shop already has.
      showSuccess(
        t(name === fields.name ? 'customers.added' : 'customers.alreadyAdded', {
          name,
        }),
      );
      if (shouldOpenCustomer) {
        navigation.replace('Customer', { customerId: id });
      } else {
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('customers.add')}
      submitLabel={t('common.save')}
    >
      <PhoneField
        name="phone"
        label={t('common.mobileNumber')}
        hint={t('customers.phoneHint')}
        autoComplete="off"
        autoFocus
      />
      <CustomerFields />
    </FormScreen>
  );
};

const EditCustomerForm = ({ customer: { id, shopId, name, address } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateCustomer] = useUpdateCustomerMutation();

  const form = useApiForm({
    schema: editCustomerSchema,
    values: { shopId, name, address },
    onSubmit: async fields => {
      await updateCustomer({ ...fields, customerId: id }).unwrap();
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('customers.edit')}
      submitLabel={t('common.save')}
    >
      <CustomerFields />
      <Notice message={t('customers.changePhoneHelp')} />
    </FormScreen>
  );
};

const EditCustomerLoader = ({ customerId }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const query = useGetCustomerQuery({ shopId, customerId });

  return (
    <QueryLoader query={query} title={t('customers.edit')}>
      {customer => <EditCustomerForm customer={customer} />}
    </QueryLoader>
  );
};

/** Edits customerId, or adds a customer and then goes back or, with shouldOpenCustomer, opens them. */
export const CustomerEditorScreen = ({ route }) => {
  const { customerId, shouldOpenCustomer } = route.params ?? {};
  return customerId ? (
    <EditCustomerLoader customerId={customerId} />
  ) : (
    <AddCustomerForm shouldOpenCustomer={shouldOpenCustomer} />
  );
};
