import { createTestContext } from '../../../tests/support/context';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
  getBalance,
} from '../../../tests/support/records';
import { getPaymentForm } from './paymentForm';
import { previewPayment } from './previewPayment';

test('a student with one unpaid invoice is prefilled with it and its outstanding amount', () => {
  const context = createTestContext();
  const studentId = createStudent(context);
  const invoiceId = createIssuedInvoice(context, studentId, 100_000);
  createPayment(context, studentId, 40_000, { invoiceId });

  expect(getPaymentForm(context, { studentId }).values).toMatchObject({ invoiceId, amount: 60_000 });
});

test('a student with two unpaid invoices is prefilled with the whole debt and no invoice', () => {
  const context = createTestContext();
  const studentId = createStudent(context);
  createIssuedInvoice(context, studentId, 100_000);
  createIssuedInvoice(context, studentId, 50_000);

  expect(getPaymentForm(context, { studentId }).values).toMatchObject({ invoiceId: null, amount: 150_000 });
});

test('a draft is prefilled with its total less the credit', () => {
  const context = createTestContext();
  const studentId = createStudent(context);
  createPayment(context, studentId, 40_000);
  const invoiceId = createDraftInvoice(context, studentId, 100_000);

  expect(getPaymentForm(context, { invoiceId }).values.amount).toBe(60_000);
});

test('a refund is prefilled with the credit', () => {
  const context = createTestContext();
  const studentId = createStudent(context);
  createPayment(context, studentId, 40_000);

  expect(getPaymentForm(context, { studentId, kind: 'refund' }).values.amount).toBe(40_000);
});

test('the method is that of the payment recorded last, whatever its date', () => {
  const context = createTestContext();
  const studentId = createStudent(context);
  createPayment(context, studentId, 10_000, { method: 'transfer' });
  createPayment(context, studentId, 10_000, { method: 'qr', date: '2026-12-01' });

  expect(getPaymentForm(context, { studentId }).values.method).toBe('qr');
});

describe('previewPayment', () => {
  function previewOverpayment(context, studentId) {
    const invoiceId = createDraftInvoice(context, studentId, 100_000);
    return previewPayment(context, {
      studentId,
      invoiceId,
      amount: 120_000,
      date: '2027-01-11',
      method: 'cash',
    });
  }

  test('overpaying a draft issues it, pays it and leaves credit', () => {
    const context = createTestContext();

    expect(previewOverpayment(context, createStudent(context))).toEqual({
      issuesDraft: true,
      invoiceOutstandingAmount: 0,
      balance: 20_000,
    });
  });

  test('it stores nothing', () => {
    const context = createTestContext();
    const studentId = createStudent(context);

    previewOverpayment(context, studentId);

    expect(getBalance(context, studentId)).toBe(0);
  });
});
