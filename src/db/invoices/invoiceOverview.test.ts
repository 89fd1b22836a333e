import { createTestContext } from '../../../tests/support/context';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
} from '../../../tests/support/records';
import { saveOpeningPosition } from '../students/openingPosition';
import { getInvoiceOverview } from './invoiceOverview';

function getOverview(context, filter = {}, limit = 40) {
  return getInvoiceOverview(context, filter, limit, '2027-01-11');
}

function createInvoices(context) {
  const minhId = createStudent(context, { name: 'Nguyễn Minh' });
  const anaId = createStudent(context);
  createIssuedInvoice(context, minhId, 100_000, { issueDate: '2027-01-05' });
  createIssuedInvoice(context, anaId, 50_000, { issueDate: '2026-12-01' });
  createDraftInvoice(context, anaId, 20_000);
  return { anaId };
}

test.each([
  ['drafts come first, then the newest invoice', {}, [null, 'INV-0001', 'INV-0002']],
  ['a status keeps only its invoices', { status: 'issued' }, ['INV-0001', 'INV-0002']],
  ['a name is found without its diacritics', { search: 'nguyen' }, ['INV-0001']],
  ['a number is found in any letter case', { search: 'inv-0002' }, ['INV-0002']],
  ['a wildcard character matches only itself', { search: '%' }, []],
])('%s', (_title, filter, expected) => {
  const context = createTestContext();
  createInvoices(context);

  expect(getOverview(context, filter).items.map(({ number }) => number)).toEqual(expected);
});

test('a page spans drafts and issued invoices', () => {
  const context = createTestContext();
  createInvoices(context);

  expect(getOverview(context, {}, 2)).toMatchObject({
    items: [{ number: null }, { number: 'INV-0001' }],
    hasMore: true,
  });
});

test('only the unpaid part of an invoice past its due date is overdue', () => {
  const context = createTestContext();
  const { anaId } = createInvoices(context);
  createPayment(context, anaId, 20_000);

  expect(getOverview(context).overdueAmount).toBe(30_000);
});

test('the credit of one student does not reduce the outstanding total', () => {
  const context = createTestContext();
  const { anaId } = createInvoices(context);
  createPayment(context, anaId, 80_000);

  expect(getOverview(context).outstandingAmount).toBe(100_000);
});

test('an opening debt is outstanding', () => {
  const context = createTestContext();
  saveOpeningPosition(context, { studentId: createStudent(context), balanceKind: 'debt', amount: 45_000 });

  expect(getOverview(context).outstandingAmount).toBe(45_000);
});
