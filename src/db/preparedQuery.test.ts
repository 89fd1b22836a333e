import { createTestContext } from '../../tests/support/context';
import { createStudent } from '../../tests/support/records';
import { definePreparedQuery } from './preparedQuery';
import { students } from './schema';

const buildNameQuery = (db) => db.select({ name: students.name }).from(students);

test('a query is built once for a database', () => {
  const { db } = createTestContext();
  const buildQuery = jest.fn(buildNameQuery);
  const getQuery = definePreparedQuery(buildQuery);

  getQuery(db).all();
  getQuery(db).all();

  expect(buildQuery).toHaveBeenCalledTimes(1);
});

test('a query reads the database that it is asked for', () => {
  const [first, second] = [createTestContext(), createTestContext()];
  createStudent(second, { name: 'Ben' });
  const getQuery = definePreparedQuery(buildNameQuery);
  getQuery(first.db).all();

  expect(getQuery(second.db).all()).toEqual([{ name: 'Ben' }]);
});
