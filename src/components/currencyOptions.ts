import { listCurrencies } from '../core/currencies';
import type { Localization } from '../i18n';
import type { Option } from './ui';

const TRANSLATED_CODES = [
  'EUR',
  'USD',
  'GBP',
  'VND',
  'JPY',
  'KRW',
  'MXN',
  'ARS',
  'CLP',
  'COP',
  'PEN',
  'CAD',
  'AUD',
] as const;

/** Lists the likeliest currencies first, with translated names. Hermes cannot translate the others. */
export function listCurrencyOptions({ t }: Localization): Option<string>[] {
  const commonOptions = TRANSLATED_CODES.map((code) => ({
    value: code,
    label: t(`currencies.${code}`),
    detail: code,
  }));
  const otherOptions = listCurrencies()
    .filter(({ code }) => !commonOptions.some(({ value }) => value === code))
    .map(({ code, name }) => ({ value: code, label: name, detail: code }));
  return [...commonOptions, ...otherOptions];
}
