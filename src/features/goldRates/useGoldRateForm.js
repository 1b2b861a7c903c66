import {
  calculateRate24k,
  findLargeRateChange,
} from '@ponthuli/domain/goldRate.js';
import { goldRateSchema } from '@ponthuli/domain/schemas/goldRates.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { useApiForm } from '../../hooks/useApiForm';
import { useSetGoldRateMutation } from './goldRatesApi';

/** Recalculates rate24k whenever the user edits rate22k. */
const useRate24kPrefill = ({ watch, setValue }) =>
  useEffect(() => {
    const subscription = watch(({ rate22k }, { name, type }) => {
      if (name === 'rate22k' && type === 'change' && rate22k > 0) {
        setValue('rate24k', calculateRate24k(rate22k), { shouldDirty: true });
      }
    });
    return () => subscription.unsubscribe();
  }, [watch, setValue]);

/** currentRate is the rate of date, else the previous one, else undefined. */
export const useGoldRateForm = ({ shopId, date, currentRate, onSaved }) => {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const [setGoldRate] = useSetGoldRateMutation();

  const confirmLargeChange = change =>
    confirmAction({
      icon: 'alert-outline',
      title: t('goldRates.largeChange.title'),
      message: t('goldRates.largeChange.message', change),
      confirmLabel: t('goldRates.largeChange.confirm'),
      cancelLabel: t('common.edit'),
    });

  const form = useApiForm({
    schema: goldRateSchema,
    values: {
      shopId,
      date,
      rate22k: currentRate?.rate22k ?? null,
      rate24k: currentRate?.rate24k ?? null,
    },
    onSubmit: async goldRate => {
      const largeChange =
        currentRate && findLargeRateChange(currentRate, goldRate);
      if (largeChange && !(await confirmLargeChange(largeChange))) {
        form.setError(largeChange.field, { message: 'INVALID_VALUE' });
        return;
      }
      await setGoldRate(goldRate).unwrap();
      onSaved();
    },
  });
  useRate24kPrefill(form);
  return form;
};
