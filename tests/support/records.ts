import { eq } from 'drizzle-orm';

import { saveAttendance } from '../../src/db/attendance/saveAttendance';
import { saveClass } from '../../src/db/classes/saveClass';
import { getToday } from '../../src/db/context';
import { issueInvoice } from '../../src/db/invoices/issueInvoice';
import { saveInvoice } from '../../src/db/invoices/saveInvoice';
import { savePackageTemplate } from '../../src/db/packages/packageTemplates';
import { sellPackage } from '../../src/db/packages/sellPackage';
import { savePayment } from '../../src/db/payments/savePayment';
import { invoices, sessions } from '../../src/db/schema';
import { getStudent } from '../../src/db/students/getStudent';
import { saveStudent } from '../../src/db/students/saveStudent';

// Builders that go through the real commands and return ids. Amounts are milliunits: 35_000 is 35.

export function createStudent(context, fields = {}) {
  return saveStudent(context, { name: 'Ana Ruiz', ...fields });
}

/** Maths on Mondays and Wednesdays at 17:00, for 60 minutes at 35, from today. */
export function createClass(context, fields = {}) {
  return saveClass(context, {
    name: 'Maths',
    color: '#2f5cd0',
    studentIds: [],
    durationMinutes: 60,
    pricePerSession: 35_000,
    weekdays: [1, 3],
    startTime: '17:00',
    startDate: getToday(context),
    includesPastSessions: true,
    ...fields,
  });
}

/** Returns session rows in time order. */
export function listClassSessions(context, classId) {
  return context.db
    .select()
    .from(sessions)
    .where(eq(sessions.classId, classId))
    .orderBy(sessions.startsAt)
    .all();
}

export function markStudent(context, sessionId, studentId, mark = 'present') {
  return saveAttendance(context, { sessionId, marks: { [studentId]: mark } });
}

/** Ten sessions for 300. */
export function createTemplate(context, fields = {}) {
  return savePackageTemplate(context, { name: '10 sessions', sessionCount: 10, price: 300_000, ...fields });
}

/** Sells ten sessions for 300. Returns the draft's id. */
export function sellTestPackage(
  context,
  studentId,
  { templateId, validityDays, classIds, sessionCount = 10, price = 300_000, ...fields } = {},
) {
  const soldTemplateId =
    templateId ?? createTemplate(context, { validityDays, classIds, sessionCount, price });
  return sellPackage(context, { studentId, templateId: soldTemplateId, sessionCount, price, ...fields });
}

export function createDraftInvoice(context, studentId, amount, fields = {}) {
  return saveInvoice(context, {
    studentId,
    lines: [{ kind: 'custom', description: 'Tuition', quantity: 1, unitPrice: amount }],
    ...fields,
  });
}

export function createIssuedInvoice(context, studentId, amount, fields = {}) {
  const invoiceId = createDraftInvoice(context, studentId, amount, fields);
  issueInvoice(context, invoiceId);
  return invoiceId;
}

export function createPayment(context, studentId, amount, fields = {}) {
  return savePayment(context, { studentId, amount, date: getToday(context), method: 'cash', ...fields });
}

/** Returns invoice rows in creation order. */
export function listStudentInvoices(context, studentId) {
  return context.db
    .select()
    .from(invoices)
    .where(eq(invoices.studentId, studentId))
    .orderBy(invoices.sequence)
    .all();
}

export function getBalance(context, studentId) {
  return getStudent(context, studentId).balance;
}
