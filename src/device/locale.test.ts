import { getCalendars } from 'expo-localization';

import { localeService } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja', regionCode: 'JP', currencyCode: 'JPY' }],
  getCalendars: jest.fn(),
}));

test('Sunday is weekday 0', () => {
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);

  expect(localeService.getLocale()).toMatchObject({ firstWeekday: 0, uses24HourClock: false });
});

test('unknown calendar settings default to Monday and 24 hours', () => {
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

  expect(localeService.getLocale()).toMatchObject({ firstWeekday: 1, uses24HourClock: true });
});
