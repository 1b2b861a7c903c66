import {
  membershipExportSchema,
  paymentExportSchema,
} from '@ponthuli/domain/schemas/sheets.js';
import { setDayOfMonth } from '@ponthuli/domain/dates.js';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  ListRow,
  Notice,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { DateField, SwitchField } from '../../components/forms';
import { useShareWorkbook } from '../../features/importExport/useShareWorkbook';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useApiForm } from '../../hooks/useApiForm';
import { translateError } from '../../utils/messages';
import { getToday } from '../../utils/today';

const EXPORT_TYPES = {
  memberships: {
    icon: 'book-open-outline',
    schema: membershipExportSchema,
    getFileName: () => `passbooks-${getToday()}.xlsx`,
  },
  payments: {
    icon: 'cash',
    schema: paymentExportSchema,
    getFileName: ({ from, to }) => `payments-${from}-to-${to}.xlsx`,
  },
};

/** With the route parameter `date`, it opens on the payments of that day. */
export const ExportScreen = ({ route }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const shareWorkbook = useShareWorkbook();
  const date = route.params?.date;
  const today = getToday();
  const [exportType, setExportType] = useState(
    date ? 'payments' : 'memberships',
  );
  const { icon, schema, getFileName } = EXPORT_TYPES[exportType];
  const form = useApiForm({
    schema,
    defaultValues: {
      shopId,
      includeClosed: false,
      from: date ?? setDayOfMonth(today, 1),
      to: date ?? today,
    },
    onSubmit: params =>
      shareWorkbook({
        url: `/exports/${exportType}`,
        params,
        fileName: getFileName(params),
      }),
  });

  // Not a FormScreen: the options need no confirmation to be discarded.
  return (
    <FormProvider {...form}>
      <Screen
        title={t('exporting.title')}
        footer={
          <>
            {form.submitError && (
              <Notice tone="error" message={translateError(form.submitError)} />
            )}
            <Button
              icon="share-variant-outline"
              label={t('exporting.share')}
              requiresNetwork
              isLoading={form.formState.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <SegmentedControl
          options={Object.keys(EXPORT_TYPES).map(value => ({
            value,
            label: t(`exporting.${value}`),
          }))}
          value={exportType}
          onChange={setExportType}
        />
        <ListCard>
          <ListRow
            icon={icon}
            title={t(`exporting.${exportType}Title`)}
            subtitle={t(`exporting.${exportType}Help`)}
          />
        </ListCard>
        {exportType === 'payments' ? (
          <>
            <DateField
              name="from"
              label={t('exporting.from')}
              maximumDate={today}
            />
            <DateField
              name="to"
              label={t('exporting.to')}
              maximumDate={today}
            />
          </>
        ) : (
          <>
            <SwitchField
              name="includeClosed"
              label={t('exporting.includeClosed')}
            />
            <Notice
              icon="shield-lock-outline"
              message={t('exporting.privacy')}
            />
          </>
        )}
      </Screen>
    </FormProvider>
  );
};
