import { openingBalanceSchema } from '@ponthuli/domain/schemas/corrections.js';
import { useTranslation } from 'react-i18next';
import { QueryLoader } from '../../components/common';
import { AmountField, NumberField } from '../../components/forms';
import { useCorrectOpeningBalanceMutation } from '../../features/closing/closingApi';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import { CorrectionForm, ReasonField } from './components/CorrectionForm';

const OpeningBalanceForm = ({ membership }) => {
  const { t } = useTranslation();
  const [correctOpeningBalance] = useCorrectOpeningBalanceMutation();
  const { openingInstalments, openingPaidTotal, openingGrams } = membership;
  return (
    <CorrectionForm
      membership={membership}
      title={t('closing.titles.OpeningBalance')}
      help={t('closing.openingHelp')}
      schema={openingBalanceSchema}
      values={{
        openingInstalments,
        openingPaidTotal,
        openingGrams,
        reason: '',
      }}
      saveChange={correctOpeningBalance}
    >
      <NumberField
        name="openingInstalments"
        label={t('closing.openingInstalments')}
      />
      <AmountField
        name="openingPaidTotal"
        label={t('closing.openingPaidTotal')}
      />
      {membership.type === 'goldWeight' && (
        <NumberField
          name="openingGrams"
          label={t('closing.openingGrams')}
          inputMode="decimal"
        />
      )}
      <ReasonField />
    </CorrectionForm>
  );
};

export const OpeningBalanceScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetMembershipQuery(route.params.membershipId);
  return (
    <QueryLoader query={query} title={t('closing.titles.OpeningBalance')}>
      {membership => <OpeningBalanceForm membership={membership} />}
    </QueryLoader>
  );
};
