import { addDays, type LocalDate } from '../core/dates';
import { formatInvoiceNumber, getSubtotal, resolveInvoiceDates } from '../core/invoices';
import { groupLines } from '../core/lineGroups';
import { fromUnits, ZERO_AMOUNT } from '../core/money';
import type { Profile } from '../db/schema';
import type { Localization } from '../i18n';
import { buildInvoiceContent } from './invoice';
import type { DocumentContent } from './layout';

/** A plausible lesson price in currencies whose unit is much smaller than a euro. */
const LESSON_PRICE_UNITS: Partial<Record<string, number>> = {
  VND: 250_000,
  KRW: 40_000,
  JPY: 3500,
  CLP: 15_000,
  COP: 50_000,
  ARS: 15_000,
  MXN: 300,
};
const DEFAULT_LESSON_PRICE_UNITS = 25;
const WORKBOOK_PRICE_RATIO = 0.4;
const LESSON_DAY_OFFSETS = [-28, -21, -14, -7];

/** An invoice of made-up lessons that shows the profile's branding. It uses up no number. */
export function buildSampleInvoiceContent(
  localization: Localization,
  profile: Profile,
  today: LocalDate,
): DocumentContent {
  const { t } = localization;
  const priceUnits = LESSON_PRICE_UNITS[profile.currency] ?? DEFAULT_LESSON_PRICE_UNITS;
  const line = { quantity: 1, sessionCount: null };
  const lines = groupLines([
    ...LESSON_DAY_OFFSETS.map((dayOffset) => ({
      ...line,
      kind: 'session' as const,
      description: t('documents.sample.className'),
      unitPrice: fromUnits(priceUnits),
      serviceDate: addDays(today, dayOffset),
    })),
    {
      ...line,
      kind: 'custom',
      description: t('documents.sample.itemName'),
      unitPrice: fromUnits(priceUnits * WORKBOOK_PRICE_RATIO),
      serviceDate: null,
    },
  ]);
  const totalAmount = getSubtotal(lines);
  const content = buildInvoiceContent(localization, {
    ...resolveInvoiceDates({ issueDate: null, dueDate: null }, today, profile.paymentTermDays),
    number: formatInvoiceNumber(profile.nextInvoiceNumber),
    status: 'issued',
    billedGuardianName: t('documents.sample.guardianName'),
    billedStudentName: t('documents.sample.studentName'),
    lines,
    subtotal: totalAmount,
    discountAmount: ZERO_AMOUNT,
    totalAmount,
    paidAmount: ZERO_AMOUNT,
    dueAmount: totalAmount,
    earlierUnpaidAmount: ZERO_AMOUNT,
    replacedInvoiceNumber: null,
    notes: '',
  });
  return { ...content, stamp: t('documents.sample.title') };
}
