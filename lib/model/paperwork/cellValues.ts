import type { Table } from './tables';

export type CellValue = string | { number: number; format: string };

const DECIMAL_COMMA = /^\D{0,2}[\d.]*,(\d\d?|\d{4,})\D{0,2}$|\d\.\d{3},\d|\d\.\d{3}\.\d{3}/;
const DECIMAL_POINT = /^\D{0,2}[\d,]*\.(\d\d?|\d{4,})\D{0,2}$|\d,\d{3}\.\d|\d,\d{3},\d{3}/;
/** A spreadsheet keeps no more digits than this. */
const MOST_DIGITS = 15;

function valueOf(text: string, decimal: '.' | ',' | null): CellValue {
  const [, open, before = '', minus, digits, after = '', close] =
    /^(\()?([$€£] ?)?([-−])?(\d(?:[\d.,]*\d)?)( ?[%€])?(\))?$/.exec(text) ?? [];
  // A leading zero marks a code. 1,234 is a thousand or about one, unless the table's other numbers tell.
  if (!digits || !open !== !close || /^0\d/.test(digits) || digits.replace(/\D/g, '').length > MOST_DIGITS) return text;
  if (!decimal && /\D/.test(digits)) return text;
  const group = decimal === ',' ? '\\.' : ',';
  const [, whole, fraction = ''] =
    new RegExp(`^(\\d{1,3}(?:${group}\\d{3})+|\\d+)(?:\\${decimal ?? '.'}(\\d+))?$`).exec(digits) ?? [];
  if (!whole) return text;
  const isPercent = after.includes('%');
  const number = Number(`${open || minus ? '-' : ''}${whole.replace(/\D/g, '')}.${fraction}0e${isPercent ? -2 : 0}`);
  const quoted = (sign: string) => sign && `"${sign}"`;
  const pattern = (/\D/.test(whole) ? '#,##0' : '0') + (fraction && `.${'0'.repeat(fraction.length)}`);
  return { number, format: quoted(before) + pattern + (isPercent ? '%' : quoted(after)) };
}

/** The table with its numbers as numbers. One that could be read two ways stays text. */
export function withNumbers(table: Table): CellValue[][] {
  const cells = table.flat();
  const [commas, points] = [DECIMAL_COMMA, DECIMAL_POINT].map((sign) => cells.filter((text) => sign.test(text)).length);
  // Whole numbers up to 999 beside ones like 1,234 are counts: a column of thousandths would have no bare integers.
  const counts = cells.filter((text) => /^\d{1,3}$/.test(text)).length > 0.2 * cells.length;
  const groupedBy = (mark: string) =>
    counts && cells.some((text) => new RegExp(`^\\d{1,3}\\${mark}\\d{3}$`).test(text));
  const decimal = commas > points ? ',' : points > commas || groupedBy(',') ? '.' : groupedBy('.') ? ',' : null;
  return table.map((row) => row.map((text) => valueOf(text, decimal)));
}
