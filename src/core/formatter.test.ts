import { createFormatter } from './formatter';

const LOCALE = {
  languageCodes: ['en'],
  regionCode: 'GB',
  currencyCode: null,
  firstWeekday: 1,
  uses24HourClock: true,
};

test.each([
  ['en', 'GB', 'EUR', -60_000, '−€60.00'],
  ['es', 'ES', 'EUR', 14_990, '14,99\u00a0€'],
  ['vi', 'VN', 'VND', 12_500_000_000, '12.500.000\u00a0₫'],
  ['ko', 'KR', 'KRW', 50_000_000, '₩50,000'],
  ['es', 'CL', 'CLP', 15_000_000, '$15.000'],
])('%s-%s formats %s with its own decimals', (language, regionCode, currency, amount, expected) => {
  expect(createFormatter(language, { ...LOCALE, regionCode }, currency).formatAmount(amount)).toBe(expected);
});

test('a fraction stored under another currency is still displayed', () => {
  expect(createFormatter('en', { ...LOCALE, regionCode: 'US' }, 'JPY').formatAmount(100_500)).toBe('¥100.5');
});

test.each([
  [true, '17:05'],
  [false, '5:05 pm'],
])('the clock format follows the phone (24-hour: %s)', (uses24HourClock, expected) => {
  expect(
    createFormatter('en', { ...LOCALE, uses24HourClock }, 'EUR')
      .formatTime('17:05')
      .replace(/\s/, ' '),
  ).toBe(expected);
});

test('a date is the same in every time zone', () => {
  setTimeZone('America/Santiago');

  expect(createFormatter('en', LOCALE, 'EUR').formatDate('2027-02-01')).toBe('1 Feb 2027');
});

test('names are ordered by the language', () => {
  expect(createFormatter('es', LOCALE, 'EUR').sortByName(['Zoe', 'Ñora', 'Álvaro', 'Nuria'], String)).toEqual(
    ['Álvaro', 'Nuria', 'Ñora', 'Zoe'],
  );
});

test('a Vietnamese month has a short form', () => {
  const formatter = createFormatter('vi', { ...LOCALE, regionCode: 'VN' }, 'VND');

  expect(formatter.formatDate('2026-12', 'shortMonth')).toBe('thg 12');
});

test('a Japanese hour keeps its counter', () => {
  const formatter = createFormatter('ja', { ...LOCALE, regionCode: 'JP', uses24HourClock: false }, 'JPY');

  expect(formatter.formatHour(15)).toBe('午後3時');
});
