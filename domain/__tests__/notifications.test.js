import { renderNotification } from '../notifications.js';

test('a scheme name that looks like a template stays literal text', () => {
  const notification = {
    type: 'membershipRejected',
    parameters: { schemeName: '<b>A&B</b> $t(terms.role.owner)' },
  };

  expect(renderNotification(notification, 'en').body).toBe(
    'The shop did not approve your request to join <b>A&B</b> $t(terms.role.owner).',
  );
});

test('an unknown type keeps the text that came with it', () => {
  const notification = {
    type: 'newType',
    parameters: {},
    title: 'Title',
    body: 'Body',
  };

  expect(renderNotification(notification, 'ta')).toEqual({
    title: 'Title',
    body: 'Body',
  });
});
