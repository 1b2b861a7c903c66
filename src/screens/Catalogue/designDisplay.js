export const KIND_ICONS = { arrival: 'necklace', offer: 'tag-outline' };

export const ASPECT_RATIOS = { arrival: 1, offer: 16 / 9 };

/** Returns an offer's dates, or a new arrival's weight and purity. */
export const summarizeDesign = (design, t) => {
  const { kind, validFrom, validTo, weightG, purity } = design;
  if (kind === 'offer') {
    return t('catalogue.offerDates', { validFrom, validTo });
  }
  return [weightG && t('common.grams', { grams: weightG }), purity]
    .filter(Boolean)
    .join(' · ');
};
