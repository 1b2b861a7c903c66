import { formatShopPhone, normalizeShopPhone } from '../shopPhone.js';

test.each([
  ['90000 00001', '+919000000001'],
  ['9123400001', '+919123400001'],
  ['0452-234 5678', '+914522345678'],
  ['(044) 2345 6789', '+914423456789'],
  ['+91 11 2345 6789', '+911123456789'],
  ['+91 (0452) 2345678', '+914522345678'],
])('normalizes %s to %s', (text, expectedPhone) => {
  expect(normalizeShopPhone(text)).toBe(expectedPhone);
});

test.each([
  '2345678',
  '0452 234567',
  '0452 23456789',
  '+44 20 7946 0000',
  'shop',
])('rejects %s', text => {
  expect(normalizeShopPhone(text)).toBeNull();
});

test.each([
  ['+919000000001', '90000 00001'],
  ['+914522345678', '04522345678'],
])('formats %s as %s', (phone, expectedText) => {
  expect(formatShopPhone(phone)).toBe(expectedText);
});
