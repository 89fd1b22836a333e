import { listCurrencies } from './currencies';

test.each([
  ['CLP', true],
  ['XOF', true],
  ['CLF', false],
  ['USN', false],
  ['XAU', false],
])('%s is listed: %s', (code, expected) => {
  expect(listCurrencies().some((currency) => currency.code === code)).toBe(expected);
});
