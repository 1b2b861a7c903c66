export const colors = {
  teal: '#143F45',
  tealDark: '#0F3236',
  tealLight: '#235A63',
  tealTint: '#E6F0F1',
  textOnTeal: '#C5D8DB',
  gold: '#D4AF37',
  goldText: '#7A5F14',
  goldTint: '#FBF5E1',
  background: '#F8F9FB',
  white: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#858D9A',
  text: '#1A1A1A',
  textSecondary: '#5B6472',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  backdrop: 'rgba(15, 50, 54, 0.55)',
  transparent: 'transparent',
};

/** Pairs of a text color and a fill that pass WCAG AA. */
export const tones = {
  neutral: { color: colors.teal, backgroundColor: colors.tealTint },
  gold: { color: colors.goldText, backgroundColor: colors.goldTint },
  success: { color: colors.success, backgroundColor: colors.successTint },
  warning: { color: colors.warning, backgroundColor: colors.warningTint },
  error: { color: colors.error, backgroundColor: colors.errorTint },
};

export const shadows = {
  card: '0 1px 3px rgba(26, 26, 26, 0.12)',
  raised: '0 3px 8px rgba(15, 50, 54, 0.25)',
};
