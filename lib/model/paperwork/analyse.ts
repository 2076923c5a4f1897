import type { Category } from '../document';
import type { Word } from '../word';
import { currencyIn, formatAmount } from './amounts';
import { findCategory } from './category';
import { findDate } from './dates';
import { rowsOf } from './rows';
import { findTotal } from './total';
import { findVendor } from './vendor';

/** What a document says of itself. A value that was not read is null; amounts are like `1234.56`. */
export interface Facts {
  category: Category;
  vendor: string | null;
  /** yyyy-MM-dd */
  date: string | null;
  total: string | null;
  currency: string | null;
  tax: string | null;
}

export const hasAmounts = (category: Category) => category === 'receipt' || category === 'invoice';

/** `known` is a category that needs no guessing: the user's own, or that of a card scan. */
export function analyse(pages: Word[][], known?: Category): Facts & { needsReview: boolean } {
  const rows = pages.flatMap(rowsOf);
  const currency = currencyIn(rows.map(({ plain }) => plain).join('\n'));
  const [found, dated] = [findTotal(rows), findDate(rows, currency)];
  const figures = { hasTotal: !!found?.isLabelled, hasDate: !!dated, wasPaid: !!found?.wasPaid };
  const { category, isSure } = known ? { category: known, isSure: true } : findCategory(rows, figures);
  const money = hasAmounts(category) ? found : null;
  // An identity paper names only its holder and a birthday, and a letter's first line may be anything.
  const hasIssuer = category !== 'id' && category !== 'other';
  const vendor = hasIssuer ? findVendor(rows) : null;
  return {
    category,
    vendor,
    date: category === 'id' ? null : (dated?.date ?? null),
    total: money && formatAmount(money.total),
    currency: money && currency,
    tax: money?.tax ? formatAmount(money.tax) : null,
    needsReview: !isSure || (hasAmounts(category) && !(money?.isSure && dated?.isSure && vendor)),
  };
}
