import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, QueryLoader } from '../../components/common';
import {
  AmountField,
  DateInput,
  Field,
  FormScreen,
} from '../../components/forms';
import { useGetGoldRatesQuery } from '../../features/goldRates/goldRatesApi';
import { useGoldRateForm } from '../../features/goldRates/useGoldRateForm';
import { useStaffRole } from '../../features/session/sessionHooks';
import { showSuccess } from '../../utils/messages';
import { getToday } from '../../utils/today';

export const GoldRateEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const [date, setDate] = useState(route.params?.date ?? getToday());
  const query = useGetGoldRatesQuery({ shopId, endDate: date, limit: 1 });
  const currentRate = query.currentData?.[0];

  const form = useGoldRateForm({
    shopId,
    date,
    currentRate,
    onSaved: () => {
      showSuccess(t('goldRates.saved', { date }));
      navigation.goBack();
    },
  });

  const renderForm = () => (
    <FormScreen
      form={form}
      title={t('goldRates.title')}
      submitLabel={t('goldRates.save')}
    >
      <Field label={t('goldRates.date')} error={form.formState.errors.date}>
        <DateInput
          label={t('goldRates.date')}
          value={date}
          maximumDate={getToday()}
          onChange={setDate}
        />
      </Field>
      <Card>
        <AmountField
          name="rate22k"
          label={t('goldRates.ratePerGram', { purity: '22K' })}
          autoFocus
          selectTextOnFocus
        />
        <AmountField
          name="rate24k"
          label={t('goldRates.ratePerGram', { purity: '24K' })}
          hint={t('goldRates.rate24kHint')}
          selectTextOnFocus
        />
      </Card>
      {currentRate && (
        <Notice
          tone="gold"
          message={t(
            currentRate.date === date
              ? 'goldRates.correctionNotice'
              : 'goldRates.prefillNotice',
            { date: currentRate.date },
          )}
        />
      )}
    </FormScreen>
  );

  return (
    <QueryLoader query={query} title={t('goldRates.title')}>
      {renderForm}
    </QueryLoader>
  );
};
