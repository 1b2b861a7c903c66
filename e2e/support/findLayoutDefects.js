/**
 * Returns a description of each layout defect on the page. It runs in the browser through
 * page.evaluate, so it cannot refer to anything outside its body.
 */
export const findLayoutDefects = () => {
  const TOUCH_TARGET_SIZE = 48;
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const RAW_TRANSLATION_KEY = /^[a-z]\w*(\.\w+)+$|\{\{|\$t\(/;
  const INVALID_VALUE = /\b(undefined|null|NaN|Invalid date)\b|\[object /;
  const WORD = /[^\s/–-]+/g;

  const isVisible = element =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true]');

  const queryVisible = selector =>
    [...document.querySelectorAll(selector)].filter(isVisible);

  const listTextNodes = element =>
    [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);

  const isInHorizontalScrollView = ({ parentElement }) =>
    parentElement !== null &&
    (getComputedStyle(parentElement).overflowX === 'auto' ||
      isInHorizontalScrollView(parentElement));

  const isOverflowing = element => {
    const { left, right } = element.getBoundingClientRect();
    return (
      (left < -TOLERANCE_PX || right > window.innerWidth + TOLERANCE_PX) &&
      !isInHorizontalScrollView(element)
    );
  };

  // Tamil vowel signs extend a few pixels beyond the line box, which is not a hidden line.
  const isClipped = element =>
    element.clientWidth > 0 &&
    (element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      element.scrollHeight - element.clientHeight >
        parseFloat(getComputedStyle(element).fontSize) / 2);

  const countLines = (textNode, { 0: word, index }) => {
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const rectangles = [...range.getClientRects()].filter(({ width }) => width);
    return new Set(rectangles.map(({ top }) => Math.round(top))).size;
  };

  const hasBrokenWord = element =>
    listTextNodes(element).some(node =>
      [...node.data.matchAll(WORD)].some(match => countLines(node, match) > 1),
    );

  const hasClippedPlaceholder = input => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    const { fontSize, fontFamily } = getComputedStyle(input);
    context.font = `${fontSize} ${fontFamily}`;
    return context.measureText(input.placeholder).width > input.clientWidth;
  };

  const isTooSmall = element => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < TOUCH_TARGET_SIZE - TOLERANCE_PX;
  };

  // An icon is a private-use character, which a screen reader cannot speak.
  const isUnnamed = element =>
    !/[\p{L}\p{N}]/u.test(element.ariaLabel ?? element.textContent);

  const createTextMatcher = pattern => element =>
    pattern.test(element.textContent);

  const texts = queryVisible('div, span, h1').filter(
    element => listTextNodes(element).length > 0,
  );
  const controls = queryVisible(CONTROL_SELECTOR);
  const emptyInputs = queryVisible('input:placeholder-shown');

  return [
    ['horizontal overflow', [...texts, ...controls], isOverflowing],
    ['clipped text', texts, isClipped],
    ['clipped placeholder', emptyInputs, hasClippedPlaceholder],
    ['broken word', texts, hasBrokenWord],
    ['raw translation key', texts, createTextMatcher(RAW_TRANSLATION_KEY)],
    ['invalid value', texts, createTextMatcher(INVALID_VALUE)],
    ['small touch target', controls, isTooSmall],
    ['no accessible name', controls, isUnnamed],
  ].flatMap(([defectType, elements, hasDefect]) =>
    elements
      .filter(hasDefect)
      .map(
        element => `${defectType}: ${element.ariaLabel ?? element.textContent}`,
      ),
  );
};
