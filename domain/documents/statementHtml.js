import {
  renderDocument,
  renderElements,
  renderEntries,
} from './documentHtml.js';

// A longer table uses the compact style, in which 60 instalments fit one A4 page.
const MAX_REGULAR_ROW_COUNT = 25;

const STATEMENT_STYLES = `
  body { font-size: 11px; line-height: 1.4 }
  header { display: flex; align-items: center; gap: 12px; padding: 8px 0 }
  h1 { font-size: 16px }
  h2 { padding: 4px 0; border-top: 1px solid #E5E7EB; font-size: 13px }
  header p, main > p, footer { font-size: 10px }
  .details { display: grid; grid-template-columns: 1fr 1fr; gap: 2px 24px }
  .figures { margin: 8px 0; padding: 6px 12px }
  table { width: 100%; margin-bottom: 6px; border-collapse: collapse; font-size: 12px; line-height: 25px }
  table.compact { font-size: 9px; line-height: 11px }
  th, td { padding: 0 8px; text-align: left; white-space: nowrap }
  th { padding: 2px 8px; color: #FFFFFF; background: #143F45 }
  th:nth-child(n + 5), td:nth-child(n + 5) { text-align: right }
  tbody tr:nth-child(even) { background: #E6F0F1 }`;

const renderTable = ({ headings, rows }) => {
  const className = rows.length > MAX_REGULAR_ROW_COUNT ? 'compact' : 'regular';
  const bodyRows = rows.map(cells => `<tr>${renderElements('td', cells)}</tr>`);
  return `<table class="${className}">
<thead><tr>${renderElements('th', headings)}</tr></thead>
<tbody>${bodyRows.join('\n')}</tbody>
</table>`;
};

/** Renders the result of buildStatementContent as one printable page. */
export const renderStatementHtml = content => {
  const sections = [
    renderElements('h2', [content.title]),
    renderEntries('details', content.details),
    renderEntries('figures', content.figures),
    renderTable(content.table),
    renderElements('p', content.notes),
  ];
  return renderDocument(content, {
    styles: STATEMENT_STYLES,
    bodyHtml: sections.join('\n'),
  });
};
