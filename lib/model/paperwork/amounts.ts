// Two decimals after a point or comma, with thousands grouped by the other, an apostrophe or a narrow space.
// A recogniser may put a space beside the separator. Dates, percentages and longer decimals are no amounts.
const AMOUNT = /(^|[^\d.,/:])(\d{1,3}(?:[.,'\u00a0\u202f]\d{3})+|\d{1,7}) ?[.,] ?(\d\d)(?![\d%]| %|[./-]\d)/g;
const SPACED_THOUSANDS = /(^|[^\d.,])(\d{1,3}) (\d{3},\d\d)(?!\d)/g;

/** The amounts of money in a line, in hundredths, from left to right. */
export const amountsIn = (text: string) =>
  [...text.replace(SPACED_THOUSANDS, '$1$2$3').matchAll(AMOUNT)].map(([, , whole, cents]) =>
    Number(whole.replace(/\D/g, '') + cents),
  );

export const formatAmount = (hundredths: number) => (hundredths / 100).toFixed(2);

/** An amount as a person types it, in either notation, as `1234.56`. Null if it is none, or could be read two ways. */
export function parseTypedAmount(text: string) {
  const [, whole, cents = ''] =
    /^(\d{1,3}(?:[.,' ]\d{3})+(?=[.,]\d\d?$)|\d{1,9})(?:[.,](\d\d?))?$/.exec(text.trim()) ?? [];
  return whole ? formatAmount(Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0'))) : null;
}

const CURRENCIES: Record<string, RegExp> = {
  EUR: /€|\beuro?s?\b/g,
  BRL: /r\$|\bbrl\b/g,
  GBP: /£ ?\d|\bgbp\b/g,
  CHF: /\bchf\b/g,
  CAD: /\bcad\b|\bca?\$/g,
  AUD: /\baud\b|\bau?\$/g,
  SGD: /\bsgd\b|\bs\$/g,
  MXN: /\bmxn\b/g,
  MYR: /\b(rm|myr)(\b|(?=\d))/g,
  PLN: /\bpln\b|\bzl\b/g,
  USD: /(^|[^a-z])\$ ?[\d,]+\.\d\d|\busd\b/g,
};

/** The code of the currency that folded text names most. A bare $ is the US dollar only if no other dollar is named. */
export function currencyIn(plain: string) {
  const counts = Object.entries(CURRENCIES).map(([code, sign]) => ({ code, count: plain.match(sign)?.length ?? 0 }));
  const [most] = counts.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);
  const otherDollar = counts.find(({ code, count }) => count > 0 && ['CAD', 'AUD', 'SGD', 'MXN'].includes(code));
  return (most?.code === 'USD' && otherDollar ? otherDollar : most)?.code ?? null;
}
