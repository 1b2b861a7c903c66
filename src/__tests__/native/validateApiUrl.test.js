import { validateApiUrl } from '../../services/native/validateApiUrl';

test('a release build accepts an HTTPS URL', () => {
  expect(validateApiUrl('https://api.test', { isDevelopment: false })).toBe(
    'https://api.test',
  );
});

test.each(['http://api.test', 'api.test', undefined])(
  'a release build rejects %s',
  apiUrl => {
    expect(() => validateApiUrl(apiUrl, { isDevelopment: false })).toThrow(
      'EXPO_PUBLIC_API_URL must start with https://,',
    );
  },
);

test('a development build accepts an HTTP URL', () => {
  expect(validateApiUrl('http://localhost:4000', { isDevelopment: true })).toBe(
    'http://localhost:4000',
  );
});
