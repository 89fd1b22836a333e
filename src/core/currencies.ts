import { data as isoCurrencies } from 'currency-codes';

const MILLIUNIT_DECIMAL_COUNT = 3;

const decimalCounts = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return decimalCounts.has(code);
}

/** Returns the ISO 4217 minor unit of `currency`, capped at the stored precision. */
export function getDecimalCount(currency: string): number {
  return Math.min(decimalCounts.get(currency) ?? 2, MILLIUNIT_DECIMAL_COUNT);
}

/** Returns the currencies in circulation with their English names; metals and testing codes are left out. */
export function listCurrencies(): { code: string; name: string }[] {
  return isoCurrencies
    .filter(({ code }) => !/^X(?!AF|CD|CG|OF|PF)/.test(code))
    .map(({ code, currency }) => ({ code, name: currency }));
}
