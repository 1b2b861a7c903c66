import { calculateGrams, multiplyAmount } from '@ponthuli/domain/money.js';
import {
  getEarliestPaymentDate,
  MANUAL_MODES,
} from '@ponthuli/domain/paymentRules.js';
import { countPayableInstalments } from '@ponthuli/domain/schedule.js';
import { amountSchema } from '@ponthuli/domain/schemas/fields.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PassbookCard } from '../../../components/cards/PassbookCard';
import { Button } from '../../../components/common';
import {
  AmountField,
  DateField,
  FormScreen,
  SelectField,
  TextField,
} from '../../../components/forms';
import { useRecordPaymentForm } from '../../../features/payments/useRecordPaymentForm';
import { useCanVerify } from '../../../features/payments/verificationHooks';
import { useStaffRole } from '../../../features/session/sessionHooks';
import { getToday } from '../../../utils/today';
import { InstalmentCountField } from './InstalmentCountField';
import { UpiQrButton } from './UpiQrButton';

const MODE_ICONS = {
  cash: 'cash',
  upiManual: 'cellphone',
  cardManual: 'credit-card-outline',
};

const describeAmountHint = (
  t,
  { type, minInstalment, shop },
  { amount, paymentDate },
) => {
  const rate =
    shop.goldRate?.date === paymentDate ? shop.goldRate.rate22k : null;
  if (type === 'goldWeight' && rate && amount > 0) {
    return t('payments.record.gramsHint', {
      grams: calculateGrams(amount, rate),
      rate,
    });
  }
  return minInstalment && t('payments.record.minimumHint', { minInstalment });
};

export const RecordPaymentForm = ({ membership }) => {
  const { t } = useTranslation();
  const { role } = useStaffRole();
  const canVerify = useCanVerify();
  const form = useRecordPaymentForm(membership);
  const values = useWatch({ control: form.control });
  const { shop, startDate } = membership;
  const today = getToday();
  const total = amountSchema.safeParse(values.amount).success
    ? multiplyAmount(values.amount, values.instalmentCount)
    : null;

  const modeOptions = MANUAL_MODES.map(mode => ({
    value: mode,
    label: t(`terms.paymentMode.${mode}`),
    icon: MODE_ICONS[mode],
  }));

  return (
    <FormScreen
      form={form}
      title={t('savings.recordPayment')}
      submitLabel={
        total
          ? t('payments.record.submit', { amount: total })
          : t('savings.recordPayment')
      }
      secondaryAction={
        canVerify(membership) && (
          <Button
            variant="outline"
            requiresNetwork
            disabled={form.formState.isSubmitting}
            label={t('payments.record.saveAndVerify')}
            onPress={() => form.submitForm({ shouldVerify: true })}
          />
        )
      }
    >
      <PassbookCard membership={membership} />
      <AmountField
        name="amount"
        label={t(
          values.instalmentCount > 1
            ? 'payments.record.amountPerInstalment'
            : 'payments.amount',
        )}
        hint={describeAmountHint(t, membership, values)}
      />
      <InstalmentCountField maxCount={countPayableInstalments(membership)} />
      <SelectField
        name="mode"
        label={t('payments.mode')}
        options={modeOptions}
      />
      {values.mode === 'upiManual' && shop.upiId && (
        <UpiQrButton shop={shop} amount={total} />
      )}
      <DateField
        name="paymentDate"
        label={t('payments.paidOn')}
        minimumDate={getEarliestPaymentDate({ role, startDate, today })}
        maximumDate={today}
      />
      <TextField
        name="reference"
        isOptional
        label={t('payments.reference')}
        placeholder={t('payments.record.referencePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
};
