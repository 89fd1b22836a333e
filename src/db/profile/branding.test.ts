import { createTestContext } from '../../../tests/support/context';
import { SEPA_ACCOUNT } from '../../../tests/support/documents';
import { getPaymentQr } from '../../core/paymentQr';
import { removeBankAccount, saveSepaAccount, saveVietQrAccount, setBrandingImage } from './branding';
import { getProfile } from './profile';
import { changeCurrency } from './settings';

const VIETQR_ACCOUNT = {
  bankAccountName: 'TRAN THI LAN',
  bankBin: '970403',
  bankAccountNumber: '0011012345678',
};

let context;
beforeEach(() => {
  context = createTestContext();
});

test.each([
  'es91 2100 0418 4502 0005 1332',
  'IBAN: ES91-2100-0418-4502-0005-1332',
  '\u202aES91\u00a02100\u00a00418450200051332\u202c',
  'ＥＳ９１２１０００４１８４５０２０００５１３３２',
])('the IBAN %j is stored in its electronic format', (iban) => {
  saveSepaAccount(context, { ...SEPA_ACCOUNT, iban });

  expect(getProfile(context).iban).toBe('ES9121000418450200051332');
});

test.each([
  [{ iban: '' }, 'required'],
  [{ iban: 'ES9121000418450200051333' }, 'invalidIban'],
  [{ iban: 'TR330006100519786457841326' }, 'ibanOutsideSepa'],
  [{ bic: 'CAIX' }, 'invalidBic'],
  [{ bankAccountName: 'a'.repeat(71) }, 'accountHolderTooLong'],
])('a SEPA account with %j is rejected as %s', (fields, code) => {
  expect(() => saveSepaAccount(context, { ...SEPA_ACCOUNT, ...fields })).toThrow(code);
});

test('an account number keeps its leading zeros and loses its grouping', () => {
  saveVietQrAccount(context, { ...VIETQR_ACCOUNT, bankAccountNumber: '0011 0123.45678' });

  expect(getProfile(context).bankAccountNumber).toBe('0011012345678');
});

test('a bank that is not on the list is rejected', () => {
  expect(() => saveVietQrAccount(context, { ...VIETQR_ACCOUNT, bankBin: '000000' })).toThrow('required');
});

test('saving a bank account selects the generated code', () => {
  setBrandingImage(context, 'paymentQr', 'qr.png');

  saveSepaAccount(context, SEPA_ACCOUNT);

  expect(getPaymentQr(getProfile(context)).source).toBe('generated');
});

test('uploading a QR image selects that image', () => {
  saveSepaAccount(context, SEPA_ACCOUNT);

  setBrandingImage(context, 'paymentQr', 'qr.png');

  expect(getPaymentQr(getProfile(context))).toEqual({ source: 'image', image: 'qr.png' });
});

test.each(['JPY', 'VND'])('no SEPA code is generated once the currency is %s', (currency) => {
  saveSepaAccount(context, SEPA_ACCOUNT);

  changeCurrency(context, currency);

  expect(getPaymentQr(getProfile(context))).toBeNull();
});

test('removing the bank account removes the generated code', () => {
  saveSepaAccount(context, SEPA_ACCOUNT);

  removeBankAccount(context, 'sepa');

  expect(getPaymentQr(getProfile(context))).toBeNull();
});
