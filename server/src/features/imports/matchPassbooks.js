import { groupBy } from './groupBy.js';
import { createMatchKey } from './parser/cellText.js';

/** The passbook field to compare for each import column. */
const COMPARED_FIELDS = {
  mobile: 'phone',
  scheme: 'schemeId',
  instalmentsPaid: 'instalmentsPaid',
  paidTotal: 'paidTotal',
  grams: 'grams',
};

// A spreadsheet drops leading zeros when it saves a CSV file again.
const createNumberKey = ({ passbookNumber }) =>
  createMatchKey(passbookNumber).replace(/^0+/, '');

// It contains spaces, so it never equals a number key.
const createHolderKey = ({ holderName, schemeId, startDate }) =>
  `${createMatchKey(holderName)} ${schemeId} ${startDate}`;

// Namesakes who joined on one day have different mobile numbers.
const createRowKey = passbook =>
  `${createHolderKey(passbook)} ${passbook.phone}`;

/** Lists an error for each row that describes the same passbook as another row of the file. */
export const listDuplicateErrors = passbooks => {
  const numbered = passbooks.filter(({ passbookNumber }) => passbookNumber);
  const unnumbered = passbooks.filter(({ passbookNumber }) => !passbookNumber);
  const rowsByNumber = groupBy(numbered, createNumberKey);
  const rowsByHolder = groupBy([...numbered, ...unnumbered], createRowKey);

  return passbooks.flatMap(passbook => {
    const { rowNumber, passbookNumber, holderName } = passbook;
    const [original] = passbookNumber
      ? rowsByNumber.get(createNumberKey(passbook))
      : rowsByHolder.get(createRowKey(passbook));
    if (original === passbook) {
      return [];
    }
    return {
      rowNumber,
      column: passbookNumber ? 'passbookNumber' : 'name',
      code: 'DUPLICATE_ROW',
      value: passbookNumber ?? holderName,
      otherRowNumber: original.rowNumber,
    };
  });
};

const listDifferences = (passbook, membership) =>
  Object.entries(COMPARED_FIELDS)
    .filter(([, field]) => passbook[field] !== membership[field])
    .map(([column, field]) => ({
      rowNumber: passbook.rowNumber,
      column,
      code: 'DIFFERS_FROM_EXISTING',
      passbookNumber: membership.passbookNumber,
      existingValue:
        column === 'scheme' ? membership.schemeName : membership[field],
    }));

/**
 * Compares the file's passbooks with the shop's memberships and their opening balances.
 * Returns { newPassbooks, rowErrors }. An identical match appears in neither.
 */
export const matchPassbooks = (passbooks, memberships) => {
  const membershipsByNumber = groupBy(memberships, createNumberKey);
  const membershipsByHolder = groupBy(memberships, createHolderKey);
  const membershipsByRow = groupBy(memberships, createRowKey);

  const findMatches = passbook =>
    passbook.passbookNumber
      ? membershipsByNumber.get(createNumberKey(passbook))
      : (membershipsByRow.get(createRowKey(passbook)) ??
        membershipsByHolder.get(createHolderKey(passbook)));

  const newPassbooks = [];
  const rowErrors = [];
  for (const passbook of passbooks) {
    const differences = findMatches(passbook)?.map(membership =>
      listDifferences(passbook, membership),
    );
    if (!differences) {
      newPassbooks.push(passbook);
    } else if (differences.every(errors => errors.length > 0)) {
      rowErrors.push(...differences[0]);
    }
  }
  return { newPassbooks, rowErrors };
};
