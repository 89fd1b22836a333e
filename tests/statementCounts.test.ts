import { createSample } from '../bench/sample';
import { SCREEN_QUERIES } from '../bench/screenQueries';
import { seedSynthetic } from '../dev/demo/synthetic';
import { listLedgerViolations } from '../src/db/backups/verifyLedger';
import { createTestContext, withSequentialIds } from './support/context';
import { createPayment } from './support/records';
import { getSqlite } from './support/sqlite';

let smallDataset;
let largeDataset;

function createDataset(size) {
  const context = withSequentialIds(createTestContext());
  seedSynthetic(context, size, 1);
  const sample = createSample(context);
  // The sampled student is in credit at both sizes, so that the queries take the same branches.
  createPayment(context, sample.studentId, 10_000_000);
  return { context, sample };
}

function countStatements({ context, sample }, query) {
  const prepareStatement = jest.spyOn(getSqlite().Database.prototype, 'prepare');
  query(context, sample);
  const statementCount = prepareStatement.mock.calls.length;
  prepareStatement.mockRestore();
  return statementCount;
}

beforeAll(() => {
  smallDataset = createDataset({ studentCount: 10, classCount: 10, yearCount: 1 });
  largeDataset = createDataset({ studentCount: 40, classCount: 10, yearCount: 2 });
});

test('the synthetic records satisfy the invariants', () => {
  expect(listLedgerViolations(largeDataset.context)).toEqual([]);
});

test.each(Object.entries(SCREEN_QUERIES))(
  '%s runs no more statements on eight times the rows',
  (_name, query) => {
    expect(countStatements(largeDataset, query)).toBeLessThanOrEqual(countStatements(smallDataset, query));
  },
);
