import { fold } from '../fold';
import { confidenceOf } from '../recognition';
import { cellsOf, heightOf, median, type Row } from './rows';

export const LEGAL_FORM =
  /\b(gmbh|ag|kg|ohg|ltd|limited|llc|llp|inc|corp|plc|sdn|b[hi]d|berhad|s\/b|pty|sarl|sas|s\.a\.?|s\.l\.?|b\.v\.?|bv|n\.v\.?|ltda|lda|eireli)(?![a-z])/;
export const TRADE =
  /\b(company|enterprises?|trading|restaurante?s?|restoran|hotel|cafe|market|markt|store|shop|hardware|bakery|pharmacy|apotheke|farmacia|bank|services|group|supermerca\w+|boulangerie)\b/;
const NOT_A_NAME =
  /invoice|rechnung|fa[ck]tu|fatura|receipt|recibo|quittung|kassenbon|beleg|welcome|willkommen|bienven|thank|\b(eur|tel|fax|date|datum|page|seite|cash (sale|bill)|cashier|sold|bill to|ship to|gst|reg|no|nr|formerly|owned)\b|@|www|^#|contract|vertrag|contrat|agreement/;
const ADDRESS =
  /\d{4}|^\d+\b(?! [a-z]+ [a-z]+ )|\d$|stra(ss|b)e|\bstr\b|\b(street|st|road|rd|avenue|ave|rue|calle|rua|straat|jalan|jln|lot|taman|level)\b/;

const HEAD_ROWS = 14;

/** The name without what follows it on the line: a registration number, an address, or stray marks. */
function nameIn(text: string) {
  const [first] = text.replace(/^\p{L}+: |^. (?=\p{L})/gu, '').split(/ [-–|·•] |\(\w*\d{4}|,? \d{4}/);
  return first.replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '');
}

const letters = (text: string) => fold(text).replace(/[^a-z]/g, '');

/** Who issued a document: the line near its top that looks most like a firm's name. */
export function findVendor(rows: Row[]) {
  const usual = median(rows.map(({ words }) => heightOf(words)));
  const sites = rows.flatMap(({ plain }) =>
    [...plain.matchAll(/(?:www\. ?|@)([a-z-]{4,})/g)].map(([, site]) => letters(site)),
  );
  const readable = rows.filter(({ plain, words }) => /[a-z]{3}/.test(plain) && confidenceOf(words) > 0.35);

  const candidates = readable.flatMap((row, index) =>
    cellsOf(row, 3).flatMap(({ text }) => {
      const name = nameIn(text);
      const plain = fold(name);
      const isFirm = LEGAL_FORM.test(plain);
      if (letters(name).length < Math.max(3, 0.6 * name.length) || name.length > 60 || (index >= HEAD_ROWS && !isFirm))
        return [];
      // A long name runs on to a second line, which then holds little more than its legal form.
      const above = nameIn(readable[index - 1]?.text ?? '');
      const ownWords = plain
        .replace(new RegExp(`${LEGAL_FORM.source}|${TRADE.source}|\\w*\\)`, 'g'), '')
        .match(/[a-z]{3,}/g);
      const runsOn = isFirm && !ownWords && above !== '';
      const score =
        -Math.min(4.5, 0.6 * index) +
        3 * Number(isFirm) +
        1.5 * Number(TRADE.test(plain)) +
        2 * Number(sites.some((site) => letters(name).includes(site) || site.includes(letters(name)))) +
        Math.min(1.5, heightOf(row.words) / usual - 1) +
        2 * confidenceOf(row.words) +
        Number(/^[^\p{Ll}]+$/u.test(name)) -
        2 * Number(name === name.toLowerCase() && name.includes(' ')) -
        5 * Number(NOT_A_NAME.test(plain) && !isFirm) -
        4 * Number(ADDRESS.test(plain) && !isFirm);
      return [{ name: runsOn ? `${above} ${name}` : name, score }];
    }),
  );
  const [best] = candidates.sort((a, b) => b.score - a.score);
  return best && best.score > -1 ? best.name : null;
}
