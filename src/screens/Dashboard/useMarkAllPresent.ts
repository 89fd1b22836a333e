import { markAllPresent, saveAttendance } from '../../db/attendance/saveAttendance';
import type { DatabaseContext } from '../../db/context';
import { getMarkBilling, type MarkBilling } from '../../db/dashboard/getMarkBilling';
import { useCommand } from '../../hooks/useCommand';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { joinDetails } from '../../i18n/phrases';

interface MarkResult extends MarkBilling {
  studentIds: string[];
}

/** Returns a function that marks the session's unmarked students present and offers Undo in a toast. */
export function useMarkAllPresent(sessionId: string): () => void {
  const { t, formatter } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();

  function markStudents(context: DatabaseContext): MarkResult {
    const studentIds = markAllPresent(context, sessionId);
    return { studentIds, ...getMarkBilling(context, sessionId, studentIds) };
  }

  function clearMarks(studentIds: string[]): void {
    const marks = Object.fromEntries(studentIds.map((studentId) => [studentId, null]));
    void runCommand((context) => saveAttendance(context, { sessionId, marks }), {
      onSuccess: () => showToast({ message: t('dashboard.hero.undone') }),
    });
  }

  function showResult({ studentIds, deductionCount, chargedAmount }: MarkResult): void {
    // The second tap of a double tap marks nobody and must not replace the toast that can undo the first.
    if (studentIds.length === 0) return;
    showToast({
      message: joinDetails(
        t('dashboard.hero.marked', { count: studentIds.length }),
        deductionCount > 0 && t('dashboard.hero.deducted', { count: deductionCount }),
        chargedAmount > 0 &&
          t('dashboard.hero.charged', { amount: formatter.formatShortAmount(chargedAmount) }),
      ),
      action: { label: t('common.undo'), onPress: () => clearMarks(studentIds) },
    });
  }

  return () => void runCommand(markStudents, { onSuccess: showResult });
}
