import { createTestContext } from '../../../tests/support/context';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
} from '../../../tests/support/records';
import { withConfirmation } from '../context';
import { voidInvoice } from '../invoices/voidInvoice';
import { saveOpeningPosition } from '../students/openingPosition';
import { getStatement } from './statementDocument';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let context;
let studentId;
beforeEach(() => {
  context = createTestContext();
  studentId = createStudent(context);
});

function getJanuaryStatement(studentIds = [studentId]) {
  return getStatement(context, { studentIds, name: 'Ruiz', range: JANUARY });
}

test('siblings at −60 and +20 close at −40', () => {
  const siblingId = createStudent(context, { name: 'Leo Ruiz' });
  createIssuedInvoice(context, studentId, 60_000);
  createPayment(context, siblingId, 20_000);

  expect(getJanuaryStatement([studentId, siblingId]).closingBalance).toBe(-40_000);
});

test('entries include both ends of the period and carry a running balance', () => {
  createIssuedInvoice(context, studentId, 60_000, { issueDate: '2027-01-01' });
  createPayment(context, studentId, 100_000, { date: '2027-01-01' });
  createPayment(context, studentId, 15_000, { date: '2027-01-31', kind: 'refund' });
  createPayment(context, studentId, 5_000, { date: '2027-02-01' });

  expect(getJanuaryStatement().entries.map(({ balance }) => balance)).toEqual([-60_000, 40_000, 25_000]);
});

test('drafts and void invoices are left out', () => {
  createDraftInvoice(context, studentId, 60_000);
  voidInvoice(withConfirmation(context), createIssuedInvoice(context, studentId, 35_000));

  expect(getJanuaryStatement().entries).toEqual([]);
});

test('a debt that was paid after the period is not asked for again', () => {
  createIssuedInvoice(context, studentId, 60_000);
  createPayment(context, studentId, 60_000, { date: '2027-02-01' });

  expect(getJanuaryStatement()).toMatchObject({ closingBalance: -60_000, dueAmount: 0 });
});

test('a debt from before the app was used is part of the opening balance', () => {
  saveOpeningPosition(withConfirmation(context), { studentId, balanceKind: 'debt', amount: 80_000 });
  createPayment(context, studentId, 30_000, { date: '2026-12-31' });

  expect(getJanuaryStatement()).toMatchObject({ openingBalance: -50_000, dueAmount: 50_000 });
});
