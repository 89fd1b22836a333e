import { getInitials } from './names';

test.each([
  ['Nguyễn Thị Hường', 'NH'],
  ['髙橋 さくら', '髙'],
  ['Ana Ruiz 2', 'AR'],
  ['"Ana" Ruiz (piano)', 'AR'],
  ['1B', '1'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
