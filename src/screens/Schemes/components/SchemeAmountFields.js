import {
  AMOUNT_FIELDS_BY_TYPE,
  SCHEME_TYPES,
} from '@ponthuli/domain/schemas/schemes.js';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common';
import { AmountField, SelectField } from '../../../components/forms';
import { SCHEME_TYPE_ICONS } from '../../../features/schemes/describeScheme';

/** The scheme's type, and the one of instalment and minInstalment that it uses. */
export const SchemeAmountFields = () => {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const type = useWatch({ name: 'type' });
  const [amountField, setAmountField] = useState(
    getValues('minInstalment') ? 'minInstalment' : 'instalment',
  );
  const allowedFields = AMOUNT_FIELDS_BY_TYPE[type];

  const moveAmountToField = nextField => {
    const amount = getValues(amountField);
    setValue(amountField, null);
    setValue(nextField, amount, { shouldDirty: true });
    setAmountField(nextField);
  };

  const handleTypeChange = nextType => {
    const nextFields = AMOUNT_FIELDS_BY_TYPE[nextType];
    if (!nextFields.includes(amountField)) {
      moveAmountToField(nextFields[0]);
    }
  };

  return (
    <>
      <SelectField
        name="type"
        label={t('savings.schemeType')}
        hint={t(`schemes.typeHelp.${type}`)}
        options={SCHEME_TYPES.map(value => ({
          value,
          label: t(`terms.schemeType.${value}`),
          icon: SCHEME_TYPE_ICONS[value],
        }))}
        onChange={handleTypeChange}
      />
      {allowedFields.length > 1 && (
        <SegmentedControl
          options={allowedFields.map(value => ({
            value,
            label: t(`schemes.amountOption.${value}`),
          }))}
          value={amountField}
          onChange={moveAmountToField}
        />
      )}
      <AmountField
        key={amountField}
        name={amountField}
        label={t(`schemes.amountLabel.${amountField}`)}
      />
    </>
  );
};
