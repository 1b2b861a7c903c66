import { getDefaultDueDay } from '@ponthuli/domain/schedule.js';
import { createMembershipSchema } from '@ponthuli/domain/schemas/enrolment.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, QueryScreen } from '../../components/common';
import { FormScreen, SelectField } from '../../components/forms';
import {
  DueDayField,
  HolderFields,
} from '../../components/forms/MembershipFields';
import { useCreateMembershipMutation } from '../../features/memberships/membershipsApi';
import { useGetShopQuery } from '../../features/savings/savingsApi';
import {
  describeProjection,
  describeTerms,
  SCHEME_TYPE_ICONS,
} from '../../features/schemes/describeScheme';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useApiForm } from '../../hooks/useApiForm';
import { getToday } from '../../utils/today';

const EnrolForm = ({ schemes, customerId, holderName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createMembership] = useCreateMembershipMutation();

  const form = useApiForm({
    schema: createMembershipSchema,
    defaultValues: {
      schemeId: schemes.length === 1 ? schemes[0].id : null,
      customerId,
      holderName,
      nomineeName: '',
      dueDay: getDefaultDueDay(getToday()),
    },
    errorFields: { SCHEME_ARCHIVED: 'schemeId' },
    onSubmit: async fields => {
      const membership = await createMembership(fields).unwrap();
      navigation.replace('Membership', { membershipId: membership.id });
    },
  });
  const schemeId = form.watch('schemeId');
  const scheme = schemes.find(({ id }) => id === schemeId);

  return (
    <FormScreen
      form={form}
      title={t('customers.enrol')}
      submitLabel={t('customers.openPassbook')}
    >
      <SelectField
        name="schemeId"
        label={t('schemes.scheme')}
        hint={scheme && describeTerms(t, scheme)}
        options={schemes.map(({ id, name, type }) => ({
          value: id,
          label: name,
          icon: SCHEME_TYPE_ICONS[type],
        }))}
      />
      {scheme && (
        <Notice
          tone="gold"
          icon="gift-outline"
          message={describeProjection(t, scheme)}
        />
      )}
      <HolderFields />
      <DueDayField />
      <Notice
        icon="calendar-today"
        message={t('customers.firstInstalmentToday')}
      />
    </FormScreen>
  );
};

export const EnrolScreen = ({ navigation, route }) => {
  const { customerId, holderName } = route.params;
  const { t } = useTranslation();
  const query = useGetShopQuery(useStaffRole().shopId);
  const schemes = query.currentData?.schemes ?? [];

  if (schemes.length > 0) {
    return (
      <EnrolForm
        schemes={schemes}
        customerId={customerId}
        holderName={holderName}
      />
    );
  }
  return (
    <QueryScreen query={query} title={t('customers.enrol')}>
      {() => (
        <EmptyState
          icon="piggy-bank-outline"
          title={t('schemes.empty')}
          message={t('schemes.emptyHelp')}
          action={{
            label: t('schemes.new'),
            onPress: () => navigation.navigate('SchemeEditor'),
          }}
        />
      )}
    </QueryScreen>
  );
};
