import { editMembershipSchema } from '@ponthuli/domain/schemas/corrections.js';
import { useTranslation } from 'react-i18next';
import {
  DueDayField,
  HolderFields,
} from '../../components/forms/MembershipFields';
import { useEditMembershipMutation } from '../../features/closing/closingApi';
import { CorrectionForm } from './components/CorrectionForm';
import { MembershipLoader } from './components/MembershipLoader';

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

export const EditMembershipScreen = () => (
  <MembershipLoader Form={EditMembershipForm} />
);
