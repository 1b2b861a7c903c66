import { editCustomerSchema } from '@ponthuli/domain/schemas/customers.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice, QueryLoader } from '../../components/common';
import { FormScreen } from '../../components/forms';
import {
  useGetCustomerQuery,
  useUpdateCustomerMutation,
} from '../../features/customers/customersApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useApiForm } from '../../hooks/useApiForm';
import { CustomerFields } from './components/CustomerFields';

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

export const EditCustomerScreen = ({ route }) => {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const query = useGetCustomerQuery({ shopId, customerId });

  return (
    <QueryLoader query={query} title={t('customers.edit')}>
      {customer => <EditCustomerForm customer={customer} />}
    </QueryLoader>
  );
};
