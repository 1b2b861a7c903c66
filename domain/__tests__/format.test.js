import { toBusinessDate } from '../dates.js';
import { formatDate, formatGrams, formatTime, getInitials } from '../format.js';

test.each([
  ['2027-03-09T18:29:59Z', '2027-03-09'],
  ['2027-03-09T19:00:00Z', '2027-03-10'],
])('the business date of %s is %s', (timestamp, expectedDate) => {
  expect(toBusinessDate(timestamp)).toBe(expectedDate);
});

test.each([
  ['en', '8 Jan 2027'],
  ['ta', '8 ஜன 2027'],
])('formatDate uses Latin digits in locale %s', (locale, expected) => {
  expect(formatDate('2027-01-08', locale)).toBe(expected);
});

test.each([
  ['en', '4:12 pm'],
  ['ta', 'மாலை 4:12'],
])('formatTime shows India time in locale %s', (locale, expected) => {
  expect(formatTime('2027-01-08T10:42:00Z', locale)).toBe(expected);
});

test('formatGrams pads to 3 decimals', () => {
  expect(formatGrams(1.25, 'en')).toBe('1.250 g');
});

test.each([
  ['priya k', 'PK'],
  ['Sri Meenakshi Jewellers', 'SM'],
  ['கௌரி ச', 'கௌ'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
