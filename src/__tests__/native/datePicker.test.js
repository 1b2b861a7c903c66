import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../locales';
import { DatePicker } from '../../services/native/DatePicker';
import { describePlatform } from './describePlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../../hooks/useIsOffline', () => ({ useIsOffline: () => false }));

// new Date(year, monthIndex, ...) is in the time zone of the process, like the picker's values.
const LOCAL_DATES = {
  value: new Date(2027, 0, 15, 12),
  minimumDate: new Date(2027, 0, 1),
  maximumDate: new Date(2027, 0, 31, 23, 59, 59, 999),
};

const onSelect = jest.fn();
const onDismiss = jest.fn();

const buildPicker = props => (
  <I18nextProvider i18n={i18n}>
    <DatePicker
      value="2027-01-15"
      minimumDate="2027-01-01"
      maximumDate="2027-01-31"
      onSelect={onSelect}
      onDismiss={onDismiss}
      {...props}
    />
  </I18nextProvider>
);

beforeEach(() => jest.clearAllMocks());

describePlatform('android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens the dialog with local dates', () => {
    render(buildPicker());

    expect(getDialogOptions()).toMatchObject({ mode: 'date', ...LOCAL_DATES });
  });

  test('passes no limit for a null limit', () => {
    render(buildPicker({ minimumDate: null }));

    expect(getDialogOptions().minimumDate).toBeUndefined();
  });

  test.each([0, 23])('selects the local calendar date at hour %i', hour => {
    render(buildPicker());

    getDialogOptions().onValueChange({}, new Date(2027, 0, 20, hour));

    expect(onSelect.mock.calls).toEqual([['2027-01-20']]);
  });

  test.each(['onDismiss', 'onError'])('%s closes the picker', eventName => {
    render(buildPicker());

    getDialogOptions()[eventName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when a callback changes', () => {
    render(buildPicker());

    screen.rerender(buildPicker({ onSelect: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describePlatform('ios', () => {
  const getCalendarProps = () => DateTimePicker.mock.lastCall[0];

  test('shows a calendar with local dates', () => {
    render(buildPicker());

    expect(getCalendarProps()).toMatchObject({
      mode: 'date',
      display: 'inline',
      locale: 'en-IN',
      ...LOCAL_DATES,
    });
  });

  test.each([0, 23])('Done selects the local date at hour %i', hour => {
    render(buildPicker());

    act(() =>
      getCalendarProps().onValueChange({}, new Date(2027, 0, 20, hour)),
    );
    fireEvent.press(screen.getByText('Done'));

    expect(onSelect.mock.calls).toEqual([['2027-01-20']]);
  });

  test.each([
    ['2026-12-25', '2027-01-01'],
    ['2027-02-10', '2027-01-31'],
  ])('Done limits the initial value %s to %s', (value, expectedDate) => {
    render(buildPicker({ value }));

    fireEvent.press(screen.getByText('Done'));

    expect(onSelect).toHaveBeenCalledWith(expectedDate);
  });

  test('Cancel closes the picker without a selection', () => {
    render(buildPicker());

    fireEvent.press(screen.getByText('Cancel'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });
});
