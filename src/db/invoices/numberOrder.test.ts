import { createTestContext } from '../../../tests/support/context';
import { createIssuedInvoice, createStudent } from '../../../tests/support/records';
import { withConfirmation } from '../context';
import { listInvoiceExportRows } from '../csv/exportRows';
import { getStatement } from '../documents/statementDocument';
import { saveNextInvoiceNumber } from '../profile/settings';
import { listInvoices } from './listInvoices';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-31' };

function issueNumbers9999And10000() {
  const context = createTestContext();
  const studentId = createStudent(context);
  saveNextInvoiceNumber(withConfirmation(context), { value: 9999 });
  createIssuedInvoice(context, studentId, 35_000);
  createIssuedInvoice(context, studentId, 35_000);
  return { context, studentId };
}

const listNumbers = (rows) => rows.map(({ number }) => number);

test('the CSV export lists INV-9999 before INV-10000 of the same day', () => {
  const { context } = issueNumbers9999And10000();

  expect(listNumbers(listInvoiceExportRows(context, RANGE))).toEqual(['INV-9999', 'INV-10000']);
});

test('a statement lists INV-9999 before INV-10000 of the same day', () => {
  const { context, studentId } = issueNumbers9999And10000();

  const { entries } = getStatement(context, { studentIds: [studentId], name: 'Ana', range: RANGE });

  expect(listNumbers(entries)).toEqual(['INV-9999', 'INV-10000']);
});

test('the invoice list shows INV-10000 as newer than INV-9999 of the same day', () => {
  const { context } = issueNumbers9999And10000();

  expect(listNumbers(listInvoices(context, {}, 10).items)).toEqual(['INV-10000', 'INV-9999']);
});
