import { getDecimalCount } from './currencies';
import { removeInvisibleCharacters } from './textFolding';

/** An integer count of milliunits: 1/1000 of the currency's unit, whatever the currency. */
export type Money = number & { readonly brand: 'Money' };

export const MILLIUNITS_PER_UNIT = 1000;
export const ZERO_AMOUNT = toMoney(0);
export const MAX_AMOUNT = fromUnits(9_999_999_999);

export function toMoney(milliunits: number): Money {
  // Adding 0 turns -0 into 0, which would otherwise be formatted with a sign.
  return (milliunits + 0) as Money;
}

export function fromUnits(units: number): Money {
  return toMoney(Math.round(units * MILLIUNITS_PER_UNIT));
}

/** For display and charts only; the result is not exact. */
export function toUnits(amount: Money): number {
  return amount / MILLIUNITS_PER_UNIT;
}

export function sumAmounts(amounts: readonly Money[]): Money {
  return toMoney(amounts.reduce<number>((sum, amount) => sum + amount, 0));
}

export function subtractAmount(minuend: Money, subtrahend: Money): Money {
  return toMoney(minuend - subtrahend);
}

export function multiplyAmount(amount: Money, quantity: number): Money {
  return toMoney(amount * quantity);
}

export function negateAmount(amount: Money): Money {
  return subtractAmount(ZERO_AMOUNT, amount);
}

export function getMinAmount(...amounts: Money[]): Money {
  return toMoney(Math.min(...amounts));
}

export function clampToZero(amount: Money): Money {
  return toMoney(Math.max(0, amount));
}

/** Returns the currency's decimal count, or more if `amount` was stored under another currency. */
export function getDisplayDecimalCount(amount: Money, currency: string): number {
  const fraction = String(Math.abs(amount) % MILLIUNITS_PER_UNIT).padStart(3, '0');
  return Math.max(getDecimalCount(currency), fraction.replace(/0+$/, '').length);
}

// Only currency marks are removed. Any other suffix ("50k", "1万") changes the value and is rejected.
const CURRENCY_MARK = '[a-z]{0,3}\\$|\\p{Sc}|s/\\.?|vnđ|đồng|dong|euros?|pesos?|yen|won|đ|d|円|원';
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;

/** Removes the currency mark, and maps the separators of other keyboards to `.`, `,` and `'`. */
function extractNumberText(text: string, currency: string): string {
  const mark = `(?:${currency.toLowerCase()}|${CURRENCY_MARK})`;
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(new RegExp(`^${mark}\\s*|\\s*${mark}$`, 'gu'), '')
    .replaceAll('’', "'")
    .replaceAll('、', ',')
    .replaceAll('。', '.');
}

/** Returns milliunits, or null if `text` is not an amount of `currency` within MAX_AMOUNT. */
export function parseAmount(text: string, currency: string): Money | null {
  const numberText = extractNumberText(text, currency);
  if (!/\d/.test(numberText)) return null;

  // In Spain, an apostrophe is also a decimal separator.
  const decimalPattern = new RegExp(`^(.*)([.,]|'(?!\\d{3}))(\\d{0,${getDecimalCount(currency)}})$`);
  const [, leadingText, decimalSeparator, trailingDigits] = decimalPattern.exec(numberText) ?? [];
  // A separator that occurs twice groups thousands.
  const hasFraction = decimalSeparator !== undefined && !leadingText?.includes(decimalSeparator);
  const integerText = hasFraction ? (leadingText ?? '') : numberText;
  const fractionText = hasFraction ? (trailingDigits ?? '') : '';
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;

  const amount = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(3, '0'));
  return amount <= MAX_AMOUNT ? toMoney(amount) : null;
}
