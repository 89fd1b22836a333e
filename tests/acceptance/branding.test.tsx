import { saveTextSetting } from '../../src/db/profile/settings';
import { openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import { readSharedHtml } from '../support/documents';
import { createIssuedInvoice, createStudent } from '../support/records';

test('check 7: a shared invoice is A4 and shows the logo, the QR image and the billing policy above the diary policy', async () => {
  const context = await createWorkflowContext();
  saveTextSetting(context, 'billingPolicy', { text: 'Pay within two weeks.' });
  saveTextSetting(context, 'diaryPolicy', { text: 'Give a day of notice.' });
  createIssuedInvoice(context, createStudent(context, { name: 'Ana Ruiz' }), 100_000);
  await renderApp(context);
  await openTab('More');
  await tap(/Settings/);
  await tap(/Branding/);
  context.phone.pickedImage = new TextEncoder().encode('logo');
  await tap(/Add a logo/);
  context.phone.pickedImage = new TextEncoder().encode('code');
  await tap('Add a QR image');
  await tap(/^Back$/);
  await tap(/^Back$/);

  await openTab('Invoices');
  await tap(/INV-0001/);
  await tap('Share PDF');

  const html = readSharedHtml(context);
  expect(html).toContain('size: A4');
  expect(html).toContain('<img alt="Logo" src="data:image/png;base64,bG9nbw=="');
  expect(html).toContain('<img alt="Payment QR code" src="data:image/png;base64,Y29kZQ=="');
  expect(html).toMatch(/Pay within two weeks\.[^]*Give a day of notice\./);
});
