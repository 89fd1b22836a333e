import { createTestContext, createTestLocalization } from '../../../tests/support/context';
import { createIssuedInvoice, createPayment, createStudent } from '../../../tests/support/records';
import { withConfirmation } from '../context';
import { getInvoice } from '../invoices/getInvoice';
import { getProfile } from './profile';
import { changeCurrency, saveNextInvoiceNumber, savePaymentTerm, saveTextSetting } from './settings';

let context;
beforeEach(() => {
  context = createTestContext();
});

function formatTotal(invoiceId) {
  const { formatter } = createTestLocalization({ currency: getProfile(context).currency });
  return formatter.formatAmount(getInvoice(context, invoiceId).totalAmount);
}

test('changing the currency relabels an amount and keeps its fraction, in both directions', () => {
  const invoiceId = createIssuedInvoice(context, createStudent(context), 100_500);

  changeCurrency(context, 'JPY');
  const totalInYen = formatTotal(invoiceId);
  changeCurrency(context, 'EUR');

  expect([totalInYen, formatTotal(invoiceId)]).toEqual(['JP¥100.5', '€100.50']);
});

test('a fraction stored under another currency can be paid', () => {
  const studentId = createStudent(context);
  const invoiceId = createIssuedInvoice(context, studentId, 100_500);
  changeCurrency(context, 'JPY');

  createPayment(context, studentId, 100_500, { invoiceId });

  expect(getInvoice(context, invoiceId).status).toBe('paid');
});

test('the next invoice takes a raised number', () => {
  saveNextInvoiceNumber(withConfirmation(context), { value: 120 });

  expect(getInvoice(context, createIssuedInvoice(context, createStudent(context), 35_000)).number).toBe(
    'INV-0120',
  );
});

test('raising the invoice number requires confirmation', () => {
  expect(() => saveNextInvoiceNumber(context, { value: 120 })).toThrow('invoiceNumberRaised');
});

test('the invoice number cannot be lowered', () => {
  createIssuedInvoice(context, createStudent(context), 35_000);

  expect(() => saveNextInvoiceNumber(withConfirmation(context), { value: 1 })).toThrow('invoiceNumberTooLow');
});

test('the payment term applies only to invoices issued afterwards', () => {
  const studentId = createStudent(context);
  const earlierId = createIssuedInvoice(context, studentId, 35_000);

  savePaymentTerm(context, { value: 7 });
  const laterId = createIssuedInvoice(context, studentId, 35_000);

  expect([earlierId, laterId].map((id) => getInvoice(context, id).dueDate)).toEqual([
    '2027-01-25',
    '2027-01-18',
  ]);
});

test('saving one text leaves the others unchanged', () => {
  saveTextSetting(context, 'billingPolicy', { text: 'Pay within a week.' });

  saveTextSetting(context, 'diaryPolicy', { text: 'Give a day of notice.' });

  expect(getProfile(context)).toMatchObject({
    businessName: 'Study Room',
    billingPolicy: 'Pay within a week.',
    diaryPolicy: 'Give a day of notice.',
  });
});

test('a business name of only spaces is rejected', () => {
  expect(() => saveTextSetting(context, 'businessName', { text: '  ' })).toThrow('required');
});
