import { createTestContext } from '../../../tests/support/context';
import { summarizeInvoices } from '../../../tests/support/lessons';
import {
  createIssuedInvoice,
  createPayment,
  createStudent,
  getBalance,
} from '../../../tests/support/records';
import { withConfirmation } from '../context';
import { getInvoice } from '../invoices/getInvoice';
import { saveInvoice } from '../invoices/saveInvoice';
import { voidInvoice } from '../invoices/voidInvoice';
import { deletePayment, getPayment } from './savePayment';

let context;
let studentId;

beforeEach(() => {
  context = createTestContext();
  studentId = createStudent(context);
});

test('3 × 16.10 is settled exactly by 48.30', () => {
  const invoiceId = saveInvoice(context, {
    studentId,
    lines: [{ kind: 'custom', description: 'Book', quantity: 3, unitPrice: 16_100 }],
  });

  createPayment(context, studentId, 48_300, { invoiceId });

  expect(summarizeInvoices(context, studentId)).toEqual([['paid', 48_300]]);
  expect(getBalance(context, studentId)).toBe(0);
});

test('an excess payment settles an older invoice', () => {
  createPayment(context, studentId, 20_000, { invoiceId: createIssuedInvoice(context, studentId, 50_000) });

  createPayment(context, studentId, 100_000, { invoiceId: createIssuedInvoice(context, studentId, 70_000) });

  expect(summarizeInvoices(context, studentId)).toEqual([
    ['paid', 50_000],
    ['paid', 70_000],
  ]);
});

test('a payment settles its own invoice before an older one', () => {
  createIssuedInvoice(context, studentId, 50_000);

  createPayment(context, studentId, 70_000, { invoiceId: createIssuedInvoice(context, studentId, 70_000) });

  expect(summarizeInvoices(context, studentId)).toEqual([
    ['issued', 50_000],
    ['paid', 70_000],
  ]);
});

test('a payment on a voided invoice becomes credit', () => {
  const invoiceId = createIssuedInvoice(context, studentId, 100_000);
  createPayment(context, studentId, 40_000, { invoiceId });

  voidInvoice(withConfirmation(context), invoiceId);

  expect(getBalance(context, studentId)).toBe(40_000);
});

test('credit is applied when an invoice is issued', () => {
  createPayment(context, studentId, 40_000);

  expect(getInvoice(context, createIssuedInvoice(context, studentId, 100_000))).toMatchObject({
    status: 'partially_paid',
    paidAmount: 40_000,
  });
});

test('a refund is limited to the credit', () => {
  createPayment(context, studentId, 40_000);

  expect(() => createPayment(context, studentId, 40_010, { kind: 'refund' })).toThrow('refundExceedsCredit');
});

test('a payment cannot be deleted if refunds would exceed payments', () => {
  const paymentId = createPayment(context, studentId, 40_000);
  createPayment(context, studentId, 10_000, { kind: 'refund' });

  expect(() => deletePayment(context, paymentId)).toThrow('refundsExceedPayments');
});

test('lowering a payment reopens its invoice', () => {
  const id = createPayment(context, studentId, 100_000, {
    invoiceId: createIssuedInvoice(context, studentId, 100_000),
  });

  createPayment(context, studentId, 10_000, { id });

  expect(summarizeInvoices(context, studentId)).toEqual([['partially_paid', 100_000]]);
});

test('a payment at 08:00 on 1 February in Tokyo is dated in February', () => {
  setTimeZone('Asia/Tokyo');
  context.getCurrentInstant = () => new Date('2027-01-31T23:00:00Z');

  expect(getPayment(context, createPayment(context, studentId, 40_000)).date).toBe('2027-02-01');
});
