import { readdirSync, readFileSync } from 'node:fs';
import messages from '@ponthuli/domain/locales/en/messages.json';
import { NOTIFICATION_TYPES } from '../features/notifications/notificationTypes';

// A type is a `type` property, or the second argument of buildMembershipNotification.
const TYPE_PATTERN =
  /(?:\b(?:type|notificationType): |buildMembershipNotification\([^';]+,\s+)'(\w+)'/g;

const listServerTypes = () => {
  const source = readdirSync('server/src', { recursive: true })
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(`server/src/${path}`, 'utf8'))
    .filter(text => text.includes('/createNotifications.js'))
    .join('\n');
  return new Set(Array.from(source.matchAll(TYPE_PATTERN), match => match[1]));
};

test('the types that the server creates are exactly those with a message, and broadcast', () => {
  expect(listServerTypes()).toEqual(
    new Set([...Object.keys(messages), 'broadcast']),
  );
});

test('each type that the server creates has an icon and a screen', () => {
  expect(listServerTypes()).toEqual(new Set(Object.keys(NOTIFICATION_TYPES)));
});
