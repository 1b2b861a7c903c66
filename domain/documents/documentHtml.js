// The page frame and the parts that the bill and the statement share. A document has no
// script and loads nothing, so it prints offline and passes the server's CSP.
import escapeHtml from 'escape-html';

const BASE_STYLES = `
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { padding: 24px 32px; color: #1A1A1A; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
    font-family: Montserrat, Roboto, "Helvetica Neue", "Noto Sans", "Noto Sans Tamil", "Tamil Sangam MN", sans-serif }
  main { border-top: 4px solid #D4AF37 }
  h1 { color: #143F45 }
  header p, dt, footer { color: #5B6472 }
  dd { font-weight: 700 }
  .initials { flex: none; width: 3em; height: 3em; line-height: 3em; border-radius: 50%;
    text-align: center; font-weight: 700; color: #143F45; background: #E6F0F1 }
  .details div { display: flex; gap: 1em }
  .details dt { flex: none }
  .figures { display: flex; justify-content: space-between; border-radius: 8px; background: #FBF5E1 }
  .figures dt, .figures dd { color: #7A5F14 }
  .figures dd { font-size: 1.5em }
  .figures div + div:last-child { text-align: right }`;

/** Renders each of texts, escaped, in its own element. */
export const renderElements = (tagName, texts) =>
  texts.map(text => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join('');

export const renderEntries = (className, entries) => {
  const items = entries.map(
    ({ label, value }) =>
      `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl class="${className}">${items.join('')}</dl>`;
};

export const renderDocument = (
  { locale, title, shop, footnote },
  { styles, bodyHtml },
) =>
  `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${BASE_STYLES}${styles}</style>
</head>
<body>
<main>
<header>
<div class="initials">${escapeHtml(shop.initials)}</div>
<div><h1>${escapeHtml(shop.name)}</h1>${renderElements('p', shop.lines)}</div>
</header>
${bodyHtml}
<footer>${escapeHtml(footnote)}</footer>
</main>
</body>
</html>`;
