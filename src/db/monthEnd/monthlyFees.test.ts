import { createTestContext } from '../../../tests/support/context';
import { createMonthlyStudent } from '../../../tests/support/monthlyFees';
import { listClassSessions, listStudentInvoices, markStudent } from '../../../tests/support/records';
import { ConfirmationRequiredError } from '../../core/errors';
import { archiveClass } from '../classes/archiveClass';
import { joinClass, leaveClass } from '../classes/enrollments';
import { saveStudentRate } from '../classes/saveStudentRate';
import { withConfirmation } from '../context';
import { listInvoiceLines } from '../invoices/getInvoice';
import { issueInvoice } from '../invoices/issueInvoice';
import { saveInvoice } from '../invoices/saveInvoice';
import { deleteDraft } from '../invoices/voidInvoice';
import { listDueFees } from './dueFees';
import { prepareMonthEnd, waiveMonthlyFees } from './prepareMonthEnd';

function listTotals(context, studentId) {
  return listStudentInvoices(context, studentId).map(({ totalAmount }) => totalAmount);
}

function listDueMonths(context, lastMonth) {
  return listDueFees(context, lastMonth).map(({ month }) => month);
}

test('a fee is one line, dated the first of its month', () => {
  const context = createTestContext();
  const { studentId } = createMonthlyStudent(context);

  prepareMonthEnd(context, '2027-01');

  const [draft] = listStudentInvoices(context, studentId);
  expect(listInvoiceLines(context, draft.id)).toMatchObject([
    { kind: 'monthly_fee', description: 'Piano', unitPrice: 80_000, serviceDate: '2027-01-01' },
  ]);
});

test('attendance adds nothing to the fee', () => {
  const context = createTestContext();
  const { studentId, classId } = createMonthlyStudent(context);
  markStudent(context, listClassSessions(context, classId)[0].id, studentId);

  prepareMonthEnd(context, '2027-01');

  expect(listTotals(context, studentId)).toEqual([80_000]);
});

test('a second run bills no fee again', () => {
  const context = createTestContext();
  const { studentId } = createMonthlyStudent(context);
  prepareMonthEnd(context, '2027-01');

  prepareMonthEnd(context, '2027-01');

  expect(listTotals(context, studentId)).toEqual([80_000]);
});

test('an issued fee is not billed again', () => {
  const context = createTestContext();
  const { studentId } = createMonthlyStudent(context);
  prepareMonthEnd(context, '2027-01');
  issueInvoice(context, listStudentInvoices(context, studentId)[0].id);

  prepareMonthEnd(context, '2027-01');

  expect(listTotals(context, studentId)).toEqual([80_000]);
});

test('a fee edited on the draft keeps its new amount', () => {
  const context = createTestContext();
  const { studentId } = createMonthlyStudent(context);
  prepareMonthEnd(context, '2027-01');
  const [draft] = listStudentInvoices(context, studentId);
  const [line] = listInvoiceLines(context, draft.id);
  saveInvoice(context, { ...draft, lines: [{ ...line, unitPrice: 40_000 }] });

  prepareMonthEnd(context, '2027-01');

  expect(listTotals(context, studentId)).toEqual([40_000]);
});

test('a fee whose draft was deleted is not billed again', () => {
  const context = createTestContext();
  const { studentId } = createMonthlyStudent(context);
  prepareMonthEnd(context, '2027-01');
  deleteDraft(withConfirmation(context), listStudentInvoices(context, studentId)[0].id);

  prepareMonthEnd(context, '2027-01');

  expect(listTotals(context, studentId)).toEqual([]);
});

test('joining on the last day of a month owes its fee in full', () => {
  const context = createTestContext();
  createMonthlyStudent(context, { startDate: '2027-01-31' });

  expect(listDueFees(context, '2027-01')).toMatchObject([{ month: '2027-01', amount: 80_000 }]);
});

test('leaving and rejoining within a month owes one fee', () => {
  const context = createTestContext();
  const member = createMonthlyStudent(context);
  leaveClass(context, { ...member, date: '2027-01-08' });
  joinClass(context, { ...member, date: '2027-01-20' });

  expect(listDueMonths(context, '2027-01')).toEqual(['2027-01']);
});

test('a month between two enrolments owes no fee', () => {
  const context = createTestContext();
  const member = createMonthlyStudent(context, { startDate: '2026-11-02' });
  leaveClass(context, { ...member, date: '2026-11-30' });
  joinClass(context, { ...member, date: '2027-01-04' });

  expect(listDueMonths(context, '2027-01')).toEqual(['2026-11', '2027-01']);
});

test('no fee is due after the class has ended', () => {
  const context = createTestContext();
  createMonthlyStudent(context, { startDate: '2026-12-07', endDate: '2026-12-31' });

  expect(listDueMonths(context, '2027-02')).toEqual(['2026-12']);
});

test('no fee is due after the last session of an archived class', () => {
  const context = createTestContext();
  const { classId } = createMonthlyStudent(context);
  archiveClass(withConfirmation(context), classId);

  expect(listDueMonths(context, '2027-03')).toEqual(['2027-01']);
});

test('each month has the fee of its own rate', () => {
  const context = createTestContext();
  const member = createMonthlyStudent(context);
  saveStudentRate(context, { ...member, mode: 'monthly_fee', amount: 90_000, startMonth: '2027-02' });

  expect(listDueFees(context, '2027-02').map(({ amount }) => amount)).toEqual([80_000, 90_000]);
});

test('no fee is due from the month in which billing per session starts', () => {
  const context = createTestContext();
  const member = createMonthlyStudent(context);
  saveStudentRate(context, { ...member, mode: 'own_price', amount: 20_000, startMonth: '2027-02' });

  expect(listDueMonths(context, '2027-03')).toEqual(['2027-01']);
});

test('a fee of 0 is never due', () => {
  const context = createTestContext();
  createMonthlyStudent(context, { amount: 0 });

  expect(listDueMonths(context, '2027-01')).toEqual([]);
});

test('billing a month leaves the fees of earlier months due', () => {
  const context = createTestContext();
  createMonthlyStudent(context, { startDate: '2026-12-07' });

  prepareMonthEnd(context, '2027-01');

  expect(listDueMonths(context, '2027-01')).toEqual(['2026-12']);
});

test('waiving fees requires confirmation', () => {
  const context = createTestContext();
  createMonthlyStudent(context);

  expect(() => waiveMonthlyFees(context, '2027-01')).toThrow(ConfirmationRequiredError);
});

test('a waived fee is not billed', () => {
  const context = createTestContext();
  const { studentId } = createMonthlyStudent(context);
  waiveMonthlyFees(withConfirmation(context), '2027-01');

  prepareMonthEnd(context, '2027-01');

  expect(listTotals(context, studentId)).toEqual([]);
});
