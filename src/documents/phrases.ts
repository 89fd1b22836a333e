import { groupBy } from '../core/collections';
import { getMonthPart, type LocalDate } from '../core/dates';
import type { LineGroup } from '../core/lineGroups';
import type { Localization } from '../i18n';
import { joinDetails } from '../i18n/phrases';
import type { DocumentContent } from './layout';

interface BilledNames {
  billedStudentName: string;
  billedGuardianName: string;
}

/** Returns the guardian's name, or the student's if there is none, with the language's honorific. */
export function formatAddresseeName({ t }: Localization, names: BilledNames): string {
  return t('documents.addressee', { name: names.billedGuardianName || names.billedStudentName });
}

export function buildAddressee(
  localization: Localization,
  label: string,
  names: BilledNames,
): DocumentContent['addressee'] {
  return {
    label,
    name: formatAddresseeName(localization, names),
    detail:
      names.billedGuardianName && localization.t('documents.forStudent', { name: names.billedStudentName }),
  };
}

export function formatInvoiceName({ t }: Localization, invoiceNumber: string | null): string {
  return `${t('documents.invoice.title')} ${invoiceNumber ?? ''}`.trim();
}

/** Stands for the list of days in a formatted date. No month has this number. */
const PLACEHOLDER_DAY = '28';

/** Names each month once, in the region's order: "Dec 14, 16 · Jan 4" or "14, 16 Dec · 4 Jan". */
function formatLessonDates({ t, formatter }: Localization, dates: LocalDate[]): string {
  const months = [...groupBy(dates, getMonthPart)].map(([month, monthDates]) => {
    const days = monthDates.map((date) => Number(date.slice(-2))).join(t('common.listSeparator'));
    return formatter.formatDate(`${month}-${PLACEHOLDER_DAY}`, 'dayMonth').replace(PLACEHOLDER_DAY, days);
  });
  return joinDetails(...months);
}

/** Returns what is shown below a line's description: its lesson dates, months or session count. */
export function formatLineDetail(
  localization: Localization,
  { kind, dates, sessionCount }: LineGroup,
): string {
  const { t, formatter } = localization;
  switch (kind) {
    case 'session':
      return formatLessonDates(localization, dates);
    case 'monthly_fee':
      return joinDetails(
        t('documents.line.monthlyFee'),
        ...dates.map((date) => formatter.formatDate(date, 'monthYear')),
      );
    case 'package':
      return t('documents.line.package', { count: sessionCount ?? 0 });
    case 'prepaid_session':
      return t('documents.line.prepaidSession');
    case 'custom':
      return '';
  }
}
