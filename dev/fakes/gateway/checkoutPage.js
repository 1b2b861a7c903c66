import { formatRupees } from '@ponthuli/domain/money.js';

const TEST_CARDS = [
  { number: '4111 1111 1111 1111', label: 'Completes', status: 'succeeded' },
  { number: '4000 0000 0000 0002', label: 'Declines', status: 'failed' },
  { number: '4000 0000 0000 0119', label: 'Hangs', status: 'pending' },
];

const RESULT_MESSAGES = {
  succeeded: 'Payment complete.',
  failed: 'The card was declined.',
  pending: 'Waiting for the bank. This test card never gets an answer.',
};

const renderPage = (order, bodyHtml) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test gateway</title>
<style>
  body { max-width: 420px; margin: 0 auto; padding: 16px; font-family: sans-serif; color: #1A1A1A }
  p { color: #5B6472 }
  button { display: block; width: 100%; margin-bottom: 12px; padding: 16px; border: 1px solid #858D9A;
    border-radius: 12px; color: inherit; background: #FFFFFF; font: inherit; text-align: left; cursor: pointer }
  button b { display: block; margin-bottom: 4px; font: bold 18px monospace }
</style>
<p>Test gateway. No money moves.</p>
<h1>${formatRupees(order.amount)}</h1>
${bodyHtml}
</html>`;

export const renderCardPage = order => {
  const buttons = TEST_CARDS.map(
    ({ number, label, status }) =>
      `<button name="status" value="${status}"><b>${number}</b> ${label}</button>`,
  );
  return renderPage(
    order,
    `<p>Choose a test card.</p><form method="post">${buttons.join('')}</form>`,
  );
};

export const renderResultPage = order =>
  renderPage(order, `<p role="status">${RESULT_MESSAGES[order.status]}</p>`);
