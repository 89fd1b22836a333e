import { SCREEN_QUERIES } from '../bench/queries';
import { selectSample } from '../bench/sample';
import { seedSynthetic } from '../dev/demo/synthetic';
import { listLedgerViolations } from '../src/db/backups/verifyLedger';
import { createTestContext, withSequentialIds } from './support/context';
import { createPayment } from './support/records';

let smallContext;
let largeContext;

function createSeededContext(size) {
  const context = withSequentialIds(createTestContext());
  seedSynthetic(context, size, 1);
  // The sampled student is in credit at both sizes, so that the queries take the same branches.
  createPayment(context, selectSample(context).studentId, 10_000_000);
  return context;
}

function countStatements(context, query) {
  const sample = selectSample(context);
  const prepareStatement = jest.spyOn(context.db.$client, 'prepareSync');
  query(context, sample);
  const statementCount = prepareStatement.mock.calls.length;
  prepareStatement.mockRestore();
  return statementCount;
}

beforeAll(() => {
  smallContext = createSeededContext({ studentCount: 10, classCount: 10, yearCount: 1 });
  largeContext = createSeededContext({ studentCount: 40, classCount: 10, yearCount: 2 });
});

test('the synthetic records satisfy the invariants', () => {
  expect(listLedgerViolations(largeContext)).toEqual([]);
});

test.each(Object.entries(SCREEN_QUERIES))(
  '%s runs no more statements on eight times the rows',
  (_name, query) => {
    expect(countStatements(largeContext, query)).toBeLessThanOrEqual(countStatements(smallContext, query));
  },
);
