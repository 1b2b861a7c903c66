const QR_TEXT_PATTERN = /^PONTHULI:([A-Z0-9]{6})$/;

/** The text is not a URL, so any camera app shows the code for the customer to type. */
export const formatShopQrText = code => `PONTHULI:${code}`;

/** Returns the shop code in a scanned text, or null for any other QR code. */
export const parseShopQrText = text =>
  text.trim().match(QR_TEXT_PATTERN)?.[1] ?? null;
