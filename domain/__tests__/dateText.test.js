import { parseDateText } from '../dateText.js';

test.each([
  '05/08/2026',
  '5/8/26',
  '05-08-2026',
  '5.8.2026',
  '05-Aug-26',
  '5 AUGUST 2026',
  '5th Aug, 2026',
  'Aug 5, 2026',
  'Wednesday, 5 August 2026',
  '5 ஆகஸ்ட் 2026',
  '2026-08-05',
  '2026/8/5',
  '20260805',
  '05/08/2026 11:30 pm',
  '2026-08-05T00:00:00',
  '2026-08-04T18:30:00Z',
])('"%s" is 5 August 2026', text => {
  expect(parseDateText(text)).toBe('2026-08-05');
});

test.each([
  '08/25/2026',
  '31/02/2026',
  '5/8',
  '5/8/6',
  'Aug 2026',
  '5 Ju 2026',
  '05/08/2026?',
  'soon',
  '',
])('"%s" is not a date', text => {
  expect(parseDateText(text)).toBeNull();
});
