import { normalizePhone } from '@ponthuli/domain/phone.js';
import { addCustomerSchema } from '@ponthuli/domain/schemas/customers.js';
import { useTranslation } from 'react-i18next';
import { FormScreen, PhoneField } from '../../components/forms';
import { useAddCustomerMutation } from '../../features/customers/customersApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';
import { CustomerFields } from './components/CustomerFields';

/** A partial mobile number or a passbook number fills neither field. */
const parseSearchText = (search = '') => ({
  phone: normalizePhone(search)?.slice(-10) ?? '',
  name: /\d/.test(search) ? '' : search,
});

/** After saving, it goes back or, with the route parameter shouldOpenCustomer, opens the customer. */
export const AddCustomerScreen = ({ navigation, route }) => {
  const { search, shouldOpenCustomer } = route.params ?? {};
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const [addCustomer] = useAddCustomerMutation();

  const form = useApiForm({
    schema: addCustomerSchema,
    defaultValues: { shopId, address: '', ...parseSearchText(search) },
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
