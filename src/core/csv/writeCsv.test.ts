import fc from 'fast-check';

import { createTestLocalization } from '../../../tests/support/context';
import { escapeCell, unescapeCell } from './cells';
import { writeCsv } from './writeCsv';

const writeRow = (row, options) => writeCsv([row], createTestLocalization(options).formatter).slice(1, -2);

test('a file has a byte order mark and CRLF line ends', () => {
  expect(writeCsv([['a'], ['b']], createTestLocalization().formatter)).toBe('\ufeffa\r\nb\r\n');
});

test.each([
  ['en', 'EUR', 'Ana,-1234.50'],
  ['es', 'EUR', 'Ana;-1234,50'],
  ['vi', 'EUR', 'Ana;-1234,50'],
  ['ja', 'EUR', 'Ana,-1234.50'],
  ['ko', 'KRW', 'Ana,-1234.5'],
])('in %s, an amount of %s is a plain number: %s', (language, currency, expectedRow) => {
  expect(writeRow(['Ana', { amount: -1_234_500 }], { language, currency })).toBe(expectedRow);
});

test.each(['=1+1', '+34 600 00 00 00', '-Ana', '@ana', '＝1', '0901234567', '1/2'])(
  '%s stays text',
  (text) => {
    expect(writeRow([text])).toBe(`'${text}`);
  },
);

test("text that contains another region's separator is quoted", () => {
  expect(writeRow(['Ana;=1+1'])).toBe('"Ana;=1+1"');
});

test('unescaping restores any text', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@0./a ") });

  fc.assert(
    fc.property(text, (value) => unescapeCell(escapeCell(value)) === value),
    { seed: 1, numRuns: 500 },
  );
});
