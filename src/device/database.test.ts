import { openDatabaseAsync } from 'expo-sqlite';

import { databaseService } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openWithResult(getAllSync) {
  const statement = {
    executeForRawResultSync: () => ({ getAllSync }),
    getColumnNamesSync: () => ['name'],
    finalizeSync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareSync: () => statement });
  return { statement, connection: await databaseService.openDatabase('test.db') };
}

test('a statement returns its column names and rows', async () => {
  const { connection } = await openWithResult(() => [['Ana']]);

  expect(connection.executeStatement('select name from students', [])).toEqual({
    columnNames: ['name'],
    rows: [['Ana']],
  });
});

test('a failed statement is still finalized', async () => {
  const { connection, statement } = await openWithResult(() => {
    throw new Error('disk is full');
  });

  expect(() => connection.executeStatement('delete from students', [])).toThrow('disk is full');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
