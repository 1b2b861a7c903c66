import { projectScheme } from '@ponthuli/domain/schemeProjection.js';

export const SCHEME_TYPE_ICONS = {
  fixedAmount: 'calendar-check-outline',
  flexibleAmount: 'piggy-bank-outline',
  goldWeight: 'gold',
};

const getAmountKind = ({ instalment }) => (instalment ? 'exact' : 'minimum');

/** Returns text such as "₹1,000 × 11 months". */
export const describeTerms = (t, scheme) =>
  t(`schemes.terms.${getAmountKind(scheme)}`, {
    amount: scheme.instalment ?? scheme.minInstalment,
    duration: t('schemes.monthCount', { count: scheme.months }),
  });

const getBenefitKind = ({ type }, { bonusAmount }) => {
  if (type !== 'goldWeight') {
    return 'rupees';
  }
  return bonusAmount > 0 ? 'goldWithBonus' : 'gold';
};

/** Returns text such as "Pays ₹11,000, gets ₹12,000". */
export const describeProjection = (t, scheme) => {
  const projection = projectScheme(scheme);
  return t(
    `schemes.projection.${getAmountKind(scheme)}.${getBenefitKind(scheme, projection)}`,
    projection,
  );
};
