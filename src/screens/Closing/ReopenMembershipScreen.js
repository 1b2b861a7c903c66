import { reasonInputSchema } from '@ponthuli/domain/schemas/fields.js';
import { useTranslation } from 'react-i18next';
import { QueryLoader } from '../../components/common';
import { useReopenMembershipMutation } from '../../features/closing/closingApi';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import { CorrectionForm, ReasonField } from './components/CorrectionForm';

const ReopenMembershipForm = ({ membership }) => {
  const { t } = useTranslation();
  const [reopenMembership] = useReopenMembershipMutation();
  const title = t('closing.titles.ReopenMembership');
  return (
    <CorrectionForm
      membership={membership}
      title={title}
      submitLabel={title}
      help={t('closing.reopenHelp')}
      schema={reasonInputSchema}
      values={{ reason: '' }}
      saveChange={reopenMembership}
    >
      <ReasonField />
    </CorrectionForm>
  );
};

export const ReopenMembershipScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetMembershipQuery(route.params.membershipId);
  return (
    <QueryLoader query={query} title={t('closing.titles.ReopenMembership')}>
      {membership => <ReopenMembershipForm membership={membership} />}
    </QueryLoader>
  );
};
