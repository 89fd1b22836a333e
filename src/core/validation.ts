import { z } from 'zod';

import {
  MAX_DURATION_MINUTES,
  MAX_NAME_LENGTH,
  MAX_PACKAGE_SESSION_COUNT,
  MAX_TEXT_LENGTH,
  MAX_YEAR,
  MIN_DURATION_MINUTES,
  MIN_YEAR,
} from '../constants/limits';
import { isCurrencyCode } from './currencies';
import { AppError, type ErrorCode } from './errors';
import { MAX_AMOUNT, toMoney, ZERO_AMOUNT } from './money';
import { removeInvisibleCharacters } from './textFolding';

// Field schemas shared by forms and commands. The message of every issue is an ErrorCode.

const MAX_EMAIL_LENGTH = 254;

/** Type-checks `code` where zod accepts any string. */
export function withCode(code: ErrorCode, field?: string): { error: ErrorCode; path?: string[] } {
  return field ? { error: code, path: [field] } : { error: code };
}

/** Throws an AppError for the first invalid field of `input`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: (): ErrorCode => 'invalidValue' });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError(issue?.message as ErrorCode, { field: issue?.path.join('.') });
}

function normalizeText(text: string): string {
  // iOS truncates SQLite text at NUL.
  return text.normalize('NFC').replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();
}

function normalizePhone(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .trim();
}

/** Takes the address out of `Elena <elena@example.com>` and `mailto:elena@example.com`. */
function normalizeEmail(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .trim()
    .replace(/^[^<@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '');
}

function isPhone(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return /^\(?\+?[\d\s().\-/]+$/.test(text) && digitCount >= 6 && digitCount <= 15;
}

function isSupportedYear(date: string): boolean {
  const year = Number(date.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** A number field reports null when it is empty and NaN when its text is not a number. */
function createNumberSchema(code: ErrorCode): z.ZodNumber {
  return z.number({
    error: ({ input }): ErrorCode => (input === null || input === undefined ? 'required' : code),
  });
}

export function createIntegerSchema(min: number, max: number, code: ErrorCode): z.ZodNumber {
  return createNumberSchema(code).int(withCode(code)).min(min, withCode(code)).max(max, withCode(code));
}

const singleLineSchema = z
  .string(withCode('required'))
  .overwrite((text) => normalizeText(removeInvisibleCharacters(text)).replace(/[\t\n ]+/g, ' '))
  .max(MAX_NAME_LENGTH, withCode('nameTooLong'));

export const idSchema = z.string(withCode('required')).min(1, withCode('required'));
export const optionalIdSchema = idSchema.nullable().default(null);
export const nameSchema = singleLineSchema.min(1, withCode('required'));
export const optionalNameSchema = singleLineSchema.default('');
export const textSchema = z
  .string()
  .overwrite(normalizeText)
  .max(MAX_TEXT_LENGTH, withCode('textTooLong'))
  .default('');

export const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .refine((text) => text === '' || isPhone(text), withCode('invalidPhone'))
  .default('');

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, withCode('invalidEmail'))
  .refine(
    (text) => text === '' || /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/.test(text),
    withCode('invalidEmail'),
  )
  .default('');

export const amountSchema = createIntegerSchema(0, MAX_AMOUNT, 'invalidAmount').transform(toMoney);
export const positiveAmountSchema = amountSchema.refine((amount) => amount > 0, withCode('amountIsZero'));
/** An empty field means zero. */
export const optionalAmountSchema = amountSchema.nullish().transform((amount) => amount ?? ZERO_AMOUNT);
export const currencySchema = z.string(withCode('required')).refine(isCurrencyCode, withCode('required'));

export const durationSchema = createIntegerSchema(
  MIN_DURATION_MINUTES,
  MAX_DURATION_MINUTES,
  'invalidDuration',
);
export const sessionCountSchema = createIntegerSchema(1, MAX_PACKAGE_SESSION_COUNT, 'invalidSessionCount');

export const dateSchema = z.iso
  .date(withCode('invalidDate'))
  .refine(isSupportedYear, withCode('invalidDate'));
export const optionalDateSchema = dateSchema.nullable().default(null);
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, withCode('invalidDate'));
export const timeSchema = z.iso.time({ precision: -1, ...withCode('required') });
