/** Returns "₹1,000" for exact terms and "from ₹500" for terms with a minimum. */
export const describeInstalment = (t, { instalment, minInstalment }) =>
  instalment
    ? t('common.rupees', { amount: instalment })
    : t('common.fromRupees', { amount: minInstalment });
