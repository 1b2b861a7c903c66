import {
  calculateRate24k,
  findLargeRateChange,
} from '@ponthuli/domain/goldRate.js';
import { goldRateSchema } from '@ponthuli/domain/schemas/goldRates.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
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
  const [setGoldRate] = useSetGoldRateMutation();

  const getConfirmation = goldRate => {
    const largeChange =
      currentRate && findLargeRateChange(currentRate, goldRate);
    return (
      largeChange && {
        icon: 'alert-outline',
        title: t('goldRates.largeChange.title'),
        message: t('goldRates.largeChange.message', largeChange),
        confirmLabel: t('goldRates.largeChange.confirm'),
        cancelLabel: t('common.edit'),
      }
    );
  };

  const form = useApiForm({
    schema: goldRateSchema,
    values: {
      shopId,
      date,
      rate22k: currentRate?.rate22k ?? null,
      rate24k: currentRate?.rate24k ?? null,
    },
    getConfirmation,
    onSubmit: async goldRate => {
      await setGoldRate(goldRate).unwrap();
      onSaved();
    },
  });
  useRate24kPrefill(form);
  return form;
};
