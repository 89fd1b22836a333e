import { data as isoCurrencies } from 'currency-codes';

const MILLIUNIT_DECIMAL_COUNT = 3;

/** Accounting units that nobody pays in. A picker would show CLF beside CLP, and USN beside USD. */
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];
/** The codes that start with X, except those of regional currencies. */
const METAL_OR_TESTING_CODE = /^X(?!AF|CD|CG|OF|PF)/;

const decimalCounts = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return decimalCounts.has(code);
}

/** Returns the ISO 4217 minor unit of `currency`, capped at the stored precision. */
export function getDecimalCount(currency: string): number {
  return Math.min(decimalCounts.get(currency) ?? 2, MILLIUNIT_DECIMAL_COUNT);
}

/** Returns the currencies in circulation with their English names. */
export function listCurrencies(): { code: string; name: string }[] {
  return isoCurrencies
    .filter(({ code }) => !METAL_OR_TESTING_CODE.test(code) && !FUND_CODES.includes(code))
    .map(({ code, currency }) => ({ code, name: currency }));
}
