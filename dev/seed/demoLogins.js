export const DEMO_LOGINS = {
  owner: {
    phone: '9000000001',
    name: 'Rajan K',
    description: 'Owner of both demo shops',
  },
  manager: { phone: '9000000002', name: 'Divya M', description: 'Manager' },
  collector: { phone: '9000000003', name: 'Selvam', description: 'Collector' },
  customer: {
    phone: '9000000004',
    name: 'Meena',
    description: 'Customer of both demo shops',
  },
};
