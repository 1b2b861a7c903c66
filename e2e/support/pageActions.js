import { readdirSync, readFileSync } from 'node:fs';
import { createI18n } from '@ponthuli/domain/i18n.js';
import { PROJECT_DIRECTORY } from './buildPreview.js';

const readTranslations = locale => {
  const directory = `${PROJECT_DIRECTORY}src/locales/${locale}`;
  return Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        fileName.replace('.json', ''),
        JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')),
      ]),
  );
};

const i18n = createI18n({
  en: readTranslations('en'),
  ta: readTranslations('ta'),
});

/** Returns a user's actions on page, and t to look up labels in locale. */
export const createPageActions = (page, locale = 'en') => {
  // The last match is in the topmost dialog or sheet, if one is open.
  const pressByRole = (role, name) =>
    page.getByRole(role, { name }).last().click();
  return {
    page,
    t: i18n.getFixedT(locale),
    navigateTo: (routeName, params) =>
      page.evaluate(
        route => window.navigationRef.navigate(...route),
        [routeName, params],
      ),
    pressButton: name => pressByRole('button', name),
    pressTab: name => pressByRole('tab', name),
    pressRadio: name => pressByRole('radio', name),
    fillField: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    waitForText: text =>
      page.getByText(text).filter({ visible: true }).last().waitFor(),
  };
};
