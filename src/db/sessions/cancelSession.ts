import { eq } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import { changeMark } from '../attendance/changeMark';
import { type DatabaseContext, runCommand } from '../context';
import { absences, attendances, sessions } from '../schema';
import { getSession } from './getSession';

/** Reverses every mark, and reopens the absences that a make-up was for. Returns the ids of replacement invoices. */
export function cancelSession(context: DatabaseContext, sessionId: string): string[] {
  return runCommand(context, (transaction) => {
    const { db } = transaction;
    getSession(transaction, sessionId);
    const marks = db.select().from(attendances).where(eq(attendances.sessionId, sessionId)).all();
    if (marks.length > 0)
      transaction.consequences.push({ code: 'marksReversed', values: { count: marks.length } });
    const replacementInvoiceIds = marks.flatMap(
      ({ studentId }) => changeMark(transaction, { sessionId, studentId, mark: null }) ?? [],
    );

    db.update(absences)
      .set({ state: 'open', makeupSessionId: null })
      .where(eq(absences.makeupSessionId, sessionId))
      .run();
    db.update(sessions)
      .set({ status: 'cancelled', isEdited: true, dayOffId: null })
      .where(eq(sessions.id, sessionId))
      .run();
    return replacementInvoiceIds;
  });
}

export function reinstateSession(context: DatabaseContext, sessionId: string): void {
  runCommand(context, (transaction) => {
    const session = getSession(transaction, sessionId);
    if (session.status !== 'cancelled') return;
    // Its absences were reopened and may have been scheduled elsewhere since.
    if (session.isMakeup) throw new AppError('makeupNotReinstatable');
    transaction.db
      .update(sessions)
      .set({ status: 'scheduled', isEdited: true, dayOffId: null })
      .where(eq(sessions.id, sessionId))
      .run();
  });
}
