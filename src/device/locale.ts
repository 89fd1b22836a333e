import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '../core/dates';
import type { DeviceLocale } from '../core/locale';

export interface LocaleService {
  getLocale(): DeviceLocale;
}

const MONDAY = 1;

export const localeService: LocaleService = {
  getLocale() {
    const locales = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      regionCode: locales[0].regionCode,
      currencyCode: locales[0].currencyCode,
      // Expo numbers Sunday as 1.
      firstWeekday: firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Weekday),
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
