import { matchesSearch } from './search';

test.each([
  ['dang', 'Đặng'],
  ['nguyen', 'Nguyễn'],
  ['munoz', 'Muñoz'],
  ['ﾀﾅｶ', 'タナカ'],
  ['たなか', 'タナカ'],
  ['ｶﾞｸ', 'がく'],
  ['김', '김민준'],
  ["o'n", 'O’Neil'],
])('%s finds %s', (query, text) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test.each(['%', '_', "'"])('%s does not find text without it', (query) => {
  expect(matchesSearch('Ana Ruiz', query)).toBe(false);
});
