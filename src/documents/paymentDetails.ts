import { friendlyFormatIBAN } from 'ibantools';

import { THEME_COLORS } from '../constants/theme';
import {
  type BankAccount,
  buildPaymentPayload,
  encodeQrPath,
  type PaymentQr,
  type PaymentRequest,
  VIETQR_BANKS,
} from '../core/paymentQr';
import type { Localization } from '../i18n';
import { renderMultilineText } from './blocks';
import { type Html, html } from './html';

export interface PaymentOptions {
  paymentQr: PaymentQr | null;
  paymentDetails: string;
}

/** Returns the account as lines of text, for payers whose bank cannot read the QR code. */
export function formatBankAccount({ t }: Localization, account: BankAccount): string[] {
  if (account.scheme === 'sepa') {
    return [
      account.holderName,
      t('documents.payment.iban', { iban: friendlyFormatIBAN(account.iban) ?? '' }),
      ...(account.bic === '' ? [] : [t('documents.payment.bic', { bic: account.bic })]),
    ];
  }
  return [
    account.holderName,
    VIETQR_BANKS.find(({ bin }) => bin === account.bankBin)?.shortName ?? account.bankBin,
    t('documents.payment.accountNumber', { number: account.accountNumber }),
  ];
}

/** Returns the bank account behind a generated QR code, followed by the user's own payment details. */
export function formatPaymentDetails(
  localization: Localization,
  { paymentQr, paymentDetails }: PaymentOptions,
): string {
  const accountLines =
    paymentQr?.source === 'generated' ? formatBankAccount(localization, paymentQr.account) : [];
  return [...accountLines, paymentDetails].filter(Boolean).join('\n');
}

function renderQrCode(paymentQr: PaymentQr, request: PaymentRequest, label: string): Html {
  if (paymentQr.source === 'image') return html`<img alt="${label}" src="${paymentQr.image}" />`;
  const { path, size } = encodeQrPath(buildPaymentPayload(paymentQr.account, request));
  return html`<svg role="img" aria-label="${label}" viewBox="0 0 ${size} ${size}">
    <path d="${path}" fill="${THEME_COLORS.light.text}" />
  </svg>`;
}

/** Renders nothing if neither a QR code nor payment details are set. */
export function renderPaymentBlock(
  localization: Localization,
  options: PaymentOptions,
  request: PaymentRequest,
): Html | null {
  const { t } = localization;
  const { paymentQr } = options;
  const details = formatPaymentDetails(localization, options);
  if (paymentQr === null && details === '') return null;

  const isDue = request.amount > 0;
  const title = isDue && paymentQr !== null ? t('documents.payment.scan') : t('documents.payment.title');
  const reference =
    isDue && request.invoiceNumber ? t('documents.payment.reference', { number: request.invoiceNumber }) : '';
  return html`<div class="payment">
    ${paymentQr && renderQrCode(paymentQr, request, t('documents.payment.qrCode'))}
    <div class="payment-text">
      <p class="prominent">${title}</p>
      ${renderMultilineText(reference, 'muted')} ${renderMultilineText(details, 'muted')}
    </div>
  </div>`;
}
