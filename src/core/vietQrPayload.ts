import { QRPay } from 'vietnam-qr-pay';

import { MILLIUNITS_PER_UNIT, type Money, toUnits } from './money';
import { removeDiacritics } from './textFolding';

interface VietQrTransfer {
  bankBin: string;
  accountNumber: string;
  amount: Money;
  message: string;
  invoiceNumber?: string;
}

const MAX_MESSAGE_LENGTH = 25;

function toAsciiMessage(text: string): string {
  return removeDiacritics(text.normalize('NFKC'))
    .replace(/[^A-Za-z0-9 -]/g, '')
    .slice(0, MAX_MESSAGE_LENGTH)
    .trim();
}

export function buildVietQrPayload({
  bankBin,
  accountNumber,
  amount,
  message,
  invoiceNumber,
}: VietQrTransfer): string {
  const isTransferable = amount > 0 && amount % MILLIUNITS_PER_UNIT === 0;
  const code = QRPay.initVietQR({
    bankBin,
    bankNumber: accountNumber,
    amount: isTransferable ? String(toUnits(amount)) : undefined,
    purpose: toAsciiMessage(message),
  });
  code.additionalData.billNumber = invoiceNumber;
  return code.build();
}
