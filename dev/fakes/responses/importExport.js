export const IMPORT_LAYOUT = {
  sheetName: null,
  fileColumns: [
    { index: 0, header: 'Member', sample: 'Lakshmi R' },
    { index: 1, header: 'Phone', sample: '9000000201' },
    { index: 2, header: 'Plan', sample: 'Monthly 11' },
    { index: 3, header: 'Joined', sample: '04/09/2026' },
    { index: 4, header: 'Months paid', sample: '4' },
    { index: 5, header: 'Balance', sample: '4000' },
  ],
  columnMapping: {
    passbookNumber: null,
    name: 0,
    mobile: 1,
    scheme: 2,
    startDate: 3,
    instalmentsPaid: 4,
    paidTotal: null,
    grams: null,
    holderName: null,
    nomineeName: null,
    dueDay: null,
    address: null,
    status: null,
  },
};

export default {
  'POST /imports': {
    createdCount: 4,
    skippedCount: 0,
    paidTotal: 141500,
    gramsAccrued: 10.079,
    ...IMPORT_LAYOUT,
  },
};
