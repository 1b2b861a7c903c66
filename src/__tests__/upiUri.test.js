import { buildUpiUri } from '../features/pay/upiUri';

test('the UPI URI has the payee and the amount with two decimals', () => {
  expect(
    buildUpiUri({ name: 'Test Jewels', upiId: 'test.shop@example' }, 1500.5),
  ).toBe('upi://pay?pa=test.shop@example&pn=Test%20Jewels&am=1500.50&cu=INR');
});

test.each([
  ['A&am=1', '&pn=A%20am%201&'],
  ['தங்க மாளிகை', '&pn=shop%40example&'],
])('the shop name %s gives %s', (name, expectedParameter) => {
  expect(buildUpiUri({ name, upiId: 'shop@example' }, 1000)).toContain(
    expectedParameter,
  );
});
