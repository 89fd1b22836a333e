import type { ReactNode } from 'react';

import { Chip, Row, Text } from '../../../components/ui';
import { MINUTES_PER_HOUR } from '../../../core/dates';
import type { Teacher } from '../../../db/schema';
import type { TeacherMonth } from '../../../db/teachers/teacherPay';
import { useLocalization } from '../../../hooks/useLocalization';
import { capitalizeText, joinDetails } from '../../../i18n/phrases';
import { usePayAction } from '../usePayAction';

/** A recorded month shows its expense's amount, and also the computed pay if that has changed since. */
export function MonthRow({
  teacher,
  teacherMonth,
}: {
  teacher: Teacher;
  teacherMonth: TeacherMonth;
}): ReactNode {
  const { t, formatter } = useLocalization();
  const payAction = usePayAction(teacher, teacherMonth);
  const { month, sessionCount, minuteCount, pay, payout } = teacherMonth;
  const amount = payout?.amount ?? pay;
  const trailing = amount !== null && (
    <>
      <Text variant="rowTitle">{formatter.formatAmount(amount)}</Text>
      {payout ? (
        <Chip label={t('teachers.pay.recorded')} tone="success" icon="checkmark" />
      ) : (
        amount > 0 && <Chip label={t('teachers.pay.record')} tone="accent" isPending />
      )}
    </>
  );
  return (
    <Row
      title={capitalizeText(formatter.formatDate(month, 'monthYear'))}
      subtitle={joinDetails(
        t('common.sessionCount', { count: sessionCount }),
        t('teachers.hours', { hours: formatter.formatNumber(minuteCount / MINUTES_PER_HOUR, 2) }),
        pay !== null &&
          pay !== amount &&
          t('teachers.pay.currentAmount', { amount: formatter.formatShortAmount(pay) }),
      )}
      trailing={trailing}
      onPress={payAction}
    />
  );
}
