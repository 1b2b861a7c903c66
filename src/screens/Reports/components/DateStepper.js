import { addDays } from '@ponthuli/domain/dates.js';
import { formatDate, formatWeekday } from '@ponthuli/domain/format.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  IconButton,
  Touchable,
} from '../../../components/common';
import { getInputFrameStyle } from '../../../components/common/Input';
import { spacing } from '../../../constants';
import { useAdapters } from '../../../context/AdaptersContext';
import { useLocale } from '../../../hooks/useLocale';
import { getToday } from '../../../utils/today';

export const DateStepper = ({ date, onChange }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { DatePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  // No-break spaces make a narrow screen wrap after the weekday.
  const dateText = formatDate(date, locale).replace(/ /g, '\u00a0');

  return (
    <View style={[getInputFrameStyle({}), styles.stepper]}>
      <IconButton
        icon="chevron-left"
        label={t('reports.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        accessibilityHint={t('common.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}
      >
        <Icon name="calendar" size={20} />
        <AppText weight="bold" align="center">
          {`${formatWeekday(date, locale)}, ${dateText}`}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('reports.nextDay')}
        disabled={date >= getToday()}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          value={date}
          maximumDate={getToday()}
          onDismiss={closePicker}
          onSelect={selectedDate => {
            closePicker();
            onChange(selectedDate);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { gap: 0, paddingHorizontal: 0 },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
