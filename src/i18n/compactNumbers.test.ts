import { createTestLocalization } from '../../tests/support/context';
import { formatCompactNumber } from './compactNumbers';

test.each([
  ['en', 500, '500'],
  ['en', -1500, '−1.5k'],
  ['es', 1500, '1,5\u00a0mil'],
  ['vi', 12_500_000, '12,5\u00a0tr'],
  ['ja', 150_000, '15万'],
  ['ko', 200_000_000, '2억'],
])('in %s, %d is abbreviated as %s', (language, value, expectedText) => {
  expect(formatCompactNumber(createTestLocalization({ language }).formatter, value)).toBe(expectedText);
});
