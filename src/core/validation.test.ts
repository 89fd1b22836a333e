import { amountSchema, emailSchema, nameSchema, parseInput, phoneSchema } from './validation';

test.each([
  '+34 600 00 00 00',
  '(090) 1234-5678',
  '090.123.4567',
  '０９０－１２３４－５６７８',
  '\u202a+84 90 123 4567\u202c',
])('%s is a phone number', (text) => {
  expect(phoneSchema.safeParse(text).success).toBe(true);
});

test.each(['12345', 'call me', '600 000 000 / 600 000 001'])('%s is not a phone number', (text) => {
  expect(() => parseInput(phoneSchema, text)).toThrow('invalidPhone');
});

test.each([' ana@example.com ', '\u200bana@example.com', 'mailto:ana@example.com', 'Ana <ana@example.com>'])(
  '%j is stored as the bare address',
  (text) => {
    expect(parseInput(emailSchema, text)).toBe('ana@example.com');
  },
);

test.each([' \u3000 ', '\u200b'])('the blank name %j is missing', (text) => {
  expect(() => parseInput(nameSchema, text)).toThrow('required');
});

test('a decomposed name is stored composed', () => {
  expect(parseInput(nameSchema, 'Nguye\u0302\u0303n')).toBe('Nguyễn');
});

test.each([
  [null, 'required'],
  [NaN, 'invalidAmount'],
  [-1, 'invalidAmount'],
  [0.5, 'invalidAmount'],
])('the amount %s is rejected as %s', (amount, code) => {
  expect(() => parseInput(amountSchema, amount)).toThrow(code);
});
