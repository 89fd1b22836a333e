import type { NavigationProp } from '@react-navigation/native';

import { countDaysBetween, getDatePart, type LocalDate, type LocalMonth } from '../core/dates';
import type { OpenAbsence, UnmarkedSession } from '../db/dashboard/lessonBacklog';
import type { AttentionItem } from '../db/dashboard/listAttentionGroups';
import type { Debt } from '../db/dashboard/listDebts';
import type { PackageAlert } from '../db/packages/packageAlerts';
import type { Localization } from '../i18n';
import { formatSessionName, formatTimeRange, joinDetails } from '../i18n/phrases';

interface RowContext extends Localization {
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;
  today: LocalDate;
}

interface RowContent {
  title: string;
  subtitle: string;
  onPress: () => void;
}

function formatDueDate({ t, formatter, today }: RowContext, dueDate: LocalDate): string {
  if (dueDate === today) return t('dashboard.attention.debt.dueToday');
  if (dueDate < today)
    return t('dashboard.attention.debt.overdue', { count: countDaysBetween(dueDate, today) });
  return t('dashboard.attention.debt.due', { date: formatter.formatDate(dueDate, 'dayMonth') });
}

function describeDebt(context: RowContext, debt: Debt): RowContent {
  const { t, formatter, navigation } = context;
  const { studentId, soleInvoiceId, invoiceCount, dueDate } = debt;
  return {
    title: t('dashboard.attention.debt.title', {
      name: debt.studentName,
      amount: formatter.formatShortAmount(debt.amount),
    }),
    subtitle: joinDetails(
      debt.includesOpeningBalance && t('dashboard.attention.debt.opening'),
      invoiceCount > 1
        ? t('dashboard.attention.debt.invoiceCount', { total: invoiceCount })
        : debt.invoiceNumber,
      dueDate && formatDueDate(context, dueDate),
    ),
    onPress: () =>
      soleInvoiceId === null
        ? navigation.navigate('StudentDetail', { studentId })
        : navigation.navigate('InvoiceDetail', { invoiceId: soleInvoiceId }),
  };
}

function describePackageAlert(
  { t, formatter, navigation }: RowContext,
  { studentId, studentName: name, templateId, reason }: PackageAlert,
): RowContent {
  const openSale = (): void =>
    navigation.navigate('SellPackage', { studentId, templateId: templateId ?? undefined });
  if (reason.type === 'expiring') {
    return {
      title: t('dashboard.attention.package.expiring', { name }),
      subtitle: joinDetails(
        t('common.sessionsLeft', { count: reason.remainingCount }),
        t('dashboard.attention.package.validUntil', {
          date: formatter.formatDate(reason.expiryDate, 'dayMonth'),
        }),
      ),
      onPress: reason.isRenewed
        ? () => navigation.navigate('PackageDetail', { packageId: reason.packageId })
        : openSale,
    };
  }
  return {
    title:
      reason.type === 'low'
        ? t('dashboard.attention.package.low', { name, count: reason.remainingCount })
        : t('dashboard.attention.package.exhausted', { name }),
    subtitle: t('dashboard.attention.package.renew'),
    onPress: openSale,
  };
}

function describeUnmarkedSession(context: RowContext, session: UnmarkedSession): RowContent {
  const { t, formatter, navigation } = context;
  return {
    title: t('dashboard.attention.unmarked', { name: formatSessionName(context, session) }),
    subtitle: joinDetails(
      formatter.formatDate(session.startsAt, 'weekdayDayMonth'),
      formatTimeRange(context, session),
    ),
    onPress: () => navigation.navigate('SessionDetail', { sessionId: session.id }),
  };
}

function describeAbsence({ t, formatter, navigation, today }: RowContext, absence: OpenAbsence): RowContent {
  const tense = getDatePart(absence.startsAt) > today ? 'future' : 'past';
  return {
    title: t('dashboard.attention.absence.title', { name: absence.studentName }),
    subtitle: t(`dashboard.attention.absence.${tense}`, {
      name: absence.sessionName,
      date: formatter.formatDate(absence.startsAt, 'dayMonth'),
    }),
    onPress: () => navigation.navigate('MakeupEditor', { absenceId: absence.id }),
  };
}

function describeUnbilledMonth({ t, formatter, navigation }: RowContext, month: LocalMonth): RowContent {
  return {
    title: t('dashboard.attention.billing.title', { month: formatter.formatDate(month, 'month') }),
    subtitle: t('dashboard.attention.billing.hint'),
    onPress: () => navigation.navigate('MonthEnd', { month }),
  };
}

export function describeAttentionItem(context: RowContext, item: AttentionItem): RowContent {
  switch (item.kind) {
    case 'overdue':
    case 'dueSoon':
    case 'owing':
      return describeDebt(context, item.debt);
    case 'exhaustedPackage':
    case 'endingPackage':
      return describePackageAlert(context, item.alert);
    case 'unmarked':
      return describeUnmarkedSession(context, item.session);
    case 'absence':
      return describeAbsence(context, item.absence);
    case 'billing':
      return describeUnbilledMonth(context, item.month);
    case 'backup':
      return {
        title: context.t('dashboard.attention.backup.title'),
        subtitle: context.t('dashboard.attention.backup.hint'),
        onPress: () => context.navigation.navigate('Backups'),
      };
  }
}
