import { isSEPACountry, isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';

import { type PaymentQrSource, type QrScheme, VIETQR_BANKS } from '../../core/paymentQr';
import { nameSchema, parseInput, withCode } from '../../core/validation';
import type { DatabaseContext } from '../context';
import { updateProfile } from './profile';

export type BrandingImageKind = 'logo' | 'paymentQr';

const MAX_HOLDER_NAME_LENGTH = 70;

/** Removes the grouping, label and invisible marks that come with a code copied from a bank's app. */
function normalizeBankCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.:\p{Pd}\p{Cf}]/gu, '')
    .replace(/^IBAN/, '');
}

const bankCodeSchema = z.string().overwrite(normalizeBankCode);
const holderNameSchema = nameSchema.max(MAX_HOLDER_NAME_LENGTH, withCode('accountHolderTooLong'));

export const sepaAccountSchema = z.object({
  bankAccountName: holderNameSchema,
  iban: bankCodeSchema
    .min(1, withCode('required'))
    .refine((iban) => isValidIBAN(iban), withCode('invalidIban'))
    .refine((iban) => isSEPACountry(iban.slice(0, 2)), withCode('ibanOutsideSepa')),
  bic: bankCodeSchema.refine((bic) => bic === '' || isValidBIC(bic), withCode('invalidBic')).default(''),
});

export const vietQrAccountSchema = z.object({
  bankBin: z
    .string()
    .refine((bankBin) => VIETQR_BANKS.some(({ bin }) => bin === bankBin), withCode('required')),
  bankAccountNumber: bankCodeSchema.regex(/^[A-Z\d]{4,19}$/, withCode('invalidBankAccountNumber')),
  bankAccountName: holderNameSchema,
});

/** Also selects the generated QR code. */
export function saveSepaAccount(context: DatabaseContext, input: z.input<typeof sepaAccountSchema>): void {
  updateProfile(context, { ...parseInput(sepaAccountSchema, input), paymentQrSource: 'generated' });
}

/** Also selects the generated QR code. */
export function saveVietQrAccount(
  context: DatabaseContext,
  input: z.input<typeof vietQrAccountSchema>,
): void {
  updateProfile(context, { ...parseInput(vietQrAccountSchema, input), paymentQrSource: 'generated' });
}

export function removeBankAccount(context: DatabaseContext, scheme: QrScheme): void {
  const clearedFields = scheme === 'sepa' ? { iban: '', bic: '' } : { bankBin: '', bankAccountNumber: '' };
  updateProfile(context, { ...clearedFields, paymentQrSource: 'image' });
}

export function selectPaymentQrSource(context: DatabaseContext, paymentQrSource: PaymentQrSource): void {
  updateProfile(context, { paymentQrSource });
}

/** A null `fileName` removes the image. Setting a QR image also selects it. */
export function setBrandingImage(
  context: DatabaseContext,
  kind: BrandingImageKind,
  fileName: string | null,
): void {
  if (kind === 'logo') updateProfile(context, { logoFileName: fileName });
  else if (fileName === null) updateProfile(context, { paymentQrFileName: null });
  else updateProfile(context, { paymentQrFileName: fileName, paymentQrSource: 'image' });
}
