import { z } from 'zod';

import { AppError } from '../../core/errors';
import { formatInvoiceNumber } from '../../core/invoices';
import {
  createIntegerSchema,
  currencySchema,
  nameSchema,
  optionalNameSchema,
  parseInput,
  textSchema,
} from '../../core/validation';
import { type DatabaseContext, runCommand } from '../context';
import { MAX_PAYMENT_TERM_DAYS } from '../schema';
import { getProfile, updateProfile } from './profile';

const MAX_INVOICE_NUMBER = 99_999_999;

export const TEXT_SETTING_SCHEMAS = {
  businessName: z.object({ text: nameSchema }),
  displayName: z.object({ text: optionalNameSchema }),
  contactDetails: z.object({ text: textSchema }),
  paymentDetails: z.object({ text: textSchema }),
  billingPolicy: z.object({ text: textSchema }),
  diaryPolicy: z.object({ text: textSchema }),
};
export type TextSettingName = keyof typeof TEXT_SETTING_SCHEMAS;

export const paymentTermSchema = z.object({
  value: createIntegerSchema(0, MAX_PAYMENT_TERM_DAYS, 'invalidPaymentTerm'),
});
export const invoiceNumberSchema = z.object({
  value: createIntegerSchema(1, MAX_INVOICE_NUMBER, 'invalidInvoiceNumber'),
});

export function saveTextSetting(
  context: DatabaseContext,
  name: TextSettingName,
  input: { text?: string },
): void {
  updateProfile(context, { [name]: parseInput(TEXT_SETTING_SCHEMAS[name], input).text });
}

export function savePaymentTerm(context: DatabaseContext, input: z.input<typeof paymentTermSchema>): void {
  updateProfile(context, { paymentTermDays: parseInput(paymentTermSchema, input).value });
}

/** Rejects a lower number, which may already be in use. A higher one requires confirmation. */
export function saveNextInvoiceNumber(
  context: DatabaseContext,
  input: z.input<typeof invoiceNumberSchema>,
): void {
  const { value } = parseInput(invoiceNumberSchema, input);
  runCommand(context, (transaction) => {
    const { nextInvoiceNumber } = getProfile(transaction);
    if (value < nextInvoiceNumber) {
      throw new AppError('invoiceNumberTooLow', {
        field: 'value',
        values: { number: String(nextInvoiceNumber) },
      });
    }
    if (value > nextInvoiceNumber) {
      transaction.consequences.push({
        code: 'invoiceNumberRaised',
        values: { number: formatInvoiceNumber(value) },
      });
    }
    updateProfile(transaction, { nextInvoiceNumber: value });
  });
}

/** Stored amounts are milliunits of any currency, so none is converted. */
export function changeCurrency(context: DatabaseContext, currency: string): void {
  updateProfile(context, { currency: parseInput(currencySchema, currency) });
}
