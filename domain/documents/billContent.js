import { toBusinessDate } from '../dates.js';
import { formatDate, formatGrams } from '../format.js';
import { getTranslator } from '../i18n.js';
import { formatRupees } from '../money.js';
import { buildShopHeading, joinParts } from './shopHeading.js';

const listDetails = (payment, locale) => {
  const t = getTranslator(locale);
  const { bill, paymentDate, reference, rateAtPayment, months } = payment;
  const { holderName, passbookNumber } = payment;
  return [
    { label: t('documents.billNumber'), value: bill.number },
    { label: t('documents.paidOn'), value: formatDate(paymentDate, locale) },
    {
      label: t('documents.passbook'),
      value: joinParts([
        holderName,
        t('documents.passbookNumber', { passbookNumber }),
      ]),
    },
    { label: t('documents.scheme'), value: payment.schemeName },
    {
      label: t('documents.instalment'),
      value: t('documents.instalmentOf', {
        instalmentNumber: bill.instalmentNumber,
        months,
      }),
    },
    {
      label: t('documents.mode'),
      value: t(`terms.paymentMode.${payment.mode}`),
    },
    reference && { label: t('documents.bill.reference'), value: reference },
    rateAtPayment && {
      label: t('documents.bill.rateOn', { date: paymentDate }),
      value: t('documents.bill.ratePerGram', { rate: rateAtPayment }),
    },
  ].filter(Boolean);
};

/**
 * Returns all the text of payment.bill. The Bill screen, the shared image and PDF, and
 * fileUrl render this one result. details, figures and total are { label, value } entries.
 */
export const buildBillContent = (payment, locale) => {
  const t = getTranslator(locale);
  const { bill, amount, grams } = payment;
  const hasGrams = grams !== null;
  const shop = {
    name: bill.shopName,
    address: bill.shopAddress,
    phone: bill.shopPhone,
    gstin: bill.shopGstin,
  };
  return {
    locale,
    title: t('documents.bill.title', { number: bill.number }),
    shop: buildShopHeading(shop, t),
    cancellationNotice:
      bill.cancelledAt &&
      t('documents.bill.cancelled', { date: toBusinessDate(bill.cancelledAt) }),
    details: listDetails(payment, locale),
    figures: [
      { label: t('documents.bill.received'), value: formatRupees(amount) },
      hasGrams && {
        label: t('documents.bill.goldAdded'),
        value: formatGrams(grams, locale),
      },
    ].filter(Boolean),
    total: {
      label: t('documents.bill.runningTotal'),
      value: joinParts([
        formatRupees(bill.paidTotal),
        hasGrams && formatGrams(bill.gramsAccrued, locale),
      ]),
    },
    footnote: t('documents.bill.footnote'),
  };
};
