import { isExists } from 'date-fns';
import type { Row } from './rows';

/** How each month's name begins in the six languages. */
const MONTHS = [
  'jan|ene',
  'feb|fev',
  'mar|maa|mrt|mrz',
  'apr|abr|avr',
  'may|mai|mei',
  'jun|juin',
  'jul|juil',
  'aug|ago|aou',
  'sep|set',
  'oct|okt|out',
  'nov',
  'dec|dez|dic',
];
const MONTH = `(${MONTHS.join('|')})[a-z]{0,7}\\.?`;
const monthOf = (start: string) => MONTHS.findIndex((names) => names.split('|').includes(start)) + 1;

const YEAR_FIRST = /(?:^|\D)(\d{4})([./-])(\d\d?)\2(\d\d?)(?!\d)/g;
const YEAR_LAST = /(?:^|[^\d.-])(\d\d?) ?([./-]) ?(\d\d?) ?\2 ?(20\d\d|19\d\d|\d\d(?!\d|[./-]\d))/g;
const DAY_THEN_MONTH = new RegExp(
  `(?:^|\\D)(\\d\\d?)(?:er|st|nd|rd|th|o)?[ ./-]*(?:de |of )?${MONTH}[ ,./-]*(?:del? )?(\\d{4}|\\d\\d(?![\\d:]))`,
  'g',
);
const MONTH_THEN_DAY = new RegExp(`\\b${MONTH} ?(\\d\\d?)(?:st|nd|rd|th)?[, ]+(\\d{4})`, 'g');

const ISSUED =
  /factuurdatum|rechnungsdatum|invoice date|date de (la )?facture|fecha de (la )?factura|emissao|\bvom\b|issue/;
const ANY_DATE = /\b(date|datum|fecha|data)\b|\d:\d\d/;
const OTHER_DATE =
  /due|fallig|echeance|verval|vencim|valid|expir|until|\bbis\b|order|bestell|liefer|deliver|birth|geburt|\bship/;

interface Found {
  date: string;
  /** The day and the month could be swapped. */
  isAmbiguous: boolean;
}

function dateOf(year: string, month: number, day: number, isAmbiguous = false): Found[] {
  const full = Number(year) + (year.length === 2 ? 2000 : 0);
  const pad = (part: number) => String(part).padStart(2, '0');
  const isPlausible = full >= 1950 && full <= new Date().getFullYear() + 1 && isExists(full, month - 1, day);
  return isPlausible ? [{ date: `${full}-${pad(month)}-${pad(day)}`, isAmbiguous }] : [];
}

function datesIn(plain: string, monthFirst: boolean) {
  const numeric = [...plain.matchAll(YEAR_LAST)].flatMap(([, a, separator, b, year]) => {
    const [first, second] = [Number(a), Number(b)];
    // Nobody who writes dates with points puts the month first.
    const eitherWay = first <= 12 && second <= 12 && first !== second && separator !== '.';
    return second > 12 || (eitherWay && monthFirst)
      ? dateOf(year, first, second, eitherWay)
      : dateOf(year, second, first, eitherWay);
  });
  return [
    ...[...plain.matchAll(YEAR_FIRST)].flatMap(([, year, , month, day]) => dateOf(year, Number(month), Number(day))),
    ...[...plain.matchAll(DAY_THEN_MONTH)].flatMap(([, day, month, year]) => dateOf(year, monthOf(month), Number(day))),
    ...[...plain.matchAll(MONTH_THEN_DAY)].flatMap(([, month, day, year]) => dateOf(year, monthOf(month), Number(day))),
    ...numeric,
  ];
}

/** The day that a document was issued. Its other dates, and then its currency, tell which of day and month is first. */
export function findDate(rows: Row[], currency: string | null) {
  const numeric = rows
    .flatMap(({ plain }) => [...plain.matchAll(YEAR_LAST)])
    .filter(([, , separator]) => separator !== '.');
  const dayIsFirst = numeric.some(([, a, , b]) => Number(a) > 12 && Number(b) <= 12);
  const monthIsFirst = numeric.some(([, a, , b]) => Number(b) > 12 && Number(a) <= 12);
  const orderIsKnown = dayIsFirst !== monthIsFirst || currency !== null;
  const monthFirst = dayIsFirst === monthIsFirst ? currency === 'USD' : monthIsFirst;

  const scores = new Map<string, Found & { score: number }>();
  rows.forEach(({ plain }, i) => {
    // A label without digits of its own stands over its date.
    const label = /[a-z]{3}/.test(plain) || !rows[i - 1] ? plain : rows[i - 1].plain;
    datesIn(plain, monthFirst).forEach((found, place) => {
      const weight =
        ISSUED.test(label) && place === 0 ? 6 : OTHER_DATE.test(label) ? 0.2 : ANY_DATE.test(label) ? 2 : 1;
      scores.set(found.date, { ...found, score: (scores.get(found.date)?.score ?? 0) + weight });
    });
  });
  const [best] = [...scores.values()].sort((a, b) => b.score - a.score);
  return best ? { date: best.date, isSure: orderIsKnown || !best.isAmbiguous } : null;
}
