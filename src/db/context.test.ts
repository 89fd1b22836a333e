import { createTestContext } from '../../tests/support/context';
import { createStudent } from '../../tests/support/records';
import { AppError } from '../core/errors';

test('a failed commit is reported as a storage failure', () => {
  const context = createTestContext();
  const { prepareSync } = context.db.$client;
  context.db.$client.prepareSync = (sql) => {
    if (sql === 'commit') throw new AppError('storageFailed');
    return prepareSync(sql);
  };

  expect(() => createStudent(context)).toThrow(expect.objectContaining({ code: 'storageFailed' }));
});
