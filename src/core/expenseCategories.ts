import { groupBy } from './collections';
import { type Money, sumAmounts } from './money';

export interface CategoryTotal {
  category: string;
  amount: Money;
  /** Its fraction of all expenses, from 0 to 1. */
  share: number;
}

/** Categories that differ only in letter case or character width have the same key. */
export function getCategoryKey(category: string): string {
  return category.normalize('NFKC').toLowerCase().trim();
}

/** Keeps the first spelling of each category. */
export function removeDuplicateCategories(categories: readonly string[]): string[] {
  return [...groupBy(categories, getCategoryKey).values()].flatMap((spellings) => spellings.slice(0, 1));
}

/** Merges the spellings of each category under the first one, and sorts by descending amount. */
export function mergeCategoryTotals(totals: readonly Omit<CategoryTotal, 'share'>[]): CategoryTotal[] {
  const overallAmount = sumAmounts(totals.map(({ amount }) => amount));
  return [...groupBy(totals, ({ category }) => getCategoryKey(category)).values()]
    .map((group) => {
      const amount = sumAmounts(group.map((total) => total.amount));
      return { category: group[0]?.category ?? '', amount, share: amount === 0 ? 0 : amount / overallAmount };
    })
    .sort((left, right) => right.amount - left.amount);
}
