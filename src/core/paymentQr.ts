import { encode } from 'uqr';
import { Banks, VietQRStatus } from 'vietnam-qr-pay';

import { compareStrings } from './collections';
import { type Money, ZERO_AMOUNT } from './money';
import { buildSepaPayload } from './sepaPayload';
import { buildVietQrPayload } from './vietQrPayload';

export const PAYMENT_QR_SOURCES = ['image', 'generated'] as const;
export type PaymentQrSource = (typeof PAYMENT_QR_SOURCES)[number];
export type QrScheme = 'vietQr' | 'sepa';

interface VietQrAccount {
  scheme: 'vietQr';
  holderName: string;
  bankBin: string;
  accountNumber: string;
}
interface SepaAccount {
  scheme: 'sepa';
  holderName: string;
  iban: string;
  bic: string;
}
export type BankAccount = VietQrAccount | SepaAccount;

/** `image` is a file name in the profile, and a data URI in a document. */
export type PaymentQr = { source: 'image'; image: string } | { source: 'generated'; account: BankAccount };

export interface PaymentRequest {
  /** Zero leaves the amount for the payer to enter. */
  amount: Money;
  message: string;
  invoiceNumber?: string;
}

interface PaymentQrSettings {
  currency: string;
  paymentQrSource: PaymentQrSource;
  paymentQrFileName: string | null;
  bankAccountName: string;
  bankBin: string;
  bankAccountNumber: string;
  iban: string;
  bic: string;
}

export const EMPTY_PAYMENT_REQUEST: PaymentRequest = { amount: ZERO_AMOUNT, message: '' };

const receivingBanks = Banks.filter(
  ({ vietQRStatus, deprecated }) => vietQRStatus !== VietQRStatus.NOT_SUPPORTED && !deprecated,
);
/** One entry per BIN: the library lists DongA Bank before Vikki Bank, its new name, which replaces it. */
export const VIETQR_BANKS = [...new Map(receivingBanks.map((bank) => [bank.bin, bank])).values()].sort(
  (left, right) => compareStrings(left.shortName.toLowerCase(), right.shortName.toLowerCase()),
);

const QR_SCHEMES: Partial<Record<string, QrScheme>> = { VND: 'vietQr', EUR: 'sepa' };
/** The blank margin that scanners need, in modules. */
const QUIET_ZONE_SIZE = 4;

export function getQrScheme(currency: string): QrScheme | null {
  return QR_SCHEMES[currency] ?? null;
}

/** Returns null unless the account for the current currency's scheme has been entered. */
export function getBankAccount(settings: PaymentQrSettings): BankAccount | null {
  const {
    currency,
    bankAccountName: holderName,
    bankBin,
    bankAccountNumber: accountNumber,
    iban,
    bic,
  } = settings;
  const scheme = getQrScheme(currency);
  if (scheme === 'vietQr' && accountNumber !== '') return { scheme, holderName, bankBin, accountNumber };
  if (scheme === 'sepa' && iban !== '') return { scheme, holderName, iban, bic };
  return null;
}

/** The uploaded image applies if it is selected, or if no code can be generated in the current currency. */
export function getPaymentQr(settings: PaymentQrSettings): PaymentQr | null {
  const account = settings.paymentQrSource === 'generated' ? getBankAccount(settings) : null;
  if (account !== null) return { source: 'generated', account };
  return settings.paymentQrFileName === null ? null : { source: 'image', image: settings.paymentQrFileName };
}

export function hasPaymentQr(settings: PaymentQrSettings): boolean {
  return getPaymentQr(settings) !== null;
}

/** An amount that the scheme cannot express, such as a fraction of a dong, is omitted instead of rounded. */
export function buildPaymentPayload(account: BankAccount, request: PaymentRequest): string {
  return account.scheme === 'sepa'
    ? buildSepaPayload({ ...account, ...request })
    : buildVietQrPayload({ ...account, ...request });
}

/** Returns the SVG path of the dark modules, and the side length in modules including the quiet zone. */
export function encodeQrPath(payload: string): { path: string; size: number } {
  const { data, size } = encode(payload, { ecc: 'M', border: QUIET_ZONE_SIZE });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return { path: squares.join(''), size };
}
