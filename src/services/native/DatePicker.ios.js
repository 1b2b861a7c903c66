import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../components/modals/Dialog';
import { colors } from '../../constants';
import { buildPickerDates, clampDate, formatLocalDate } from './pickerDates';

// The iOS picker is a plain view that reports every change, so a Dialog confirms the date.
export const DatePicker = ({ onSelect, onDismiss, ...dates }) => {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(clampDate(dates));

  return (
    <Dialog
      icon="calendar"
      title={t('common.chooseDate')}
      confirmLabel={t('common.done')}
      onConfirm={() => onSelect(selectedDate)}
      onCancel={onDismiss}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        locale={`${i18n.language}-IN`}
        accentColor={colors.teal}
        {...buildPickerDates({ ...dates, value: selectedDate })}
        onValueChange={(_event, date) => setSelectedDate(formatLocalDate(date))}
        style={styles.calendar}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
