// A model of one gold membership, in integer paise and milligrams. It shares no code with
// the server. Each operation mutates the model and returns the expected HTTP outcome.

export const MONTHS = 3;

export const createModel = () => ({
  isClosed: false,
  ratesByDate: {},
  payments: [],
  billCount: 0,
});

const listVerified = ({ payments }) =>
  payments.filter(payment => payment.status === 'verified');

const countPendingManual = ({ payments }) =>
  payments.filter(({ status, isOnline }) => status === 'pending' && !isOnline)
    .length;

const getStatus = model => {
  if (model.isClosed) {
    return 'closed';
  }
  return listVerified(model).length === MONTHS ? 'completed' : 'active';
};

const getInstalmentError = (model, instalmentCount) => {
  if (getStatus(model) !== 'active') {
    return '409 MEMBERSHIP_NOT_ACTIVE';
  }
  const coveredCount = listVerified(model).length + countPendingManual(model);
  return coveredCount + instalmentCount > MONTHS
    ? '409 INSTALMENT_LIMIT_REACHED'
    : null;
};

const creditPayment = (model, payment, ratePaise) => {
  model.billCount += 1;
  Object.assign(payment, {
    status: 'verified',
    refundRequired: false,
    billSequence: model.billCount,
    milligrams: Math.round((payment.paise * 1000) / ratePaise),
  });
};

export const addPayments = (model, fields, instalmentCount) => {
  const ratePaise = model.ratesByDate[fields.date];
  const error = getInstalmentError(model, instalmentCount);
  if (error) {
    return error;
  }
  if (fields.isOnline && !ratePaise) {
    return '409 GOLD_RATE_REQUIRED';
  }
  for (let index = 0; index < instalmentCount; index += 1) {
    model.payments.push({
      ...fields,
      ratePaise,
      status: 'pending',
      refundRequired: false,
    });
  }
  return '201';
};

export const verifyPayment = (model, payment) => {
  if (payment.status !== 'pending') {
    return payment.status === 'verified' ? '200' : '409 PAYMENT_NOT_PENDING';
  }
  const error = payment.isOnline && getInstalmentError(model, 1);
  if (error) {
    return error;
  }
  const ratePaise = payment.ratePaise ?? model.ratesByDate[payment.date];
  if (!ratePaise) {
    return '409 GOLD_RATE_REQUIRED';
  }
  creditPayment(model, payment, ratePaise);
  return '200';
};

export const rejectPayment = (model, payment) => {
  if (payment.status !== 'pending') {
    return '409 PAYMENT_NOT_PENDING';
  }
  payment.status = 'rejected';
  return '200';
};

export const reversePayment = (model, payment) => {
  if (payment.status !== 'verified') {
    return '409 PAYMENT_NOT_VERIFIED';
  }
  if (model.isClosed) {
    return '409 MEMBERSHIP_CLOSED';
  }
  payment.status = 'reversed';
  return '200';
};

export const applyGatewayEvent = (model, payment, { status, paise }) => {
  if (payment.isCharged || payment.billSequence) {
    return '200';
  }
  if (status === 'succeeded') {
    payment.isCharged = true;
    if (paise === payment.paise && !getInstalmentError(model, 1)) {
      creditPayment(model, payment, payment.ratePaise);
    } else {
      Object.assign(payment, { status: 'pending', refundRequired: true });
    }
  } else if (payment.status === 'pending') {
    payment.status = 'failed';
  }
  return '200';
};

export const setGoldRate = (model, date, ratePaise) => {
  model.ratesByDate[date] = ratePaise;
  return '200';
};

export const closeMembership = model => {
  if (model.isClosed) {
    return '409 MEMBERSHIP_CLOSED';
  }
  if (countPendingManual(model) > 0) {
    return '409 PENDING_PAYMENTS_EXIST';
  }
  model.isClosed = true;
  return '200';
};

export const reopenMembership = model => {
  if (!model.isClosed) {
    return '409 MEMBERSHIP_NOT_CLOSED';
  }
  model.isClosed = false;
  return '200';
};

/** Returns the membership fields that the API must report. */
export const getExpectedTotals = model => {
  const payments = listVerified(model);
  const sumField = field =>
    payments.reduce((total, payment) => total + payment[field], 0);
  return {
    status: getStatus(model),
    instalmentsPaid: payments.length,
    paidTotal: sumField('paise') / 100,
    gramsAccrued: sumField('milligrams') / 1000,
  };
};
