import type { LocalDate } from '../core/dates';
import type { Money } from '../core/money';
import type { Localization } from '.';
import { joinDetails } from './phrases';

export function formatPackageName(
  { t }: Localization,
  { kind, name }: { kind: string; name: string },
): string {
  return kind === 'opening' ? t('packages.openingName') : name;
}

export function formatExpiry(
  { t, formatter }: Localization,
  expiryDate: LocalDate | null,
  today: LocalDate,
): string {
  if (expiryDate === null) return t('packages.noExpiry');
  const date = formatter.formatDate(expiryDate);
  return expiryDate < today ? t('packages.expiredOn', { date }) : t('packages.validUntil', { date });
}

/** `classIds` is null if every class is covered. */
export function formatCoveredClasses(
  { t }: Localization,
  classIds: string[] | null,
  classes: { id: string; name: string }[],
): string {
  if (classIds === null) return t('packages.allClasses');
  const names = classes.filter(({ id }) => classIds.includes(id)).map(({ name }) => name);
  return names.length === 0
    ? t('packages.noClasses')
    : t('packages.onlyClasses', { names: names.join(t('common.listSeparator')) });
}

export function formatTemplateTerms(
  { t, formatter }: Localization,
  { sessionCount, price, validityDays }: { sessionCount: number; price: Money; validityDays: number | null },
): string {
  return joinDetails(
    t('common.sessionCount', { count: sessionCount }),
    formatter.formatShortAmount(price),
    validityDays !== null && t('packages.dayCount', { count: validityDays }),
  );
}

export function formatPackageUsage(
  { t }: Localization,
  { usedSessionCount, sessionCount }: { usedSessionCount: number; sessionCount: number },
): string {
  return t('packages.usage', { used: usedSessionCount, total: sessionCount });
}
