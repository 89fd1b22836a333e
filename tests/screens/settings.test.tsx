import { screen } from '@testing-library/react-native';

import { encodeQrPath } from '../../src/core/paymentQr';
import { saveSepaAccount } from '../../src/db/profile/branding';
import { getProfile } from '../../src/db/profile/profile';
import { fillField, openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import { SEPA_ACCOUNT } from '../support/documents';
import { createDraftInvoice, createIssuedInvoice, createPayment, createStudent } from '../support/records';

async function openSettings(context) {
  await renderApp(context);
  await openTab('More');
  await tap(/Settings/);
}

async function showPaymentQr() {
  await openTab('Invoices');
  await tap(/Ana Ruiz/);
  await tap('Show payment QR code');
}

async function getDisplayedQrPath() {
  const code = await screen.findByRole('img', { name: 'Payment QR code' });
  return code.queryAll((element) => typeof element.props.d === 'string')[0].props.d;
}

test('an IBAN entered in Branding gives an invoice a QR code with its amount due and number', async () => {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  createPayment(context, studentId, 40_000, { invoiceId: createIssuedInvoice(context, studentId, 100_000) });
  await openSettings(context);
  await tap(/Branding/);
  await tap('Bank account', 'radio');
  await fillField('Account holder', 'Marta Vidal');
  await fillField('IBAN', 'es91 2100 0418 4502 0005 1332');
  await tap('Save');
  await tap(/^Back$/);
  await tap(/^Back$/);

  await showPaymentQr();

  expect(await getDisplayedQrPath()).toBe(
    encodeQrPath('BCD\n002\n1\nSCT\n\nMarta Vidal\nES9121000418450200051332\nEUR60.00\n\n\nINV-0001').path,
  );
});

test('showing the QR code of a draft gives it a number', async () => {
  const context = await createWorkflowContext();
  saveSepaAccount(context, SEPA_ACCOUNT);
  createDraftInvoice(context, createStudent(context), 100_000);
  await renderApp(context);

  await showPaymentQr();

  expect(await screen.findByText('INV-0001 · Ana Ruiz')).toBeOnTheScreen();
});

test('choosing a currency asks first, with an example', async () => {
  const context = await createWorkflowContext();
  await openSettings(context);
  await tap(/Currency/);

  await tap(/JPY/, 'radio');

  expect(await screen.findByText(/€100\.50 becomes JP¥100\.5\./)).toBeOnTheScreen();
  expect(getProfile(context).currency).toBe('EUR');
});

test('confirming changes the currency', async () => {
  const context = await createWorkflowContext();
  await openSettings(context);
  await tap(/Currency/);
  await tap(/JPY/, 'radio');

  await tap('Change currency');

  expect(getProfile(context).currency).toBe('JPY');
});

test('a saved policy is shown in its row', async () => {
  await openSettings(await createWorkflowContext());
  await tap(/Billing policy/);
  await fillField('When and how you are paid', 'Pay within a week.');

  await tap('Save');

  expect(await screen.findByRole('button', { name: /Pay within a week\./ })).toBeOnTheScreen();
});

test('a chosen language takes effect at once', async () => {
  await openSettings(await createWorkflowContext());
  await tap(/Language/);

  await tap('Español', 'radio');

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('denied photo access is explained and leaves the logo empty', async () => {
  const context = await createWorkflowContext({
    isPhotoAccessGranted: false,
    pickedImage: new Uint8Array([1]),
  });
  await openSettings(context);
  await tap(/Branding/);

  await tap(/Add a logo/);

  expect(await screen.findByText(/not allowed to see your photos/)).toBeOnTheScreen();
  expect(getProfile(context).logoFileName).toBeNull();
});
