import { LOCALES } from '@ponthuli/domain/i18n.js';
import { getColumnLabel, IMPORT_COLUMNS } from '@ponthuli/domain/sheets.js';

// Headers with two meanings, such as "Amount", "Months", "Date" and "No.", are left out on
// purpose: the user maps them.
const HEADER_ALIASES = {
  passbookNumber:
    'passbook, passbook no, card no, book no, account no, a/c no, acc no, chit no, member no, membership no, அட்டை எண், கார்டு எண், கணக்கு எண், சீட்டு எண்',
  name: 'customer, customer name, member, member name, party name, full name, name of customer, வாடிக்கையாளர், வாடிக்கையாளர் பெயர், உறுப்பினர் பெயர்',
  mobile:
    'mobile no, mob, mob no, phone, phone no, ph no, cell, cell no, contact, contact no, கைபேசி, கைப்பேசி, கைப்பேசி எண், அலைபேசி, அலைபேசி எண், தொலைபேசி, தொலைபேசி எண், மொபைல், மொபைல் எண், செல் எண், போன்',
  scheme:
    'scheme name, plan, plan name, savings scheme, chit name, திட்டப் பெயர், திட்டத்தின் பெயர், சேமிப்புத் திட்டம்',
  startDate:
    'starting date, started on, date of joining, joining date, join date, joined, joined on, doj, தொடக்க தேதி, தொடக்கத் தேதி, தொடங்கிய தேதி, ஆரம்ப தேதி, சேர்ந்த நாள்',
  instalmentsPaid:
    'paid instalments, no of instalments paid, inst paid, months paid, paid months, no of months paid, dues paid, கட்டிய தவணைகள், செலுத்திய மாதங்கள்',
  paidTotal:
    'total paid, amount paid, paid amount, amt paid, paid amt, total amount paid, total paid amount, கட்டிய தொகை, செலுத்திய மொத்தம், செலுத்திய மொத்தத் தொகை',
  grams:
    'gram, gms, weight, wt, gold weight, gold wt, gold grams, total grams, total weight, grams accrued, எடை, தங்க எடை',
  holderName:
    'holder, passbook holder, account holder, name on passbook, கணக்குதாரர், கணக்குதாரர் பெயர்',
  nomineeName: 'nominee name, வாரிசு, வாரிசுதாரர் பெயர், நாமினி',
  dueDay: 'due day of month, monthly due day',
  address: 'customer address, விலாசம்',
  status: 'passbook status',
};

const UNIT_SUFFIX =
  /[([]\s*(in )?(g|gms?|grams?|rs\.?|inr|₹|கி|கிராம்|ரூ\.?|dd.mm.y+)\s*[)\]]$/;

const createHeaderKey = header =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(UNIT_SUFFIX, '')
    .replace('installment', 'instalment')
    .replace(/number|#/, 'no')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const COLUMNS_BY_HEADER_KEY = new Map(
  IMPORT_COLUMNS.flatMap(column =>
    [
      ...LOCALES.map(locale => getColumnLabel(column, locale)),
      ...HEADER_ALIASES[column].split(', '),
    ].map(header => [createHeaderKey(header), column]),
  ),
);

/** Returns the import column that header names, or undefined. */
export const findColumnByHeader = header =>
  COLUMNS_BY_HEADER_KEY.get(createHeaderKey(header));
