import { normalizePhone } from '../phone.js';

test.each([
  '9123400001',
  '919123400001',
  '+91 91234 00001',
  '091234-00001',
  '(+91) 91234–00001',
  '\u202a+91 91234\u00a000001\u202c',
])('normalizePhone accepts %j', text => {
  expect(normalizePhone(text)).toBe('+919123400001');
});

test.each([
  '+91900000000012',
  '900000001',
  '5000000001',
  '+19000000001',
  '90000000011',
  '',
])('normalizePhone rejects %j', text => {
  expect(normalizePhone(text)).toBeNull();
});
