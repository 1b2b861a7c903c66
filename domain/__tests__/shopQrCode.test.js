import { formatShopQrText, parseShopQrText } from '../shopQrCode.js';

test('a shop QR text parses to its code', () => {
  expect(parseShopQrText(formatShopQrText('K7M2QX'))).toBe('K7M2QX');
});

test.each([
  'upi://pay?pa=shop@example',
  'https://example.com/PONTHULI:K7M2QX',
  'PONTHULI:K7M2QX/../me',
  'K7M2QX',
  '',
])('"%s" is not a shop QR text', text => {
  expect(parseShopQrText(text)).toBeNull();
});
