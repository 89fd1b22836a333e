import { matchesSearch } from './search';

test.each([
  ['dang', 'Đặng'],
  ['nguyen', 'Nguyễn'],
  ['munoz', 'Muñoz'],
  ['ﾀﾅｶ', 'タナカ'],
  ['たなか', 'タナカ'],
  ['ｶﾞｸ', 'がく'],
  ['김', '김민준'],
  ['田中花子', '田中 花子'],
  ['田中　花子', '田中花子'],
  ['高橋', '髙橋'],
  ['600 00 00 01', '+34600000001'],
  ['09012345678', '(090) 1234-5678'],
  ["o'n", 'O’Neil'],
])('%s finds %s', (query, text) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test.each(['%', '_', "'"])('%s does not find text without it', (query) => {
  expect(matchesSearch('Ana Ruiz', query)).toBe(false);
});
