import { useNavigation } from '@react-navigation/native';

import type { Money } from '../../core/money';
import type { Teacher } from '../../db/schema';
import { recordTeacherPay, type TeacherMonth } from '../../db/teachers/teacherPay';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';

/** Returns what a tap on the month does: it records the pay, or offers its expense. Undefined if there is neither. */
export function usePayAction(
  teacher: Teacher,
  { month, pay, payout }: TeacherMonth,
): (() => unknown) | undefined {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const monthName = formatter.formatDate(month, 'monthYear');
  const hasPay = pay !== null && pay > 0;

  const recordPay = (amount: Money): Promise<boolean> =>
    runCommand(
      (context) =>
        recordTeacherPay(context, { teacherId: teacher.id, month, category: t('teachers.pay.category') }),
      {
        onSuccess: () =>
          showToast({
            message: t('teachers.pay.recordedToast', { amount: formatter.formatShortAmount(amount) }),
          }),
      },
    );

  async function requestRecording(amount: Money): Promise<void> {
    const message = t('teachers.pay.recordMessage', {
      amount: formatter.formatShortAmount(amount),
      name: teacher.name,
      month: monthName,
    });
    const isConfirmed = await confirm({
      title: t('teachers.pay.recordTitle'),
      message,
      confirmLabel: t('teachers.pay.recordConfirm'),
    });
    if (isConfirmed) await recordPay(amount);
  }

  if (payout === null) return hasPay ? () => requestRecording(pay) : undefined;

  const openExpense = (): void => navigation.navigate('ExpenseEditor', { expenseId: payout.expenseId });
  if (!hasPay || pay === payout.amount) return openExpense;
  return () =>
    showActions(monthName, [
      { label: t('teachers.pay.openExpense'), icon: 'wallet-outline', onPress: openExpense },
      {
        label: t('teachers.pay.update', { amount: formatter.formatShortAmount(pay) }),
        icon: 'refresh',
        onPress: () => recordPay(pay),
      },
    ]);
}
