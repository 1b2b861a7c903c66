import { closeMembershipSchema } from '@ponthuli/domain/schemas/closing.js';
import {
  calculateSettlementBonus,
  SETTLEMENT_TYPES,
} from '@ponthuli/domain/settlement.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PassbookCard } from '../../components/cards/PassbookCard';
import {
  Button,
  Notice,
  QueryLoader,
  SegmentedControl,
} from '../../components/common';
import { AmountField, FormScreen, TextField } from '../../components/forms';
import { useCloseMembershipMutation } from '../../features/closing/closingApi';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import { useApiForm } from '../../hooks/useApiForm';
import { showSuccess } from '../../utils/messages';
import { getToday } from '../../utils/today';
import { SettlementCard } from './components/SettlementCard';

const formSchema = closeMembershipSchema.pick({
  bonusAmount: true,
  invoiceNumber: true,
  note: true,
});

const CloseMembershipForm = ({ membership }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [closeMembership] = useCloseMembershipMutation();
  const [settlementType, setSettlementType] = useState('redemption');
  const {
    id: membershipId,
    holderName,
    paidTotal,
    gramsAccrued,
    shop,
  } = membership;
  const standardBonus = calculateSettlementBonus(
    membership,
    settlementType,
    getToday(),
  );
  const isGold = membership.type === 'goldWeight';
  const rate22k =
    isGold && shop.goldRate?.date === getToday() ? shop.goldRate.rate22k : null;

  const form = useApiForm({
    schema: formSchema,
    defaultValues: { bonusAmount: standardBonus, invoiceNumber: '', note: '' },
    getConfirmation: () => ({
      title: t('closing.confirmTitle', { holderName }),
      message: t('closing.confirmMessage'),
      confirmLabel: t('closing.titles.CloseMembership'),
      isDestructive: true,
    }),
    onSubmit: async values => {
      await closeMembership({
        ...values,
        membershipId,
        settlementType,
        expectedPaidTotal: paidTotal,
      }).unwrap();
      showSuccess(t('closing.closed'));
      navigation.goBack();
    },
  });
  const { setValue } = form;
  useEffect(() => {
    setValue('bonusAmount', standardBonus);
  }, [setValue, standardBonus]);
  const bonusAmount = form.watch('bonusAmount') || 0;

  return (
    <FormScreen
      form={form}
      title={t('closing.titles.CloseMembership')}
      submitLabel={t('closing.titles.CloseMembership')}
    >
      <PassbookCard membership={membership} />
      {membership.instalmentsPending > 0 && (
        <Notice tone="warning" message={t('errors.PENDING_PAYMENTS_EXIST')} />
      )}
      <SegmentedControl
        options={SETTLEMENT_TYPES.map(value => ({
          value,
          label: t(`terms.settlementType.${value}`),
        }))}
        value={settlementType}
        onChange={setSettlementType}
      />
      <SettlementCard
        settlement={{
          settlementType,
          paidTotal,
          gramsAccrued,
          rate22k,
          bonusAmount,
        }}
      />
      {isGold && !rate22k && (
        <Button
          variant="outline"
          label={t('closing.setRate')}
          onPress={() => navigation.navigate('GoldRateEditor')}
        />
      )}
      <AmountField
        name="bonusAmount"
        label={t('closing.bonus')}
        hint={t('closing.bonusHint', { date: membership.maturityDate })}
      />
      <TextField
        name="note"
        label={t('closing.note')}
        hint={t('closing.visibleToCustomer')}
        isOptional={bonusAmount === standardBonus}
      />
      <TextField
        name="invoiceNumber"
        label={t('closing.invoiceNumber')}
        isOptional
        autoCapitalize="characters"
      />
    </FormScreen>
  );
};

export const CloseMembershipScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetMembershipQuery(route.params.membershipId);
  return (
    <QueryLoader query={query} title={t('closing.titles.CloseMembership')}>
      {membership => <CloseMembershipForm membership={membership} />}
    </QueryLoader>
  );
};
