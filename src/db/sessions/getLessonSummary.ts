import { requireRecord } from '../../core/errors';
import type { LessonSummary, SummaryStudent } from '../../core/lessonSummary';
import type { AttendanceEntry } from '../attendance/listAttendanceEntries';
import type { DatabaseContext } from '../context';
import { getSessionDetail } from './getSessionDetail';

function toSummaryStudent(entries: AttendanceEntry[], studentId: string): SummaryStudent {
  const { studentName, savedMark, savedBilling, plannedBilling } = requireRecord(
    entries.find((entry) => entry.studentId === studentId),
  );
  const billing = savedBilling?.source === 'package' ? savedBilling : plannedBilling;
  return {
    name: studentName,
    mark: savedMark,
    remainingSessionCount: billing.source === 'package' ? billing.remainingSessionCount : null,
    classmateNames: entries
      .filter((entry) => entry.studentId !== studentId)
      .map((entry) => entry.studentName),
  };
}

/** Returns the version for the whole class if `studentId` is null. */
export function getLessonSummary(
  context: DatabaseContext,
  sessionId: string,
  studentId: string | null,
): LessonSummary {
  const { classId, name, isMakeup, startsAt, durationMinutes, topic, note, homework, entries } =
    getSessionDetail(context, sessionId);
  const student = studentId === null ? null : toSummaryStudent(entries, studentId);
  return { classId, name, isMakeup, startsAt, durationMinutes, topic, note, homework, student };
}
