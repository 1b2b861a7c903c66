import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { buildPickerDates, clampDate, formatLocalDate } from './pickerDates';

// The library's component resets the selection whenever a callback prop changes, so this
// opens the dialog once through the imperative API.
export const DatePicker = ({ onSelect, onDismiss, ...dates }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      ...buildPickerDates({ ...dates, value: clampDate(dates) }),
      onValueChange: (_event, date) => onSelect(formatLocalDate(date)),
      onDismiss,
      onError: () => onDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};
