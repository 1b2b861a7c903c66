import { randomUUID } from 'node:crypto';
import { addDays, addMonths } from '@ponthuli/domain/dates.js';
import { normalizePhone } from '@ponthuli/domain/phone.js';
import { listDueDates } from '@ponthuli/domain/schedule.js';
import { addCustomer } from '../../server/src/features/customers/saveCustomer.js';
import { enrolCustomer } from '../../server/src/features/enrolment/createMembership.js';
import { recordPayments } from '../../server/src/features/payments/recordPayments.js';
import { verifyPaymentsAsStaff } from '../../server/src/features/payments/verifyPayments.js';
import { hashText } from '../../server/src/hash.js';
import { createContextOnDate } from './seedClock.js';

const MODE_CYCLE = ['cash', 'upiManual', 'cash', 'cash', 'cardManual'];

const enrolPassbook = async (context, { actors, schemes }, passbook) => {
  const { phone, name, holderName, startMonthsAgo, dayOffset = 0 } = passbook;
  const startDate = addMonths(
    addDays(context.clock.getToday(), dayOffset),
    -startMonthsAgo,
  );
  const startContext = createContextOnDate(context, startDate);
  const customer = await addCustomer(startContext, actors.owner, {
    phone: normalizePhone(phone),
    name,
  });
  return enrolCustomer(startContext, actors.owner, schemes[passbook.scheme], {
    customerId: customer.id,
    holderName,
  });
};

const listPlannedPayments = (membership, passbook, today) => {
  const payment = {
    membershipId: membership.id,
    amount: passbook.amount ?? membership.instalment,
  };
  const payments = listDueDates(membership)
    .slice(0, passbook.paidCount)
    .map((date, index) => ({
      ...payment,
      date,
      mode: MODE_CYCLE[index % MODE_CYCLE.length],
      status: 'verified',
    }));
  if (passbook.todayPayment) {
    payments.push({
      ...payment,
      date: today,
      mode: passbook.todayMode ?? 'cash',
      status: passbook.todayPayment,
    });
  }
  return payments;
};

const seedPayment = async (context, actors, { date, status, ...input }) => {
  const paymentContext = createContextOnDate(context, date);
  const key = randomUUID();
  const idempotency = {
    userId: actors.collector.userId,
    key,
    requestHash: hashText(key),
  };
  const [payment] = await recordPayments(
    paymentContext,
    actors.collector,
    input,
    idempotency,
  );
  if (status === 'verified') {
    await verifyPaymentsAsStaff(paymentContext, actors.manager, {
      paymentIds: [payment.id],
    });
  }
};

export const seedPassbooks = async (context, shop, passbooks) => {
  const payments = [];
  for (const passbook of passbooks) {
    const membership = await enrolPassbook(context, shop, passbook);
    payments.push(
      ...listPlannedPayments(membership, passbook, context.clock.getToday()),
    );
  }
  // Date order makes bill numbers rise with time.
  payments.sort((first, second) => first.date.localeCompare(second.date));
  for (const payment of payments) {
    await seedPayment(context, shop.actors, payment);
  }
};
