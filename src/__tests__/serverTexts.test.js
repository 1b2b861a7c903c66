// The server sends audit actions and import errors as codes, which the app turns into sentences.
import { readdirSync, readFileSync } from 'node:fs';
import { AUDIT_CATEGORIES } from '@ponthuli/domain/auditCategories.js';
import { AUDIT_EVENT } from '../../dev/fakes/responses/audit';
import {
  describeAuditAction,
  describeAuditActor,
} from '../features/audit/describeAuditEvent';
import { i18n } from '../locales';

const t = i18n.getFixedT('en');

const listStringLiterals = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter(path => path.endsWith('.js'))
    .flatMap(
      path => readFileSync(`${directory}/${path}`, 'utf8').match(pattern) ?? [],
    )
    .map(literal => literal.slice(1, -1));

// An action has the form "<entity>.<pastTenseVerb>".
const auditActions = listStringLiterals(
  'server/src/features',
  /'[a-zA-Z]{3,}\.([a-zA-Z]+ed|set|sent)'/g,
);

test('every audit action has a sentence', () => {
  expect(
    auditActions.filter(action => !i18n.exists(`audit.actions.${action}`)),
  ).toEqual([]);
});

test('the server writes every action of the audit categories', () => {
  expect(auditActions).toEqual(
    expect.arrayContaining(Object.values(AUDIT_CATEGORIES).flat()),
  );
});

test('every import error code has a sentence', () => {
  const codes = listStringLiterals(
    'server/src/features/imports',
    /'(?!ERR_|ABORT_ERR)[A-Z]+(_[A-Z0-9]+)+'/g,
  );

  expect(
    codes.filter(
      code =>
        !i18n.exists([
          `imports.rowErrors.${code}`,
          `validation.${code}`,
          `errors.${code}`,
        ]),
    ),
  ).toEqual([]);
});

test.each([
  [
    'Verified ₹5,000 (UPI) as 0.400 g on passbook 41',
    'payment.verified',
    { amount: 5000, mode: 'upiManual', grams: 0.4 },
  ],
  [
    'Reversed ₹5,000 (UPI) on passbook 41',
    'payment.reversed',
    { amount: 5000, mode: 'upiManual', grams: 0.4 },
  ],
  [
    'Closed passbook 41 with a refund: ₹3,000 paid, ₹0 bonus',
    'membership.closed',
    { settlementType: 'refund', paidTotal: 3000, bonusAmount: 0 },
  ],
  [
    'Edited passbook 41: due day 5 (was 8)',
    'membership.edited',
    { changedFields: ['dueDay'], dueDay: 5, previousDueDay: 8 },
  ],
  [
    "Changed the shop's settings, including its UPI ID",
    'shop.edited',
    { changedFields: ['name', 'upiId'] },
  ],
  [
    'Changed the gold rate for 8 Jan: 22K ₹12,100 (was ₹12,000), 24K ₹13,200 (was ₹13,000)',
    'goldRate.set',
    {
      date: '2027-01-08',
      rate22k: 12100,
      rate24k: 13200,
      previousRate22k: 12000,
      previousRate24k: 13000,
    },
  ],
])('an audit event reads "%s"', (expectedSentence, action, details) => {
  expect(describeAuditAction({ ...AUDIT_EVENT, action, details }, t)).toBe(
    expectedSentence,
  );
});

test.each([
  ['Automatic', { actorId: null }],
  ['Deleted user', {}],
  ['90000 00201', { action: 'staff.declined', staffPhone: '+919000000201' }],
])('an actor with no name reads "%s"', (expectedActor, fields) => {
  expect(
    describeAuditActor({ ...AUDIT_EVENT, actorName: null, ...fields }, t),
  ).toBe(expectedActor);
});
