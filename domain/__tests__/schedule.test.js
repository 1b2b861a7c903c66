import {
  countOverdueInstalments,
  deriveSchedule,
  getDefaultDueDay,
  getDueDate,
} from '../schedule.js';

const buildMembership = fields => ({
  type: 'fixedAmount',
  instalment: 1000,
  months: 11,
  status: 'active',
  startDate: '2027-01-31',
  dueDay: 28,
  instalmentsPaid: 0,
  instalmentsPending: 0,
  paidTotal: 0,
  ...fields,
});

test('the default dueDay is capped at 28', () => {
  expect(getDefaultDueDay('2027-01-31')).toBe(28);
});

test.each([
  [1, '2027-01-31'],
  [2, '2027-02-28'],
  [3, '2027-03-28'],
])('instalment %i is due on %s', (instalmentNumber, expectedDate) => {
  expect(getDueDate(buildMembership(), instalmentNumber)).toBe(expectedDate);
});

test('nextDueDate skips instalments that pending payments cover', () => {
  const membership = buildMembership({
    instalmentsPaid: 1,
    paidTotal: 1000,
    instalmentsPending: 1,
  });

  expect(deriveSchedule(membership, '2027-01-31').nextDueDate).toBe(
    '2027-03-28',
  );
});

test('a closed membership has no nextDueDate', () => {
  expect(
    deriveSchedule(buildMembership({ status: 'closed' }), null),
  ).toMatchObject({ status: 'closed', nextDueDate: null });
});

test('a fixed membership completes when paidTotal reaches months × instalment', () => {
  const membership = buildMembership({ instalmentsPaid: 10, paidTotal: 11000 });

  expect(deriveSchedule(membership, null).status).toBe('completed');
});

test('a completed membership with an unpaid instalment returns to active', () => {
  const membership = buildMembership({
    status: 'completed',
    instalmentsPaid: 10,
    paidTotal: 10000,
  });

  expect(deriveSchedule(membership, null).status).toBe('active');
});

test.each([
  ['2027-03-01', '2027-12-31'],
  ['2028-02-10', '2028-03-10'],
])(
  'a final payment on %s gives maturityDate %s',
  (finalPaymentDate, expectedDate) => {
    const membership = buildMembership({
      instalmentsPaid: 11,
      paidTotal: 11000,
    });

    expect(deriveSchedule(membership, finalPaymentDate).maturityDate).toBe(
      expectedDate,
    );
  },
);

test.each([
  ['2027-01-31', 0],
  ['2027-02-01', 1],
  ['2027-03-01', 2],
  ['2030-01-01', 11],
])(
  'on %s an unpaid membership has %i overdue instalments',
  (today, expectedCount) => {
    expect(countOverdueInstalments(buildMembership(), today)).toBe(
      expectedCount,
    );
  },
);
