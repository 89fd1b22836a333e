import { createWorkflowContext } from '../../tests/support/context';
import { readSharedHtml, readSharedText, SEPA_ACCOUNT } from '../../tests/support/documents';
import {
  createClass,
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
  listClassSessions,
  listStudentInvoices,
  markStudent,
} from '../../tests/support/records';
import { withConfirmation } from '../db/context';
import { getInvoice } from '../db/invoices/getInvoice';
import { saveInvoice } from '../db/invoices/saveInvoice';
import { voidInvoice } from '../db/invoices/voidInvoice';
import { saveSepaAccount } from '../db/profile/branding';
import {
  printInvoice,
  shareInvoicePdf,
  shareInvoiceReceipt,
  shareInvoicesPdf,
  shareInvoiceText,
  sharePaymentReceipt,
  sharePaymentReminder,
  shareStatement,
} from './billingDocuments';

let context;
let studentId;
beforeEach(async () => {
  context = await createWorkflowContext();
  studentId = createStudent(context, { name: 'Lucía Ortega', guardianName: 'Elena Ortega' });
});

async function shareAndReadInvoice(invoiceId) {
  await shareInvoicePdf(context, invoiceId);
  return readSharedText(context);
}

describe('a draft', () => {
  test('of 100 asks for 60 if the student has a credit of 40', async () => {
    createPayment(context, studentId, 40_000);

    expect(await shareAndReadInvoice(createDraftInvoice(context, studentId, 100_000))).toContain(
      'Total €100.00 Credit applied −€40.00 Amount due €60.00',
    );
  });

  test('shows the dates that it will have once issued', async () => {
    expect(await shareAndReadInvoice(createDraftInvoice(context, studentId, 100_000))).toContain(
      'Issued 11 Jan 2027 Due 25 Jan 2027',
    );
  });

  test.each([shareInvoicePdf, shareInvoiceText, printInvoice])(
    'is numbered but not issued by %p',
    async (workflow) => {
      const invoiceId = createDraftInvoice(context, studentId, 100_000);

      await workflow(context, invoiceId);

      expect(getInvoice(context, invoiceId)).toMatchObject({ number: 'INV-0001', status: 'draft' });
    },
  );

  test('keeps its number when shared again', async () => {
    const draftId = createDraftInvoice(context, studentId, 100_000);
    await shareInvoicePdf(context, draftId);

    expect(await shareAndReadInvoice(draftId)).toContain('INV-0001');
  });

  test('that was shared twice has used up one number', async () => {
    const draftId = createDraftInvoice(context, studentId, 100_000);
    await shareInvoicePdf(context, draftId);
    await shareInvoicePdf(context, draftId);

    const nextInvoiceId = createIssuedInvoice(context, studentId, 35_000);

    expect(getInvoice(context, nextInvoiceId).number).toBe('INV-0002');
  });

  test('that is empty prevents the numbering of those shared with it', async () => {
    const invoiceIds = [
      createDraftInvoice(context, studentId, 100_000),
      saveInvoice(context, { studentId, lines: [] }),
    ];

    await expect(shareInvoicesPdf(context, invoiceIds)).rejects.toThrow('invoiceEmpty');

    expect(getInvoice(context, invoiceIds[0]).number).toBeNull();
  });

  test('does not count credit that another draft in the same file takes', async () => {
    createPayment(context, studentId, 40_000);

    await shareInvoicesPdf(context, [
      createDraftInvoice(context, studentId, 100_000),
      createDraftInvoice(context, studentId, 50_000),
    ]);

    expect(readSharedText(context).match(/Amount due \S+/g)).toEqual([
      'Amount due €60.00',
      'Amount due €50.00',
    ]);
  });
});

test('a file of several invoices shows what they ask for together', async () => {
  const siblingId = createStudent(context, { name: 'Pablo Ortega' });

  await shareInvoicesPdf(context, [
    createDraftInvoice(context, studentId, 45_000),
    createDraftInvoice(context, siblingId, 135_000),
  ]);

  expect(readSharedText(context)).toContain('Amount due €45.00 Due on 2 invoices together €180.00');
});

describe('an invoice', () => {
  test('groups equal lessons and lists their dates', async () => {
    const classId = createClass(context, { studentIds: [studentId], startDate: '2026-12-28' });
    for (const { id } of listClassSessions(context, classId).slice(0, 3)) markStudent(context, id, studentId);

    expect(await shareAndReadInvoice(listStudentInvoices(context, studentId)[0].id)).toContain(
      'Maths 28, 30 Dec · 4 Jan 3 €35.00 €105.00',
    );
  });

  test('shows an earlier debt apart from its own total', async () => {
    const invoiceId = createIssuedInvoice(context, studentId, 100_000);
    createIssuedInvoice(context, studentId, 30_000, { issueDate: '2026-12-01' });

    expect(await shareAndReadInvoice(invoiceId)).toContain(
      'Amount due €100.00 Also unpaid from earlier €30.00',
    );
  });

  test('does not show the debt of a later invoice', async () => {
    const invoiceId = createIssuedInvoice(context, studentId, 100_000);
    createIssuedInvoice(context, studentId, 7_000);

    expect(await shareAndReadInvoice(invoiceId)).not.toContain('Also unpaid');
  });

  test('shows a discount only up to its subtotal', async () => {
    const invoiceId = createIssuedInvoice(context, studentId, 30_000, { discountAmount: 50_000 });

    expect(await shareAndReadInvoice(invoiceId)).toContain('Subtotal €30.00 Discount −€30.00 Total €0.00');
  });

  test('that is void says so', async () => {
    const invoiceId = createIssuedInvoice(context, studentId, 100_000);
    voidInvoice(withConfirmation(context), invoiceId);

    expect(await shareAndReadInvoice(invoiceId)).toContain('This invoice is void.');
  });

  test('that is void asks for no payment', async () => {
    saveSepaAccount(context, SEPA_ACCOUNT);
    const invoiceId = createIssuedInvoice(context, studentId, 100_000);
    voidInvoice(withConfirmation(context), invoiceId);

    await shareInvoicePdf(context, invoiceId);

    expect(readSharedHtml(context)).not.toMatch(/Amount due|IBAN|<svg/);
  });

  test.each([
    ['ja', '田中 花子 様'],
    ['ko', '田中 花子 님'],
  ])('in %s addresses "%s"', async (language, addressee) => {
    context = await createWorkflowContext({ language });
    const invoiceId = createIssuedInvoice(
      context,
      createStudent(context, { guardianName: '田中 花子' }),
      35_000,
    );

    expect(await shareAndReadInvoice(invoiceId)).toContain(addressee);
  });

  test('has a valid file name for a student named "A/B: C"', async () => {
    await shareInvoicePdf(
      context,
      createIssuedInvoice(context, createStudent(context, { name: 'A/B: C' }), 35_000),
    );

    expect(decodeURIComponent(context.phone.sharedUris[0].split('/').at(-1))).toBe(
      'Invoice INV-0001 A B C.pdf',
    );
  });
});

describe('a text', () => {
  test('of an invoice has its lines, totals and bank details', async () => {
    saveSepaAccount(context, SEPA_ACCOUNT);

    await shareInvoiceText(context, createIssuedInvoice(context, studentId, 100_000));

    expect(context.phone.sharedTexts[0].split('\n\n')).toEqual([
      'Hello Elena Ortega,',
      'Invoice INV-0001 · Lucía Ortega\n• Tuition: €100.00',
      'Total: €100.00\nAmount due: €100.00\nDue: 25 Jan 2027',
      'Payment details\nMarta Vidal\nIBAN ES91 2100 0418 4502 0005 1332\nReference INV-0001',
      'Thank you,\nStudy Room',
    ]);
  });

  test.each([
    ['2027-01-25T12:00', '€60 is due on 25 Jan 2027'],
    ['2027-01-26T12:00', '€60 is still unpaid on invoice INV-0001'],
  ])('that reminds on %s says "%s"', async (now, phrase) => {
    const invoiceId = createIssuedInvoice(context, studentId, 100_000);
    createPayment(context, studentId, 40_000, { invoiceId });
    context.setNow(now);

    await sharePaymentReminder(context, invoiceId);

    expect(context.phone.sharedTexts[0]).toContain(phrase);
  });

  test('does not wait for a share that never settles', async () => {
    context.device.shareSheet.shareText = () => new Promise(() => undefined);

    await expect(
      shareInvoiceText(context, createIssuedInvoice(context, studentId, 35_000)),
    ).resolves.toBeUndefined();
  });

  test('reports a share sheet that fails to open', async () => {
    context.device.shareSheet.shareText = () => Promise.reject(new Error('No activity'));

    await expect(shareInvoiceText(context, createIssuedInvoice(context, studentId, 35_000))).rejects.toThrow(
      'shareFailed',
    );
  });
});

describe('a receipt', () => {
  test('of a part payment shows its own amount and invoice', async () => {
    const invoiceId = createIssuedInvoice(context, studentId, 100_000);

    await sharePaymentReceipt(context, createPayment(context, studentId, 40_000, { invoiceId }));

    expect(readSharedText(context)).toContain('Invoice INV-0001 €40.00 Amount received €40.00');
  });

  test('of a refund does not claim that money was received', async () => {
    createPayment(context, studentId, 40_000);

    await sharePaymentReceipt(context, createPayment(context, studentId, 15_000, { kind: 'refund' }));

    expect(readSharedText(context)).toContain('Amount refunded €15.00');
  });

  test('of a paid invoice is for the whole, dated by the payment that settled it', async () => {
    const invoiceId = createIssuedInvoice(context, studentId, 100_000);
    createPayment(context, studentId, 40_000, { invoiceId, date: '2027-01-12' });
    createPayment(context, studentId, 60_000, { date: '2027-01-15' });
    createPayment(context, studentId, 20_000, { date: '2027-01-20' });

    await shareInvoiceReceipt(context, invoiceId);

    expect(readSharedText(context)).toMatch(/Paid on 15 Jan 2027 .* Amount received €100\.00/);
  });

  test('is refused for an invoice that is only part paid', async () => {
    const invoiceId = createIssuedInvoice(context, studentId, 100_000);
    createPayment(context, studentId, 40_000, { invoiceId });

    await expect(shareInvoiceReceipt(context, invoiceId)).rejects.toThrow('receiptNeedsPaidInvoice');
  });
});

test('a statement has the opening balance, the totals of the period and the closing balance', async () => {
  createIssuedInvoice(context, studentId, 30_000, { issueDate: '2026-12-31' });
  createIssuedInvoice(context, studentId, 100_000);
  createPayment(context, studentId, 70_000);

  await shareStatement(context, {
    studentIds: [studentId],
    name: 'Ortega',
    range: { startDate: '2027-01-01', endDate: '2027-01-31' },
  });

  expect(readSharedText(context)).toContain(
    'Opening balance −€30.00 Invoices −€100.00 Payments €70.00 Closing balance −€60.00',
  );
});
