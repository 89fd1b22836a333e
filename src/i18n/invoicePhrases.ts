import type { LineKind, PricedLine } from '../core/invoices';
import type { Localization } from '.';
import { joinDetails } from './phrases';

/** Summarizes the lines of a draft: its charged sessions as a count, and the other lines by name. */
export function formatLineSummary(
  { t }: Localization,
  lines: { kind: LineKind; description: string }[],
): string {
  if (lines.length === 0) return t('invoices.row.noLines');
  const otherLines = lines.filter(({ kind }) => kind !== 'session');
  const sessionCount = lines.length - otherLines.length;
  const names = otherLines.map(({ kind, description }) =>
    kind === 'monthly_fee' ? t('invoices.row.monthlyFee', { name: description }) : description,
  );
  return joinDetails(
    sessionCount > 0 && t('common.sessionCount', { count: sessionCount }),
    ...new Set(names),
  );
}

/** Returns "3 × €35.00", or an empty string for a single unit. */
export function formatLinePrice({ formatter }: Localization, { quantity, unitPrice }: PricedLine): string {
  return quantity === 1 ? '' : `${formatter.formatNumber(quantity)} × ${formatter.formatAmount(unitPrice)}`;
}
