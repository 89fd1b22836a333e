import { getInvoice, listInvoiceLines } from '../../src/db/invoices/getInvoice';
import { createClass, createStudent, listClassSessions, listStudentInvoices, markStudent } from './records';

/** A student in a Mon/Wed class at 35, with the ids of its sessions in time order. */
export function createEnrolledStudent(context, classFields = {}) {
  const studentId = createStudent(context);
  const classId = createClass(context, { studentIds: [studentId], ...classFields });
  return { studentId, classId, sessionIds: listClassSessions(context, classId).map(({ id }) => id) };
}

export function attendSessions(context, { studentId, sessionIds }, sessionCount) {
  for (const sessionId of sessionIds.slice(0, sessionCount)) markStudent(context, sessionId, studentId);
}

/** Returns a saved invoice as the input of saveInvoice or correctInvoice. */
export function getInvoiceInput(context, invoiceId) {
  return { ...getInvoice(context, invoiceId), lines: listInvoiceLines(context, invoiceId) };
}

/** Returns `[status, totalAmount]` for each invoice, in creation order. */
export function summarizeInvoices(context, studentId) {
  return listStudentInvoices(context, studentId).map(({ status, totalAmount }) => [status, totalAmount]);
}
