import { type CsvCell, writeCsv } from '../core/csv/writeCsv';
import { type DateRange, getDatePart, getTimePart, type LocalDate } from '../core/dates';
import { createFileName } from '../core/filePaths';
import { getOutstandingAmount, isIssued } from '../core/invoices';
import type { Money } from '../core/money';
import { getToday } from '../db/context';
import {
  type ExportKind,
  listAttendanceExportRows,
  listExpenseExportRows,
  listInvoiceExportRows,
  listPaymentExportRows,
  listStudentExportRows,
} from '../db/csv/exportRows';
import type { Invoice } from '../db/schema';
import type { en } from '../i18n/locales/en';
import { formatSessionName } from '../i18n/phrases';
import { runDeviceOperation, type WorkflowContext } from './context';
import { createTemporaryUri } from './temporaryFiles';

type HeaderKey = keyof typeof en.csvExports.headers;
/** In column order. */
type Columns<Row> = Partial<Record<HeaderKey, (row: Row) => CsvCell>>;

function buildTable<Row>({ t }: WorkflowContext, rows: Row[], columns: Columns<Row>): CsvCell[][] {
  const headers = (Object.keys(columns) as HeaderKey[]).map((key) => t(`csvExports.headers.${key}`));
  const cellGetters = Object.values(columns);
  return [headers, ...rows.map((row) => cellGetters.map((getCell) => getCell(row)))];
}

function buildPaymentTable(context: WorkflowContext, range: DateRange): CsvCell[][] {
  const { t, formatter } = context;
  return buildTable(context, listPaymentExportRows(context, range), {
    date: ({ date }) => ({ date }),
    student: ({ studentName }) => studentName,
    type: ({ kind }) => t(`csvExports.paymentKinds.${kind}`),
    method: ({ method }) => t(`common.paymentMethods.${method}`),
    invoiceNumber: ({ invoiceNumber }) => invoiceNumber,
    amount: ({ amount }) => ({ amount }),
    currency: () => formatter.currency,
    notes: ({ note }) => note,
  });
}

function buildInvoiceTable(context: WorkflowContext, range: DateRange): CsvCell[][] {
  const { t, formatter } = context;
  const toDateCell = (date: LocalDate | null): CsvCell => (date === null ? null : { date });
  // A void invoice accounts for its number but has no amounts, so that each column can be summed.
  const toAmountCell = ({ status }: Invoice, amount: Money): CsvCell =>
    isIssued(status) ? { amount } : null;
  return buildTable(context, listInvoiceExportRows(context, range), {
    invoiceNumber: ({ number }) => number,
    issueDate: ({ issueDate }) => toDateCell(issueDate),
    dueDate: ({ dueDate }) => toDateCell(dueDate),
    student: ({ billedStudentName }) => billedStudentName,
    guardian: ({ billedGuardianName }) => billedGuardianName,
    status: ({ status }) => t(`common.invoiceStatuses.${status}`),
    discount: (invoice) => toAmountCell(invoice, invoice.discountAmount),
    total: (invoice) => toAmountCell(invoice, invoice.totalAmount),
    paid: (invoice) => toAmountCell(invoice, invoice.paidAmount),
    outstanding: (invoice) => toAmountCell(invoice, getOutstandingAmount(invoice)),
    currency: () => formatter.currency,
  });
}

function buildExpenseTable(context: WorkflowContext, range: DateRange): CsvCell[][] {
  return buildTable(context, listExpenseExportRows(context, range), {
    date: ({ date }) => ({ date }),
    category: ({ category }) => category,
    amount: ({ amount }) => ({ amount }),
    currency: () => context.formatter.currency,
    notes: ({ note }) => note,
  });
}

function buildAttendanceTable(context: WorkflowContext, range: DateRange): CsvCell[][] {
  return buildTable(context, listAttendanceExportRows(context, range), {
    date: ({ startsAt }) => ({ date: getDatePart(startsAt) }),
    time: ({ startsAt }) => getTimePart(startsAt),
    minutes: ({ durationMinutes }) => durationMinutes,
    class: (row) => formatSessionName(context, row),
    teacher: ({ teacherName }) => teacherName,
    student: ({ studentName }) => studentName,
    mark: ({ mark }) => context.t(`common.marks.${mark}`),
  });
}

/** parseStudentCsv recognizes these headers and statuses in every language. */
function buildStudentTable(context: WorkflowContext): CsvCell[][] {
  const { t, formatter } = context;
  const rows = formatter.sortByName(listStudentExportRows(context), ({ name }) => name);
  // Two families may have the same name.
  const familyIds = [...new Set(rows.flatMap(({ familyId }) => familyId ?? []))];
  return buildTable(context, rows, {
    name: ({ name }) => name,
    guardian: ({ guardianName }) => guardianName,
    phone: ({ phone }) => phone,
    email: ({ email }) => email,
    notes: ({ notes }) => notes,
    status: ({ isArchived }) => (isArchived ? t('common.archived') : t('csvExports.activeStatus')),
    family: ({ familyName }) => familyName,
    familyNumber: ({ familyId }) => (familyId === null ? null : familyIds.indexOf(familyId) + 1),
  });
}

const TABLE_BUILDERS: Record<ExportKind, (context: WorkflowContext, range: DateRange) => CsvCell[][]> = {
  payments: buildPaymentTable,
  invoices: buildInvoiceTable,
  expenses: buildExpenseTable,
  attendance: buildAttendanceTable,
  students: buildStudentTable,
};

/** The student list ignores `range`. */
export async function shareCsvExport(
  context: WorkflowContext,
  kind: ExportKind,
  range: DateRange,
): Promise<void> {
  const { t, formatter, device } = context;
  const csv = writeCsv(TABLE_BUILDERS[kind](context, range), formatter);
  const dates = kind === 'students' ? getToday(context) : `${range.startDate} - ${range.endDate}`;
  await runDeviceOperation('shareFailed', async () => {
    const uri = createTemporaryUri(
      device,
      createFileName(`${t(`csvExports.kinds.${kind}`)} ${dates}`, 'csv'),
    );
    await device.files.write(uri, csv);
    await device.shareSheet.shareFile(uri, 'csv');
  });
}
