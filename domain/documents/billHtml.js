import escapeHtml from 'escape-html';
import { renderDocument, renderEntries } from './documentHtml.js';

const BILL_STYLES = `
  body { font-size: 16px; line-height: 1.6 }
  @media screen { body { padding: 16px } }
  main { max-width: 560px; margin: 24px auto; padding-top: 24px }
  header { margin-bottom: 16px; padding-bottom: 16px; border-bottom: 1px solid #E5E7EB; text-align: center }
  h1 { font-size: 24px }
  header p, footer { font-size: 13px }
  footer { margin-top: 16px; padding-top: 16px; border-top: 1px solid #E5E7EB; text-align: center }
  .initials { margin: 0 auto 8px }
  .details div { justify-content: space-between; padding: 5px 0 }
  .details dd { text-align: right }
  .figures { margin: 12px 0; padding: 12px 16px }
  .cancellation { margin-bottom: 12px; padding: 12px 16px; border: 2px solid #B91C1C; border-radius: 8px;
    font-weight: 700; color: #B91C1C; background: #FEE2E2 }
  .cancellation ~ .figures dd, .cancellation ~ .total dd { text-decoration: line-through }`;

/** Renders the result of buildBillContent as a printable page. */
export const renderBillHtml = content => {
  const { cancellationNotice, details, figures, total } = content;
  const sections = [
    cancellationNotice
      ? `<p class="cancellation">${escapeHtml(cancellationNotice)}</p>`
      : '',
    renderEntries('details', details),
    renderEntries('figures', figures),
    renderEntries('details total', [total]),
  ];
  return renderDocument(content, {
    styles: BILL_STYLES,
    bodyHtml: sections.join('\n'),
  });
};
