import { eq } from 'drizzle-orm';

import { createTestContext, createWorkflowContext, readFileText } from '../../tests/support/context';
import {
  createClass,
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
  listClassSessions,
  markStudent,
} from '../../tests/support/records';
import { LANGUAGES } from '../core/locale';
import { parseStudentCsv } from '../core/studentCsv';
import { withConfirmation } from '../db/context';
import { countExportRows, listStudentExportRows } from '../db/csv/exportRows';
import { importStudents } from '../db/csv/importStudents';
import { saveExpense } from '../db/expenses/saveExpense';
import { linkSiblings } from '../db/families/linkSiblings';
import { voidInvoice } from '../db/invoices/voidInvoice';
import { students } from '../db/schema';
import { shareCsvExport } from './csvExports';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

async function exportText(context, kind) {
  await shareCsvExport(context, kind, JANUARY);
  return readFileText(context.phone, context.phone.sharedUris[0]);
}

async function exportLines(context, kind) {
  return (await exportText(context, kind)).trim().split('\r\n');
}

test('payments in the range are listed with refunds negative', async () => {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  createPayment(context, studentId, 5_000, { date: '2026-12-31' });
  createPayment(context, studentId, 100_000, { invoiceId: createIssuedInvoice(context, studentId, 60_000) });
  createPayment(context, studentId, 40_000, { kind: 'refund' });

  expect(await exportLines(context, 'payments')).toEqual([
    'Date,Student,Type,Method,Invoice,Amount,Currency,Notes',
    '2027-01-11,Ana Ruiz,Payment,Cash,INV-0001,100.00,EUR,',
    '2027-01-11,Ana Ruiz,Refund,Cash,,-40.00,EUR,',
  ]);
});

describe('invoices', () => {
  let context;
  let studentId;
  beforeEach(async () => {
    context = await createWorkflowContext();
    studentId = createStudent(context);
  });

  test('an issued one has its total, paid and outstanding amounts', async () => {
    createPayment(context, studentId, 40_000, {
      invoiceId: createIssuedInvoice(context, studentId, 100_000),
    });

    expect((await exportLines(context, 'invoices')).slice(1)).toEqual([
      'INV-0001,2027-01-11,2027-01-25,Ana Ruiz,,Part paid,0.00,100.00,40.00,60.00,EUR',
    ]);
  });

  test('a void one has no amounts', async () => {
    voidInvoice(withConfirmation(context), createIssuedInvoice(context, studentId, 70_000));

    expect((await exportLines(context, 'invoices')).slice(1)).toEqual([
      'INV-0001,2027-01-11,2027-01-25,Ana Ruiz,,Void,,,,,EUR',
    ]);
  });

  test('a draft is omitted', async () => {
    createDraftInvoice(context, studentId, 10_000, { issueDate: '2027-01-11' });

    expect((await exportLines(context, 'invoices')).slice(1)).toEqual([]);
  });
});

test('expenses use the headers and separators of the language', async () => {
  const context = await createWorkflowContext({ language: 'es' });
  saveExpense(context, { amount: 14_990, date: '2027-01-05', category: 'Libros', note: '=2+2' });

  expect(await exportLines(context, 'expenses')).toEqual([
    'Fecha;Categoría;Importe;Moneda;Observaciones',
    "2027-01-05;Libros;14,99;EUR;'=2+2",
  ]);
});

test('attendance has one row per mark', async () => {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  const [session] = listClassSessions(context, createClass(context, { studentIds: [studentId] }));
  markStudent(context, session.id, studentId, 'late');

  expect((await exportLines(context, 'attendance')).slice(1)).toEqual([
    '2027-01-11,17:00,60,Maths,,Ana Ruiz,Late',
  ]);
});

test('the row counts follow the range, except for students', async () => {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  createPayment(context, studentId, 5_000, { date: '2026-12-31' });
  createIssuedInvoice(context, studentId, 70_000);

  expect(countExportRows(context, JANUARY)).toEqual({
    payments: 0,
    invoices: 1,
    expenses: 0,
    attendance: 0,
    students: 1,
  });
});

test('the file is named after its content and range', async () => {
  const context = await createWorkflowContext();

  await shareCsvExport(context, 'payments', JANUARY);

  expect(decodeURIComponent(context.phone.sharedUris[0])).toMatch(/\/Payments 2027-01-01 - 2027-01-31\.csv$/);
});

/** Replaces ids, which an import generates anew, by the names of each student's family members. */
function describeStudents(context) {
  const rows = listStudentExportRows(context);
  return rows
    .map(({ id, createdAt, familyId, ...fields }) => ({
      ...fields,
      memberNames: rows
        .filter((row) => familyId !== null && row.familyId === familyId)
        .map(({ name }) => name)
        .sort(),
    }))
    .sort((left, right) => left.searchText.localeCompare(right.searchText));
}

test.each(LANGUAGES)('the student list exported in %s imports again unchanged', async (language) => {
  const context = await createWorkflowContext({ language });
  const studentIds = [
    {
      name: '=Ana "Co", Jr',
      guardianName: '@Elena; Ruiz',
      phone: '+34 600 00 00 00',
      email: 'ana@example.com',
      notes: '- one\n- two',
    },
    { name: '髙橋さくら', phone: '0901234567', notes: "'=quoted" },
    { name: '김민준', phone: '010-1234-5678' },
    { name: '김민준', phone: '912345 / 678901' },
    { name: 'Nguyễn Thị Hường', notes: '1/2' },
  ].map((fields) => createStudent(context, fields));
  linkSiblings(context, studentIds.slice(0, 2), 'Kim');
  linkSiblings(context, studentIds.slice(2, 4), 'Kim');
  context.db.update(students).set({ isArchived: true }).where(eq(students.id, studentIds[4])).run();
  const otherContext = createTestContext();

  importStudents(otherContext, parseStudentCsv(await exportText(context, 'students')).students);

  expect(describeStudents(otherContext)).toEqual(describeStudents(context));
});
