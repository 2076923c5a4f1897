import { amountsIn } from './amounts';
import type { Row } from './rows';

const TAX = /\b([gc6]st|vat|tax(es)?|mwst|ust|mehrwertst\w*|steuer\w*|tva|iva|btw|icms|impostos?)\b/;
const WITH_TAX = /\bin[ck]l|\bttc\b|\bwith\b|after|brutto|\bcon\b|\bcom\b|\binc\b/;
const TOTAL = /t[o0a]ta{1,2}[l1i!|]|\btot\b|summe|gesamt|betrag|\bmontant|\bimporte|\bamount\b|\bnett\b/;
const PAYABLE =
  /zu zahlen|zahlbetrag|te betalen|a pagar|a payer|payable|grand|round(ed)? t|total (after )?round|\bnett? t|\bttc\b|\bdue\b|brutto|rechnungsbetrag/;
const SUBTOTAL = /sub ?-?t|zwischensumme|sous-total|\bexcl|\bht\b|netto|before|\bsin\b|\bbase\b|ohne/;
const NOT_THE_TOTAL =
  /\b[qo]ty|quant|\bitems?\b|saving|disc|rabatt|point|punkte|anzahl|poupanca|descuento|remise|korting|solde|deposit|acompte/;
const CHANGE = /change|ruckgeld|zuruck|wechselgeld|\bcambio|\btroco|\brendu|wisselgeld|\bterug\b/;
const CASH =
  /\bcash\b|tender|gegeben|\bbar\b|bargeld|efectivo|entregado|dinheiro|especes|contant|\bpaid\b|received|payment/;
const CARD = /card|karte|\bvisa\b|master|\bec\b|tarjeta|cartao|\bcarte\b|\bcb\b|\bpin\b|debit|credit/;
const ROUNDING = /round|rundung|arrondi|afrond|redonde|arredond/;

type Role = 'payable' | 'total' | 'subtotal' | 'tax' | 'cash' | 'card' | 'change' | 'other';

function roleOf(label: string): Role {
  if (CHANGE.test(label)) return 'change';
  if (SUBTOTAL.test(label)) return 'subtotal';
  if (NOT_THE_TOTAL.test(label)) return 'other';
  if (TAX.test(label) && !(TOTAL.test(label) && WITH_TAX.test(label) && !/includes|\d ?%.*\b[gc]st/.test(label)))
    return 'tax';
  if (PAYABLE.test(label)) return 'payable';
  if (CARD.test(label)) return 'card';
  if (CASH.test(label)) return 'cash';
  if (TOTAL.test(label)) return 'total';
  return 'other';
}

interface Entry {
  role: Role;
  amounts: number[];
  /** The rightmost. */
  amount: number;
}

function entriesOf(rows: Row[]) {
  return rows.flatMap(({ plain }, i): Entry[] => {
    const amounts = amountsIn(plain);
    const above = rows[i - 1]?.plain ?? '';
    // On a slanted or narrow receipt an amount may stand alone, just under its label.
    const label = /[a-z]{4}/.test(plain) || amountsIn(above).length > 0 ? plain : `${above} ${plain}`;
    return amounts.length > 0 ? [{ role: roleOf(label), amounts, amount: amounts[amounts.length - 1] }] : [];
  });
}

/** How much each kind of line speaks for its amount. */
const WEIGHTS: Record<Role, number> = {
  payable: 4,
  total: 3,
  card: 2.5,
  cash: 0.7,
  subtotal: 0.7,
  other: 0.3,
  tax: 0.1,
  change: 0,
};
const CASH_ROUNDING = 4;

/** The lines of a tax summary, each with a net amount, its tax and their sum. */
const ratesOf = (entries: Entry[]) =>
  entries.flatMap(({ amounts }) => {
    const [gross, net, tax] = amounts.slice(-3).sort((a, b) => b - a);
    return net + tax === gross ? [{ gross, tax }] : [];
  });

const sumOf = (amounts: number[]) => amounts.reduce((sum, amount) => sum + amount, 0);

function scoreTotals(entries: Entry[], isRounded: boolean) {
  const scores = new Map<number, { score: number; witnesses: number }>();
  function vouch(amount: number, weight: number) {
    const { score = 0, witnesses = 0 } = scores.get(amount) ?? {};
    if (amount > 0) scores.set(amount, { score: score + weight, witnesses: witnesses + 1 });
  }
  const having = (...roles: Role[]) => entries.filter(({ role }) => roles.includes(role));

  // The totals of a tax summary come after the payment, or have several amounts in a row.
  const paidAt = entries.findIndex(({ role }) => role === 'cash' || role === 'card' || role === 'change');
  entries.forEach(({ role, amount, amounts }, i) => {
    const isSummary = role === 'total' && (amounts.length > 1 || (paidAt > 0 && i > paidAt));
    vouch(isSummary ? Math.max(...amounts) : amount, isSummary ? 0.6 : WEIGHTS[role]);
  });
  const [change] = having('change');
  const cash = change && (having('cash')[0] ?? entries[entries.indexOf(change) - 1]);
  if (cash) vouch(cash.amount - change.amount, scores.has(cash.amount - change.amount) ? 6 : 2);

  const exactTotal = having('payable', 'total')
    .reverse()
    .find(({ amount }) => amount % 5 !== 0);
  if (isRounded && exactTotal) vouch(5 * Math.round(exactTotal.amount / 5), 2);

  const sums = [
    ...having('subtotal').flatMap((net) => having('tax').map((tax) => net.amount + tax.amount)),
    ...entries.flatMap(({ amounts: [a, b] }) => (b ? [a + b] : [])),
  ];
  sums.push(sumOf(ratesOf(entries).map(({ gross }) => gross)));
  for (const sum of new Set(sums)) if (scores.has(sum)) vouch(sum, 1);

  // Nobody hands over less than the bill.
  const handedOver = change && having('cash')[0]?.amount;
  for (const [amount, found] of scores) if (handedOver && amount > handedOver) found.score /= 2;

  // An amount far above all the others, and printed once, has gained a digit in recognition.
  const [largest, second] = [...scores.keys()].sort((a, b) => b - a);
  if (scores.size > 4 && largest > 8 * second && scores.get(largest)?.witnesses === 1) scores.delete(largest);

  // A total that was rounded to a coin replaces the exact one before it.
  for (const [amount, found] of scores) {
    const exact = [...scores].find(([other]) => other % 5 !== 0 && Math.abs(other - amount) <= CASH_ROUNDING);
    if (amount % 5 === 0 && exact && found.score >= 2 && exact[1].witnesses < 3 + found.witnesses)
      found.score += exact[1].score;
  }
  return [...scores]
    .map(([amount, found]) => ({ amount, ...found }))
    .sort((a, b) => b.score - a.score || b.amount - a.amount);
}

/** The tax in a total: the one line that states it, or the sum of one line for each rate. */
function taxOf(entries: Entry[], total: number) {
  const isShare = (tax: number) => tax > 0 && tax < 0.3 * total;
  const printed = new Set(entries.flatMap(({ amounts }) => amounts));
  const stated = entries
    .filter(({ role }) => role === 'tax')
    .map(({ amount }) => amount)
    .filter(isShare);
  const rates = ratesOf(entries);
  const whole = rates.find(({ gross }) => gross === total)?.tax;
  const byRate = sumOf(rates.map(({ gross }) => gross)) === total ? sumOf(rates.map(({ tax }) => tax)) : undefined;
  return (
    whole ?? byRate ?? stated.find((tax) => printed.has(total - tax)) ?? (new Set(stated).size === 1 ? stated[0] : null)
  );
}

/** In hundredths. A total is sure when the paper bears it out twice and no other amount comes near. */
export function findTotal(rows: Row[]) {
  const entries = entriesOf(rows);
  const [best, next] = scoreTotals(
    entries,
    rows.some(({ plain }) => ROUNDING.test(plain) && !amountsIn(plain).includes(0)),
  );
  if (!best || best.score < 0.7) return null;
  const isSure = best.witnesses > 1 && best.score >= 3.3 && best.score >= 1.5 * (next?.score ?? 0);
  return {
    total: best.amount,
    tax: taxOf(entries, best.amount),
    isSure,
    isLabelled: best.score >= 2.5,
    wasPaid: entries.some(({ role }) => ['cash', 'card', 'change'].includes(role)),
  };
}
