import { screen } from '@testing-library/react-native';

import { encodeQrPath } from '../../src/core/paymentQr';
import { saveSepaAccount } from '../../src/db/profile/branding';
import { getProfile } from '../../src/db/profile/profile';
import { changeCurrency } from '../../src/db/profile/settings';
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

describe('choosing a currency', () => {
  async function chooseYen() {
    const context = await createWorkflowContext();
    await openSettings(context);
    await tap(/Currency/);
    await tap(/JPY/, 'radio');
    return context;
  }

  test('asks with an example', async () => {
    await chooseYen();

    expect(await screen.findByText(/€100\.50 becomes JP¥100\.5\./)).toBeOnTheScreen();
  });

  test.each([
    ['Change currency', 'JPY'],
    ['Cancel', 'EUR'],
  ])('answering "%s" leaves the currency %s', async (answer, expected) => {
    const context = await chooseYen();

    await tap(answer);

    expect(getProfile(context).currency).toBe(expected);
  });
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

describe('adding a logo without photo access', () => {
  let context;

  beforeEach(async () => {
    context = await createWorkflowContext({ isPhotoAccessGranted: false, pickedImage: new Uint8Array([1]) });
    await openSettings(context);
    await tap(/Branding/);
    await tap(/Add a logo/);
  });

  test('explains the denial', async () => {
    expect(await screen.findByText(/not allowed to see your photos/)).toBeOnTheScreen();
  });

  test('leaves the logo empty', () => {
    expect(getProfile(context).logoFileName).toBeNull();
  });
});

test('a notebook in dong takes a VietQR account', async () => {
  const context = await createWorkflowContext();
  changeCurrency(context, 'VND');
  await openSettings(context);
  await tap(/Branding/);
  await tap('Bank account', 'radio');
  await fillField('Account holder', 'Nguyen Thi Huong');
  await tap('Bank: Choose');
  await fillField('Search', 'Sacombank');
  await tap(/Sacombank/, 'radio');
  await fillField('Account number', '0011012345678');

  await tap('Save');

  expect(getProfile(context)).toMatchObject({ bankBin: '970403', bankAccountNumber: '0011012345678' });
});

test('the recovery screen shows an error if the backups cannot be listed', async () => {
  const context = await createWorkflowContext();
  jest.spyOn(context.device.databases, 'openDatabase').mockRejectedValue(new Error('Disk I/O error'));
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  await renderApp(context);

  expect(await screen.findByText(context.t('errors.storageFailed'))).toBeOnTheScreen();
  warn.mockRestore();
});
