const LONG_PERSON_NAME = 'கௌரி மீனாட்சிசுந்தரம் Venkatasubramanian';
const LONG_SHOP_NAME = 'Sri Lakshmi Narayana Thanga Maligai & Sons';
// The key `name` belongs to people, shops and schemes alike.
const LONG_NAME = 'Lakshmi Narayana Venkatasubramanian';
const LONG_TEXTS = {
  name: LONG_NAME,
  shopName: LONG_SHOP_NAME,
  holderName: LONG_PERSON_NAME,
  nomineeName: LONG_PERSON_NAME,
  recordedByName: LONG_PERSON_NAME,
  verifiedByName: LONG_PERSON_NAME,
  schemeName: 'Swarna Lakshmi தங்கமலர் சேமிப்புத் திட்டம் 11 + 1',
  address:
    '128 South Avani Moola Street, Near Meenakshi Temple, Madurai 625001',
};
const AMOUNT_KEY =
  /^(amount|total|instalment|minInstalment|collectedToday|goldValue|grams\w*)$|(Amount|Total|Owed)$/;
const AMOUNT_MULTIPLIER = 250;

const enlargeValue = (key, value) => {
  if (typeof value === 'number' && AMOUNT_KEY.test(key)) {
    return value * AMOUNT_MULTIPLIER;
  }
  return typeof value === 'string' ? (LONG_TEXTS[key] ?? value) : value;
};

const enlargeResponse = async route => {
  const response = await route.fetch();
  const isJson = response.headers()['content-type']?.includes('json');
  await route.fulfill({
    response,
    json: isJson ? JSON.parse(await response.text(), enlargeValue) : undefined,
  });
};

const failResponse = route =>
  route.fulfill({ status: 500, json: { error: { code: 'INTERNAL_ERROR' } } });

// Runs in the browser. The app refetches its queries when it returns to the foreground.
const triggerRefetch = () =>
  document.dispatchEvent(new Event('visibilitychange'));

// Runs in the browser, which ignores the system font size. The limits repeat
// Decoration, getMaxFontScale and the maxFontSizeMultiplier and allowFontScaling props.
const doubleFontSize = () => {
  const FONT_SCALES = [
    ['[aria-hidden=true], [data-testid=count-badge]', 1],
    ['[role=tab], [role=img]', 1.2],
    ['[data-testid=header]', 1.4],
    ['[aria-busy]', 1.5],
    ['body', 2],
  ];
  for (const element of document.querySelectorAll('[data-testid=decoration]')) {
    element.style.display = 'none';
  }
  for (const element of document.querySelectorAll('[style*=font-size]')) {
    const [, containerScale] = FONT_SCALES.find(([selector]) =>
      element.closest(selector),
    );
    const variantScale = Math.max(28 / parseFloat(element.style.fontSize), 1.3);
    const scale = Math.min(containerScale, variantScale);
    for (const property of ['fontSize', 'lineHeight']) {
      element.style[property] =
        `${parseFloat(element.style[property]) * scale}px`;
    }
  }
};

/**
 * Functions that put any open scene in another state. reopenRoute(handleApiRequest) opens the
 * scene's route again with an empty cache.
 */
export const SCENE_STATES = {
  normal: () => {},
  error: ({ reopenRoute }) => reopenRoute(failResponse),
  offline: ({ page }) => page.context().setOffline(true),
  long: async ({ page, server }) => {
    await page.route(`${server.baseUrl}/**`, enlargeResponse);
    await page.evaluate(triggerRefetch);
  },
  'large-font': ({ page }) => page.evaluate(doubleFontSize),
};
