// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Consequence, ErrorCode, MessageValues } from '../core/errors';
import type { Formatter } from '../core/formatter';
import { type Language, LANGUAGES } from '../core/locale';
import { en } from './locales/en';
import { es } from './locales/es';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { vi } from './locales/vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGUES = { es, en, vi, ja, ko };

/** What documents and workflows need in order to produce text in the user's language. */
export interface Localization {
  t: TFunction;
  formatter: Formatter;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: CATALOGUES[code] }])),
    initAsync: false,
    // React renders text as text, and documents escape it themselves.
    interpolation: { escapeValue: false },
  });
  return instance;
}

function translateMessage(
  { t, formatter }: Localization,
  key: string,
  { amount, date, ...values }: MessageValues,
): string {
  // The key is only known at run time, so its placeholders cannot be type-checked.
  const translate = t as unknown as (key: string, values: object) => string;
  return translate(key, {
    ...values,
    amount: amount === undefined ? '' : formatter.formatShortAmount(amount),
    date: date === undefined ? '' : formatter.formatDate(date),
  });
}

export function translateError(
  localization: Localization,
  { code, values = {} }: { code: ErrorCode; values?: MessageValues },
): string {
  return translateMessage(localization, `errors.${code}`, values);
}

export function translateConsequence(localization: Localization, { code, values }: Consequence): string {
  return translateMessage(localization, `consequences.${code}`, values);
}
