import { and, eq, gte, inArray, lt, max } from 'drizzle-orm';

import { addMonths, getMonthPart, type LocalMonth } from '../../core/dates';
import { type DatabaseContext, getToday } from '../context';
import { hasRows } from '../rowCounts';
import { invoiceLines, invoices } from '../schema';
import { listFeesOfMonth } from './dueFees';

/** Until this day of the month, billing is assumed to be for the month before. */
const LAST_DAY_OF_ARREARS = 15;

/** Returns the previous month if a fee of that month is unbilled, or a draft has a charge from it or earlier. */
export function findUnbilledMonth(context: DatabaseContext): LocalMonth | null {
  const currentMonth = getMonthPart(getToday(context));
  const previousMonth = addMonths(currentMonth, -1);
  const draftIds = context.db.select({ id: invoices.id }).from(invoices).where(eq(invoices.status, 'draft'));
  const isPastCharge = and(
    inArray(invoiceLines.invoiceId, draftIds),
    lt(invoiceLines.serviceDate, currentMonth),
  );
  const hasFees = listFeesOfMonth(context, previousMonth).length > 0;
  return hasRows(context, invoiceLines, isPastCharge) || hasFees ? previousMonth : null;
}

/** Returns a recent month whose sending was interrupted, the previous month if it is still unbilled, or this month. */
export function getDefaultBillingMonth(context: DatabaseContext): LocalMonth {
  const today = getToday(context);
  const currentMonth = getMonthPart(today);
  const interrupted = context.db
    .select({ month: max(invoices.billingMonth) })
    .from(invoices)
    .where(and(eq(invoices.status, 'draft'), gte(invoices.billingMonth, addMonths(currentMonth, -1))))
    .get();
  if (interrupted?.month) return interrupted.month;
  if (Number(today.slice(8)) > LAST_DAY_OF_ARREARS) return currentMonth;
  return findUnbilledMonth(context) ?? currentMonth;
}
