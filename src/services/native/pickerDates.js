import moment from 'moment';

// The native pickers show a Date in the phone's time zone, so both conversions use that zone.
const DATE_FORMAT = 'YYYY-MM-DD';

const parseLocalDate = date => moment(date, DATE_FORMAT);

export const formatLocalDate = localDate =>
  moment(localDate).format(DATE_FORMAT);

/** Converts YYYY-MM-DD props to the Date props of the native picker. */
export const buildPickerDates = ({ value, minimumDate, maximumDate }) => ({
  // Noon exists on every day. Midnight can be skipped by daylight saving time.
  value: parseLocalDate(value).hour(12).toDate(),
  minimumDate: minimumDate ? parseLocalDate(minimumDate).toDate() : undefined,
  maximumDate: maximumDate
    ? parseLocalDate(maximumDate).endOf('day').toDate()
    : undefined,
});

export const clampDate = ({ value, minimumDate, maximumDate }) => {
  if (minimumDate && value < minimumDate) {
    return minimumDate;
  }
  return maximumDate && value > maximumDate ? maximumDate : value;
};
