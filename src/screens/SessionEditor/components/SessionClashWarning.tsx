import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { ClashBanner } from '../../../components/ClashBanner';
import { ErrorBanner } from '../../../components/ui';
import { joinDateTime, type LocalDate } from '../../../core/dates';
import { listEnrolledStudentIds } from '../../../db/calendar/getSessionEditorData';
import type { SessionBooking } from '../../../db/sessions/clashes';
import type { SessionInput } from '../../../db/sessions/saveSession';
import { useQuery } from '../../../hooks/useQuery';

/** The roster of a class's session depends on the date that it moves to. */
function EnrolledClashBanner({
  classId,
  date,
  ...booking
}: SessionBooking & { classId: string; date: LocalDate }): ReactNode {
  const query = useQuery(listEnrolledStudentIds, classId, date);
  return query.status === 'error' ? (
    <ErrorBanner query={query} />
  ) : (
    <ClashBanner {...booking} studentIds={query.data} />
  );
}

export function SessionClashWarning({
  control,
  isMakeup,
}: {
  control: Control<SessionInput>;
  isMakeup: boolean;
}): ReactNode {
  const [sessionId, classId, date, startTime, durationMinutes, teacherId, studentIds] = useWatch({
    control,
    name: ['id', 'classId', 'date', 'startTime', 'durationMinutes', 'teacherId', 'studentIds'],
  });
  const booking = {
    sessionId,
    startsAt: joinDateTime(date, startTime),
    durationMinutes,
    teacherId: teacherId ?? null,
    studentIds: studentIds ?? [],
  };
  return classId && !isMakeup ? (
    <EnrolledClashBanner {...booking} classId={classId} date={date} />
  ) : (
    <ClashBanner {...booking} />
  );
}
