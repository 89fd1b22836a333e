import { PNG } from 'pngjs';
import { encode } from 'uqr';
import { QRPay } from 'vietnam-qr-pay';

import { saveInvoice } from '../src/db/invoices/saveInvoice';
import { saveSepaAccount, saveVietQrAccount } from '../src/db/profile/branding';
import { saveTextSetting } from '../src/db/profile/settings';
import {
  shareInvoicePdf,
  shareInvoiceReceipt,
  shareInvoicesPdf,
  sharePaymentReceipt,
  shareStatement,
} from '../src/workflows/billingDocuments';
import { createWorkflowContext } from '../tests/support/context';
import { readSharedHtml, SEPA_ACCOUNT } from '../tests/support/documents';
import { createIssuedInvoice, createPayment, createStudent } from '../tests/support/records';
import { initializeSqlite } from '../tests/support/sqlite';
import { printToPdf } from './support/pdf';
import { expect, test } from './support/test';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test.beforeAll(initializeSqlite);

async function createNotebook(options = {}) {
  const notebook = await createWorkflowContext(options);
  saveTextSetting(notebook, 'billingPolicy', { text: 'Pay within two weeks.' });
  saveTextSetting(notebook, 'diaryPolicy', { text: 'Give a day of notice.' });
  saveSepaAccount(notebook, SEPA_ACCOUNT);
  return notebook;
}

function printHtml(page, html) {
  return printToPdf(page.context(), html, test.info().outputPath('document.pdf'));
}

async function printInvoice(page, notebook, invoiceId) {
  await shareInvoicePdf(notebook, invoiceId);
  return printHtml(page, readSharedHtml(notebook));
}

const SHARE_WORKFLOWS = {
  'an invoice': (notebook, { invoiceId }) => shareInvoicePdf(notebook, invoiceId),
  'an invoice receipt': (notebook, { invoiceId }) => shareInvoiceReceipt(notebook, invoiceId),
  'a payment receipt': (notebook, { paymentId }) => sharePaymentReceipt(notebook, paymentId),
  'a statement': (notebook, { studentId }) =>
    shareStatement(notebook, { studentIds: [studentId], name: 'Ana Ruiz', range: JANUARY }),
};

for (const [name, share] of Object.entries(SHARE_WORKFLOWS)) {
  test(`${name} of one line is one A4 page with the billing policy above the diary policy`, async ({
    page,
  }) => {
    const notebook = await createNotebook();
    const studentId = createStudent(notebook);
    const invoiceId = createIssuedInvoice(notebook, studentId, 100_000);
    await share(notebook, {
      studentId,
      invoiceId,
      paymentId: createPayment(notebook, studentId, 100_000, { invoiceId }),
    });

    const pdf = await printHtml(page, readSharedHtml(notebook));

    expect(pdf.info).toMatch(/Pages: +1\nEncrypted: +no\nPage size: .*\(A4\)/);
    expect(pdf.text).toMatch(/Pay within two weeks\.[^]*Give a day of notice\./);
  });
}

test('sixty lines break between rows', async ({ page }) => {
  const notebook = await createNotebook();
  const lines = Array.from({ length: 60 }, (_, index) => ({
    kind: 'package',
    description: `Course ${index + 1}`,
    sessionCount: index + 1,
    quantity: 1,
    unitPrice: 10_000,
  }));

  const { pageTexts } = await printInvoice(
    page,
    notebook,
    saveInvoice(notebook, { studentId: createStudent(notebook), lines }),
  );

  const wholeRows = pageTexts.flatMap(
    (text) => text.match(/Course (\d+)\s[^C]*?Package of \1 session/g) ?? [],
  );
  expect(pageTexts.length).toBeGreaterThan(1);
  expect(wholeRows).toHaveLength(60);
});

test('the invoices of siblings each start a page', async ({ page }) => {
  const notebook = await createNotebook();
  await shareInvoicesPdf(
    notebook,
    ['Ana Ruiz', 'Leo Ruiz'].map((name) =>
      createIssuedInvoice(notebook, createStudent(notebook, { name }), 35_000),
    ),
  );

  const { pageTexts } = await printHtml(page, readSharedHtml(notebook));

  expect(pageTexts).toEqual([expect.stringContaining('Ana Ruiz'), expect.stringContaining('Leo Ruiz')]);
});

test('Vietnamese, Japanese and Korean text renders in an English invoice', async ({ page }) => {
  const notebook = await createNotebook({ currency: 'VND' });
  const studentId = createStudent(notebook, { name: '髙橋さくら', guardianName: 'Nguyễn Thị Hường' });

  const { text } = await printInvoice(
    page,
    notebook,
    createIssuedInvoice(notebook, studentId, 12_500_000_000, { notes: '김민준 ₩' }),
  );

  for (const expectedText of ['Nguyễn Thị Hường', '髙橋さくら', '김민준', '₫12,500,000', '₩'])
    expect(text).toContain(expectedText);
});

test('markup in a name, note and policy prints as typed', async ({ page }) => {
  const markup = '<b>Ana</b> & "Co"';
  const notebook = await createNotebook();
  saveTextSetting(notebook, 'billingPolicy', { text: markup });
  const invoiceId = createIssuedInvoice(notebook, createStudent(notebook, { name: markup }), 35_000, {
    notes: markup,
  });

  const { text } = await printInvoice(page, notebook, invoiceId);

  expect(text.match(/<b>Ana<\/b> & "Co"/g)).toHaveLength(3);
});

test('line breaks in a policy are kept', async ({ page }) => {
  const notebook = await createNotebook();
  saveTextSetting(notebook, 'diaryPolicy', { text: 'First rule\r\nSecond rule' });

  const { text } = await printInvoice(
    page,
    notebook,
    createIssuedInvoice(notebook, createStudent(notebook), 35_000),
  );

  expect(text).toContain('\nFirst rule\nSecond rule');
});

test('the printed SEPA code carries the amount due and the invoice number', async ({ page }) => {
  const notebook = await createNotebook();
  const studentId = createStudent(notebook);
  createPayment(notebook, studentId, 40_000);

  const pdf = await printInvoice(page, notebook, createIssuedInvoice(notebook, studentId, 100_000));

  expect(pdf.decodeQrCode()).toBe(
    'BCD\n002\n1\nSCT\n\nMarta Vidal\nES9121000418450200051332\nEUR60.00\n\n\nINV-0001',
  );
});

test('the printed VietQR code carries the amount due and the invoice number', async ({ page }) => {
  const notebook = await createNotebook({ language: 'vi', currency: 'VND' });
  saveVietQrAccount(notebook, {
    bankAccountName: 'TRAN THI LAN',
    bankBin: '970403',
    bankAccountNumber: '0011012345678',
  });

  const pdf = await printInvoice(
    page,
    notebook,
    createIssuedInvoice(notebook, createStudent(notebook), 12_500_000_000),
  );

  expect(new QRPay(pdf.decodeQrCode())).toMatchObject({
    isValid: true,
    amount: '12500000',
    consumer: { bankBin: '970403', bankNumber: '0011012345678' },
    additionalData: { billNumber: 'INV-0001', purpose: 'INV-0001' },
  });
});

test('a QR code in an uploaded phone screenshot still scans after shrinking and printing', async ({
  app,
  page,
}) => {
  const payload = 'https://pay.example.com/marta-vidal?account=0011012345678&currency=EUR';
  const buffer = createQrScreenshot(payload);
  await app.launch();
  await app.openFromMore('Settings');
  await app.tap('Branding');
  await app.tap('My own image', 'radio');
  await app.pickFile('Add a QR image', { name: 'qr.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Change QR image' })).toBeVisible();

  await app.tap('Preview a sample invoice');

  expect((await printHtml(page, await app.getSharedHtml())).decodeQrCode()).toBe(payload);
});

/** Returns a white 1170 × 2532 PNG with a QR code of about half its width. */
function createQrScreenshot(payload) {
  const moduleSize = 16;
  const { data: modules } = encode(payload);
  const image = new PNG({ width: 1170, height: 2532 });
  image.data.fill(255);
  for (let y = 0; y < modules.length * moduleSize; y += 1) {
    for (let x = 0; x < modules.length * moduleSize; x += 1) {
      const offset = ((y + 900) * image.width + x + 280) * 4;
      if (modules[Math.floor(y / moduleSize)][Math.floor(x / moduleSize)])
        image.data.fill(0, offset, offset + 3);
    }
  }
  return PNG.sync.write(image);
}
