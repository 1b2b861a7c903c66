import { formatDate } from '@ponthuli/domain/format.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants';
import { useAdapters } from '../../context/AdaptersContext';
import { useLocale } from '../../hooks/useLocale';
import { getToday } from '../../utils/today';
import { AppText, Column, Icon, Touchable } from '../common';
import { getInputFrameStyle } from '../common/Input';
import { Field } from './Field';

/** A date input for use outside a form. value is YYYY-MM-DD or null. */
export const DateInput = ({
  label,
  value,
  onChange,
  isInvalid,
  minimumDate,
  maximumDate,
}) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  const describeValue = () => {
    if (!value) {
      return t('common.choose');
    }
    return value === getToday()
      ? t('common.todayDate', { date: value })
      : formatDate(value, locale);
  };

  const selectDate = date => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={describeValue()}
        onPress={() => setIsOpen(true)}
        style={getInputFrameStyle({ isInvalid })}
      >
        <Column fill>
          <AppText
            variant="input"
            color={value ? colors.text : colors.textSecondary}
          >
            {describeValue()}
          </AppText>
        </Column>
        <Icon name="calendar" color={colors.text} />
      </Touchable>
      {isOpen && (
        <DatePicker
          value={value ?? getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export const DateField = ({ name, label, hint, ...limits }) => {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <DateInput
        label={label}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
        {...limits}
      />
    </Field>
  );
};
