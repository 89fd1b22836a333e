import { createTestContext } from '../../../tests/support/context';
import { createDraftInvoice, createIssuedInvoice, createStudent } from '../../../tests/support/records';
import { isOverdue } from '../../core/invoices';
import { withConfirmation } from '../context';
import { saveStudent } from '../students/saveStudent';
import { getInvoice } from './getInvoice';
import { issueInvoice } from './issueInvoice';
import { saveInvoice } from './saveInvoice';
import { deleteDraft } from './voidInvoice';

let context;
let studentId;

beforeEach(() => {
  context = createTestContext();
  studentId = createStudent(context);
});

test('the dates follow the day of issue and the payment term', () => {
  const invoiceId = createDraftInvoice(context, studentId, 100_000);
  context.setNow('2027-01-20T09:00');

  issueInvoice(context, invoiceId);

  expect(getInvoice(context, invoiceId)).toMatchObject({ issueDate: '2027-01-20', dueDate: '2027-02-03' });
});

test('an empty draft cannot be issued', () => {
  expect(() => issueInvoice(context, saveInvoice(context, { studentId, lines: [] }))).toThrow('invoiceEmpty');
});

test('a deleted draft uses no number', () => {
  createIssuedInvoice(context, studentId, 100_000);
  deleteDraft(withConfirmation(context), createDraftInvoice(context, studentId, 100_000));

  expect(getInvoice(context, createIssuedInvoice(context, studentId, 100_000)).number).toBe('INV-0002');
});

test('a numbered invoice cannot be deleted', () => {
  expect(() => deleteDraft(context, createIssuedInvoice(context, studentId, 100_000))).toThrow(
    'invoiceNumbered',
  );
});

test('the lines of an issued invoice cannot be saved over', () => {
  const id = createIssuedInvoice(context, studentId, 100_000);

  expect(() => saveInvoice(context, { id, studentId, lines: [] })).toThrow('invoiceNotDraft');
});

test('an issued invoice keeps the name that it was billed to', () => {
  const invoiceId = createIssuedInvoice(context, studentId, 100_000);

  saveStudent(context, { id: studentId, name: 'Ana Vega' });

  expect(getInvoice(context, invoiceId).billedStudentName).toBe('Ana Ruiz');
});

test('an issued total of 0 is paid', () => {
  expect(getInvoice(context, createIssuedInvoice(context, studentId, 0)).status).toBe('paid');
});

test.each([
  ['2027-01-25', false],
  ['2027-01-26', true],
])('an unpaid invoice due on 25 January is overdue on %s: %s', (today, expected) => {
  expect(isOverdue(getInvoice(context, createIssuedInvoice(context, studentId, 100_000)), today)).toBe(
    expected,
  );
});
