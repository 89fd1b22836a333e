import { createTestContext } from '../../../tests/support/context';
import { createIssuedInvoice, createStudent } from '../../../tests/support/records';
import { listStudents } from './listStudents';

const NAMES = ['Đặng', 'Nguyễn', 'Muñoz', 'タナカ', '김민준', 'Top 1%', 'a_b', "O'Neill"];

function listNames(context, filter, search = '') {
  return listStudents(context, filter, search).map(({ name }) => name);
}

test.each([
  ['dang', 'Đặng'],
  ['nguyen', 'Nguyễn'],
  ['munoz', 'Muñoz'],
  ['ﾀﾅｶ', 'タナカ'],
  ['たなか', 'タナカ'],
  ['김', '김민준'],
  ['%', 'Top 1%'],
  ['_', 'a_b'],
  ["'", "O'Neill"],
])('the search %s finds only %s', (search, expectedName) => {
  const context = createTestContext();
  for (const name of NAMES) createStudent(context, { name });

  expect(listNames(context, 'active', search)).toEqual([expectedName]);
});

test.each([
  ['guardian', 'elena'],
  ['phone', '600 12'],
  ['phone without its spaces', '600123456'],
  ['email', 'RUIZ@example'],
])('a student is found by %s', (_field, search) => {
  const context = createTestContext();
  createStudent(context, {
    name: 'Ana',
    guardianName: 'Elena',
    phone: '+34 600 12 34 56',
    email: 'ruiz@example.com',
  });
  createStudent(context, { name: 'Luis' });

  expect(listNames(context, 'active', search)).toEqual(['Ana']);
});

test('the owing filter lists only students with a negative balance', () => {
  const context = createTestContext();
  createIssuedInvoice(context, createStudent(context, { name: 'Ana' }), 60_000);
  createStudent(context, { name: 'Luis' });

  expect(listNames(context, 'owing')).toEqual(['Ana']);
});
