import { reasonInputSchema } from '@ponthuli/domain/schemas/fields.js';
import { useTranslation } from 'react-i18next';
import { useReopenMembershipMutation } from '../../features/closing/closingApi';
import { CorrectionForm, ReasonField } from './components/CorrectionForm';
import { MembershipLoader } from './components/MembershipLoader';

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

export const ReopenMembershipScreen = () => (
  <MembershipLoader Form={ReopenMembershipForm} />
);
