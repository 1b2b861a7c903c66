const FONT_FAMILIES = {
  latin: {
    medium: 'Montserrat-Medium',
    semiBold: 'Montserrat-SemiBold',
    bold: 'Montserrat-Bold',
  },
  tamil: {
    medium: 'NotoSansTamil-Medium',
    semiBold: 'NotoSansTamil-SemiBold',
    bold: 'NotoSansTamil-Bold',
  },
};
const LINE_HEIGHT_RATIOS = { latin: 1.4, tamil: 1.6 };
const TAMIL_CHARACTER = /[\u0b80-\u0bff]/;

const MAX_SCALED_FONT_SIZE = 28;
const MIN_FONT_SCALE_LIMIT = 1.3;

const TEXT_VARIANTS = {
  caption: { fontSize: 12, defaultWeight: 'medium' },
  body: { fontSize: 14, defaultWeight: 'medium' },
  label: { fontSize: 14, defaultWeight: 'semiBold' },
  input: { fontSize: 16, defaultWeight: 'medium' },
  heading: { fontSize: 16, defaultWeight: 'bold' },
  title: { fontSize: 18, defaultWeight: 'bold' },
  figure: { fontSize: 20, defaultWeight: 'bold' },
  display: { fontSize: 24, defaultWeight: 'bold' },
  hero: { fontSize: 30, defaultWeight: 'bold' },
};

/** The font follows the script of text, not the locale: a Tamil name can be on any screen. */
export const getFontStyle = (text, variant, weight) => {
  const script = TAMIL_CHARACTER.test(text) ? 'tamil' : 'latin';
  const { fontSize, defaultWeight } = TEXT_VARIANTS[variant];
  return {
    fontFamily: FONT_FAMILIES[script][weight ?? defaultWeight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[script]),
  };
};

/** Body text doubles with the system font size. Larger text grows less, so its words still fit. */
export const getMaxFontScale = variant =>
  Math.max(
    MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize,
    MIN_FONT_SCALE_LIMIT,
  );
