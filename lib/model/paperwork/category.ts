import type { Category } from '../document';
import type { Row } from './rows';

const INVOICE = /invoice|rechnung|factuur|factur[ae]|fatura|nota fiscal/;
const INVOICE_NUMBER = new RegExp(
  `(${INVOICE.source})\\w*\\W{0,3}(\\(\\d+\\) )?(n[or°º]\\w*|num\\w*|#)?\\W{0,3}[a-z_/-]*\\d`,
);
const PAY_LATER =
  /due date|payment terms|bill to|\biban\b|fallig|zahlungsziel|zahlungsbeding|echeance|vervaldatum|vencim|balance due/g;
const TILL =
  /receipt|kassenbon|quittung|beleg|ticket|kassabon|cupom|simplifi|cashier|kassierer|terminal|\bchange\b|thank you|vielen dank|gracias|obrigad|merci|bedankt|\bcash\b|rounding|sub ?-?total|\bqty\b|\bsumme\b/g;
const CONTRACT = /agreement|contra[ct]+o?\b|vertrag|overeenkomst/;
const CLAUSES =
  /parties|hereby|terminat|\bshall\b|kundig|partei|\bclaus|soussign|resili|partijen|opzeg|\bpartes\b|rescis|§/g;
const IDENTITY =
  /passport|identity card|driv\w+ licen|reisepass|personalausweis|fuhrerschein|passeport|carte nationale|permis de conduire|pasaporte|nacional de identidad|paspoort|identiteitskaart|rijbewijs|passaporte|carteira (de identidade|nacional)/;
const HOLDER =
  /birth|geburt|naissance|nacimiento|geboorte|nascimento|nationalit|nacionalida|expiry|gultig bis|surname|apellido/g;
/** The strip that a machine reads on a passport or identity card. */
const MACHINE_ZONE = /[a-z0-9]<{2,}[a-z<]{6,}/;

const kindsOf = (text: string, signs: RegExp) => new Set(text.match(signs)).size;

interface Figures {
  hasTotal: boolean;
  hasDate: boolean;
  wasPaid: boolean;
}

/** A document's kind, from its keywords and layout. */
export function findCategory(
  rows: Row[],
  { hasTotal, hasDate, wasPaid }: Figures,
): { category: Category; isSure: boolean } {
  const text = rows.map(({ plain }) => plain).join('\n');
  const head = rows
    .slice(0, 12)
    .map(({ plain }) => plain)
    .join('\n');
  const wordCount = rows.reduce((count, { words }) => count + words.length, 0);
  const [till, later] = [kindsOf(text, TILL), kindsOf(text, PAY_LATER)];

  const scores: [Category, number][] = [
    [
      'receipt',
      2 * Number(hasTotal) +
        Number(hasDate && (hasTotal || till > 1)) +
        2 * Number(wasPaid && later === 0) +
        Math.min(later > 0 ? 1 : 3, till) -
        Number(wordCount > 600),
    ],
    [
      'invoice',
      2 * Number(INVOICE.test(head)) +
        2 * Number(INVOICE_NUMBER.test(text)) +
        Number(hasTotal) +
        Math.min(2, later) -
        2 * Number(wasPaid && later === 0 && till > 0),
    ],
    ['contract', 2.5 * Number(CONTRACT.test(head)) + Math.min(3, kindsOf(text, CLAUSES))],
    [
      'id',
      wordCount > 250
        ? 0
        : 4 * Number(MACHINE_ZONE.test(text)) + 2 * Number(IDENTITY.test(text)) + Math.min(2, kindsOf(text, HOLDER)),
    ],
  ];
  const [[category, best], [, next]] = scores.sort((a, b) => b[1] - a[1]);
  if (best < 3) return { category: 'other', isSure: best < 2 };
  return { category, isSure: best >= 4 && best > next };
}
