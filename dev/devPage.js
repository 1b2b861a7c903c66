import escapeHtml from 'escape-html';
import { DEMO_LOGINS } from './seed/demoLogins.js';

const MESSAGE_COUNT = 20;

const renderTable = (title, rows) => {
  const renderRow = cells =>
    `<tr>${cells.map(cell => `<td>${escapeHtml(cell)}`).join('')}`;
  return `<h2>${title}</h2><table>${rows.map(renderRow).join('')}</table>`;
};

const listLatestMessages = sender =>
  sender?.messages.slice(-MESSAGE_COUNT).reverse() ?? [];

export const renderDevPage = ({ clock, smsSender, pushSender }) => {
  const loginRows = Object.values(DEMO_LOGINS).map(login => [
    login.phone,
    login.name,
    login.description,
  ]);
  const smsRows = listLatestMessages(smsSender).map(({ phone, code }) => [
    phone,
    code,
  ]);
  const pushRows = listLatestMessages(pushSender).map(({ title, body }) => [
    title,
    body,
  ]);
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="refresh" content="3">
<title>Ponthuli development server</title>
<style>body { font-family: sans-serif; margin: 2rem } td { padding: 2px 24px 2px 0 }</style>
<h1>Ponthuli development server</h1>
<p>Clock: ${clock.getNow().toISOString()}</p>
${renderTable('Test logins', loginRows)}
${renderTable('Sign-in codes', smsRows)}
${renderTable('Push messages', pushRows)}`;
};
