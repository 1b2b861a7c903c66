import { createFakeId, MEMBERSHIP } from './entities.js';

export const AUDIT_EVENT = {
  id: '1',
  action: 'payment.recorded',
  entityId: createFakeId(900),
  details: {
    membershipId: MEMBERSHIP.id,
    amount: 1000,
    mode: 'cash',
    paymentDate: '2027-01-08',
  },
  createdAt: '2027-01-08T05:30:00.000Z',
  actorId: createFakeId(901),
  actorName: 'Selvam',
  membershipId: MEMBERSHIP.id,
  passbookNumber: '41',
  subjectName: 'Meena',
  staffPhone: null,
};

export default {
  'GET /audit-events': { items: [AUDIT_EVENT], nextCursor: null },
};
