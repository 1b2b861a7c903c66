import { toBusinessDate } from '../dates.js';
import { formatDate, formatGrams } from '../format.js';
import { getTranslator } from '../i18n.js';
import { formatRupees, sumDecimals } from '../money.js';
import { buildShopHeading, joinParts } from './shopHeading.js';

const listDetails = (membership, locale) => {
  const t = getTranslator(locale);
  const { holderName, passbookNumber, startDate, maturityDate } = membership;
  return [
    {
      label: t('documents.passbook'),
      value: joinParts([
        holderName,
        t('documents.passbookNumber', { passbookNumber }),
      ]),
    },
    {
      label: t('documents.scheme'),
      value: joinParts([
        membership.schemeName,
        t(`terms.membershipStatus.${membership.status}`),
      ]),
    },
    {
      label: t('documents.statement.started'),
      value: formatDate(startDate, locale),
    },
    {
      label: t('documents.statement.matures'),
      value: formatDate(maturityDate, locale),
    },
  ];
};

const listFigures = (membership, locale) => {
  const t = getTranslator(locale);
  const { paidTotal, instalmentsPaid, months, gramsAccrued } = membership;
  return [
    {
      label: t('documents.statement.paidTotal'),
      value: formatRupees(paidTotal),
    },
    {
      label: t('documents.statement.instalmentsPaid'),
      value: t('documents.instalmentOf', {
        instalmentNumber: instalmentsPaid,
        months,
      }),
    },
    membership.type === 'goldWeight' && {
      label: t('documents.statement.gold'),
      value: formatGrams(gramsAccrued, locale),
    },
  ].filter(Boolean);
};

/** Lists the opening balance and the verified payments, which add up to the totals. */
const buildTable = (membership, locale) => {
  const t = getTranslator(locale);
  const { openingInstalments, openingPaidTotal, openingGrams } = membership;
  const joinCells = (cells, goldCells) =>
    membership.type === 'goldWeight' ? [...cells, ...goldCells] : cells;

  const headings = joinCells(
    [
      t('documents.instalment'),
      t('documents.paidOn'),
      t('documents.billNumber'),
      t('documents.mode'),
      t('documents.statement.amount'),
    ],
    [t('documents.statement.rate'), t('documents.statement.gold')],
  );
  const openingRow = joinCells(
    [
      openingInstalments > 1
        ? `1–${openingInstalments}`
        : String(openingInstalments),
      t('documents.statement.openingBalance'),
      '',
      '',
      formatRupees(openingPaidTotal),
    ],
    ['', formatGrams(openingGrams, locale)],
  );
  // membership.payments is newest first.
  const paymentRows = membership.payments
    .filter(payment => payment.status === 'verified')
    .reverse()
    .map(({ paymentDate, bill, mode, amount, rateAtPayment, grams }, index) =>
      joinCells(
        [
          String(openingInstalments + index + 1),
          formatDate(paymentDate, locale),
          bill.number,
          t(`terms.paymentMode.${mode}`),
          formatRupees(amount),
        ],
        grams === null
          ? []
          : [formatRupees(rateAtPayment), formatGrams(grams, locale)],
      ),
    );
  return {
    headings,
    rows: openingPaidTotal > 0 ? [openingRow, ...paymentRows] : paymentRows,
  };
};

const listNotes = ({ payments, settlement }, locale) => {
  const t = getTranslator(locale);
  const pendingTotal = sumDecimals(
    payments
      .filter(({ status, mode }) => status === 'pending' && mode !== 'online')
      .map(payment => payment.amount),
  );
  return [
    pendingTotal > 0 &&
      t('documents.statement.pending', { amount: pendingTotal }),
    settlement &&
      t('documents.statement.closed', {
        date: toBusinessDate(settlement.closedAt),
        settlementType: t(`terms.settlementType.${settlement.settlementType}`),
        bonusAmount: settlement.bonusAmount,
      }),
  ].filter(Boolean);
};

/**
 * Returns all the text of a started membership's statement. fetchedAt is when membership
 * was read from the server, which is earlier than now on an offline phone.
 */
export const buildStatementContent = (membership, locale, fetchedAt) => {
  const t = getTranslator(locale);
  return {
    locale,
    title: t('documents.statement.title'),
    shop: buildShopHeading(membership.shop, t),
    details: listDetails(membership, locale),
    figures: listFigures(membership, locale),
    table: buildTable(membership, locale),
    notes: listNotes(membership, locale),
    footnote: t('documents.statement.footnote', { fetchedAt }),
  };
};
