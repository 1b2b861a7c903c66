// Entities that several fake responses embed. Their dates assume that today is 8 January 2027.
export const createFakeId = index =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const USER = {
  id: createFakeId(1),
  phone: '+919000000004',
  name: 'Meena',
  city: null,
  locale: 'en',
  pushToken: null,
  createdAt: '2026-07-10T05:30:00.000Z',
  deletionRequestedAt: null,
  staffRoles: [],
  isPushEnabled: false,
};

const STAFF_USER_ID = createFakeId(2);

export const SHOP = {
  id: createFakeId(10),
  name: 'Test Jewels',
  code: 'K7M2QX',
  ownerId: STAFF_USER_ID,
  logoUrl: null,
  gstin: null,
  phone: '+919000000001',
  address: '12 Bazaar Street, Madurai',
  upiId: 'test.shop@example',
  onlinePayEnabled: true,
  createdAt: '2026-01-01T05:30:00.000Z',
  archivedAt: null,
  goldRate: { date: '2027-01-08', rate22k: 12000, rate24k: 13091 },
  paymentMethods: ['gateway', 'upi'],
};

export const createStaffUser = role => ({
  ...USER,
  id: STAFF_USER_ID,
  phone: '+919000000001',
  name: 'Rajan',
  staffRoles: [
    {
      id: createFakeId(11),
      shopId: SHOP.id,
      userId: STAFF_USER_ID,
      role,
      status: 'active',
      shopName: SHOP.name,
      shopCode: SHOP.code,
      shopLogoUrl: null,
    },
  ],
});

const TERMS = {
  type: 'fixedAmount',
  instalment: 1000,
  minInstalment: null,
  months: 11,
  bonusRule: 'The shop adds the 12th month',
  bonusPercent: 100,
};

export const SCHEME = {
  id: createFakeId(20),
  shopId: SHOP.id,
  name: 'Monthly 11',
  status: 'active',
  ...TERMS,
};

export const MEMBERSHIP = {
  id: createFakeId(30),
  shopId: SHOP.id,
  customerId: USER.id,
  schemeId: SCHEME.id,
  status: 'active',
  passbookNumber: '1042',
  holderName: 'Meena',
  nomineeName: null,
  rejectReason: null,
  startDate: '2026-12-10',
  dueDay: 10,
  schemeName: SCHEME.name,
  ...TERMS,
  openingPaidTotal: 0,
  openingGrams: 0,
  openingInstalments: 0,
  paidTotal: 1000,
  gramsAccrued: 0,
  instalmentsPaid: 1,
  instalmentsPending: 0,
  lastPaidAmount: 1000,
  nextDueDate: '2027-01-10',
  maturityDate: '2027-11-10',
};

export const BILL = {
  id: createFakeId(50),
  paymentId: createFakeId(40),
  number: 'K7M2QX-2026-0412',
  fileUrl: `/bills/${createFakeId(50)}/file`,
  issuedAt: '2026-12-10T12:00:00.000Z',
  cancelledAt: null,
  instalmentNumber: 1,
  paidTotal: 1000,
  gramsAccrued: 0,
  shopName: SHOP.name,
  shopAddress: SHOP.address,
  shopPhone: SHOP.phone,
  shopGstin: null,
};

export const PAYMENT = {
  id: BILL.paymentId,
  membershipId: MEMBERSHIP.id,
  shopId: SHOP.id,
  amount: 1000,
  mode: 'cash',
  status: 'verified',
  paymentDate: '2026-12-10',
  reference: null,
  rejectReason: null,
  reverseReason: null,
  rateAtPayment: null,
  grams: null,
  orderId: null,
  checkoutUrl: null,
  refundRequired: false,
  isPaidByCustomer: false,
  recordedBy: createFakeId(3),
  verifiedBy: STAFF_USER_ID,
  createdAt: '2026-12-10T10:42:00.000Z',
  verifiedAt: BILL.issuedAt,
  customerId: USER.id,
  holderName: MEMBERSHIP.holderName,
  passbookNumber: MEMBERSHIP.passbookNumber,
  schemeName: SCHEME.name,
  months: SCHEME.months,
  recordedByName: 'Selvam',
  bill: BILL,
};

export const PENDING_PAYMENT = {
  ...PAYMENT,
  id: createFakeId(41),
  status: 'pending',
  paymentDate: '2027-01-08',
  createdAt: '2027-01-08T05:00:00.000Z',
  verifiedBy: null,
  verifiedAt: null,
  bill: null,
};

export const MEMBERSHIP_DETAIL = {
  ...MEMBERSHIP,
  customerPhone: USER.phone,
  settlement: null,
  corrections: [],
  payments: [PAYMENT],
  shop: SHOP,
};
