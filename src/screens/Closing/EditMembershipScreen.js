import { editMembershipSchema } from '@ponthuli/domain/schemas/corrections.js';
import { useTranslation } from 'react-i18next';
import { QueryLoader } from '../../components/common';
import {
  DueDayField,
  HolderFields,
} from '../../components/forms/MembershipFields';
import { useEditMembershipMutation } from '../../features/closing/closingApi';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import { CorrectionForm } from './components/CorrectionForm';

const EditMembershipForm = ({ membership }) => {
  const { t } = useTranslation();
  const [editMembership] = useEditMembershipMutation();
  const { holderName, nomineeName, dueDay } = membership;
  return (
    <CorrectionForm
      membership={membership}
      title={t('closing.titles.EditMembership')}
      schema={editMembershipSchema}
      values={{ holderName, nomineeName, dueDay }}
      saveChange={editMembership}
    >
      <HolderFields />
      <DueDayField />
    </CorrectionForm>
  );
};

export const EditMembershipScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetMembershipQuery(route.params.membershipId);
  return (
    <QueryLoader query={query} title={t('closing.titles.EditMembership')}>
      {membership => <EditMembershipForm membership={membership} />}
    </QueryLoader>
  );
};
