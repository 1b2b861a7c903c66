const MAX_PAYEE_NAME_LENGTH = 40;

// Percent-encoding takes 9 bytes per Tamil character, which makes a QR code too dense to scan.
const getPayeeName = ({ name, upiId }) => {
  const latinWords = name.match(/[A-Za-z0-9]+/g) ?? [upiId];
  return latinWords.join(' ').slice(0, MAX_PAYEE_NAME_LENGTH);
};

export const buildUpiUri = (shop, amount) =>
  `upi://pay?pa=${shop.upiId}&pn=${encodeURIComponent(getPayeeName(shop))}&am=${amount.toFixed(2)}&cu=INR`;
