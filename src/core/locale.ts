import type { Weekday } from './dates';

export const LANGUAGES = ['es', 'en', 'vi', 'ja', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  es: 'Español',
  en: 'English',
  vi: 'Tiếng Việt',
  ja: '日本語',
  ko: '한국어',
};

export interface DeviceLocale {
  /** In the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function getDefaultLanguage({ languageCodes }: DeviceLocale): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
