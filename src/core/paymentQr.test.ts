import { QRPay } from 'vietnam-qr-pay';

import { buildPaymentPayload, VIETQR_BANKS } from './paymentQr';

const VIETQR_ACCOUNT = {
  scheme: 'vietQr',
  holderName: 'TRAN THI LAN',
  bankBin: '970403',
  accountNumber: '0011012345678',
};
const SEPA_ACCOUNT = { scheme: 'sepa', holderName: 'Marta Vidal', iban: 'ES9121000418450200051332', bic: '' };

describe('VietQR', () => {
  test('matches example 6.1.3 of the NAPAS specification', () => {
    const request = { amount: 180_000_000, invoiceNumber: 'NPS6869', message: 'thanh toan don hang' };

    expect(buildPaymentPayload(VIETQR_ACCOUNT, request)).toBe(
      '00020101021238570010A00000072701270006970403011300110123456780208QRIBFTTA530370454061800005802VN62340107NPS68690819thanh toan don hang63042E2E',
    );
  });

  test.each([
    ['loses its diacritics', 'Gia đình Đặng', 'Gia dinh Dang'],
    ['is cut to 25 characters', 'Hoc phi thang muoi hai nam 2026', 'Hoc phi thang muoi hai na'],
  ])('the message %s', (_, message, expected) => {
    const payload = buildPaymentPayload(VIETQR_ACCOUNT, { amount: 0, message });

    expect(new QRPay(payload).additionalData.purpose).toBe(expected);
  });

  test.each([0, 100_500])('an amount of %d milliunits is left for the payer to enter', (amount) => {
    const code = new QRPay(buildPaymentPayload(VIETQR_ACCOUNT, { amount, message: '' }));

    expect([code.isValid, code.initMethod, code.amount]).toEqual([true, '11', undefined]);
  });

  test('each bank is listed once, under its current name', () => {
    const banks = VIETQR_BANKS.filter(({ bin }) => ['970406', '970449'].includes(bin));

    expect(banks.map(({ shortName }) => shortName)).toEqual(['LPBank', 'Vikki Bank']);
  });
});

describe('SEPA', () => {
  test('has one field per line, with the amount and the message', () => {
    expect(buildPaymentPayload(SEPA_ACCOUNT, { amount: 1_234_500, message: 'INV-0012' })).toBe(
      'BCD\n002\n1\nSCT\n\nMarta Vidal\nES9121000418450200051332\nEUR1234.50\n\n\nINV-0012',
    );
  });

  test('ends at the IBAN if there is no amount or message', () => {
    expect(buildPaymentPayload({ ...SEPA_ACCOUNT, bic: 'CAIXESBB' }, { amount: 0, message: '' })).toBe(
      'BCD\n002\n1\nSCT\nCAIXESBB\nMarta Vidal\nES9121000418450200051332',
    );
  });

  test.each([1_205, 1_000_000_000_000])(
    'an amount of %d milliunits is left for the payer to enter',
    (amount) => {
      expect(buildPaymentPayload(SEPA_ACCOUNT, { amount, message: 'INV-0001' }).split('\n')[7]).toBe('');
    },
  );

  test('stays within 331 bytes when every field is at its longest', () => {
    const account = { scheme: 'sepa', holderName: '橋'.repeat(70), iban: 'X'.repeat(34), bic: 'CAIXESBBXXX' };

    const payload = buildPaymentPayload(account, { amount: 999_999_999_990, message: '橋'.repeat(120) });

    expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
  });
});
