import { AppError } from '../core/errors';
import { getPaymentQr } from '../core/paymentQr';
import { getToday, runCommand } from '../db/context';
import {
  getInvoiceDocument,
  type InvoiceDocument,
  listInvoiceDocuments,
} from '../db/documents/invoiceDocument';
import { getInvoiceReceipt, getPaymentReceipt } from '../db/documents/receiptDocument';
import { getStatement, type StatementRequest } from '../db/documents/statementDocument';
import { getInvoice } from '../db/invoices/getInvoice';
import { assignInvoiceNumber } from '../db/invoices/issueInvoice';
import { getProfile } from '../db/profile/profile';
import type { PrintOutcome } from '../device/printer';
import { buildInvoiceContents } from '../documents/invoice';
import { formatInvoiceText, formatReminderText, type Sender } from '../documents/invoiceText';
import { type DocumentContent, renderDocument } from '../documents/layout';
import { buildInvoiceReceiptContent, buildPaymentReceiptContent } from '../documents/receipt';
import { buildStatementContent } from '../documents/statement';
import type { WorkflowContext } from './context';
import { loadBranding, type PdfSource, printPdf, sharePdf, shareText } from './documents';

/** Gives each unnumbered draft its number, or none of them if one is empty. It issues nothing. */
function numberDrafts(context: WorkflowContext, invoiceIds: string[]): void {
  const unnumberedIds = invoiceIds.filter((id) => getInvoice(context, id).number === null);
  if (unnumberedIds.length === 0) return;
  runCommand(context, (transaction) => {
    for (const id of unnumberedIds) assignInvoiceNumber(transaction, id);
  });
}

function getNumberedInvoice(context: WorkflowContext, invoiceId: string): InvoiceDocument {
  numberDrafts(context, [invoiceId]);
  return getInvoiceDocument(context, invoiceId);
}

function getSender(context: WorkflowContext): Sender {
  const profile = getProfile(context);
  return { ...profile, paymentQr: getPaymentQr(profile) };
}

/** The file is named by the document's title followed by `nameParts`. */
async function buildPdfSource(
  context: WorkflowContext,
  contents: DocumentContent[],
  nameParts: (string | null)[],
): Promise<PdfSource> {
  return {
    fileStem: [contents[0]?.title, ...nameParts].join(' '),
    html: renderDocument(context, await loadBranding(context), ...contents),
  };
}

function buildInvoicesPdfSource(context: WorkflowContext, invoiceIds: string[]): Promise<PdfSource> {
  numberDrafts(context, invoiceIds);
  const invoices = listInvoiceDocuments(context, invoiceIds);
  return buildPdfSource(
    context,
    buildInvoiceContents(context, invoices),
    invoices.flatMap(({ number, billedStudentName }) => [number, billedStudentName]),
  );
}

/** Shares one file in which each invoice starts a new page. */
export async function shareInvoicesPdf(context: WorkflowContext, invoiceIds: string[]): Promise<void> {
  await sharePdf(context, await buildInvoicesPdfSource(context, invoiceIds));
}

export function shareInvoicePdf(context: WorkflowContext, invoiceId: string): Promise<void> {
  return shareInvoicesPdf(context, [invoiceId]);
}

export async function printInvoice(context: WorkflowContext, invoiceId: string): Promise<PrintOutcome> {
  return printPdf(context, await buildInvoicesPdfSource(context, [invoiceId]));
}

export async function shareInvoiceText(context: WorkflowContext, invoiceId: string): Promise<void> {
  await shareText(
    context,
    formatInvoiceText(context, getSender(context), getNumberedInvoice(context, invoiceId)),
  );
}

export async function sharePaymentReminder(context: WorkflowContext, invoiceId: string): Promise<void> {
  const invoice = getNumberedInvoice(context, invoiceId);
  if (invoice.dueAmount === 0) throw new AppError('reminderNeedsAmountDue');
  await shareText(context, formatReminderText(context, getSender(context), invoice, getToday(context)));
}

export async function shareInvoiceReceipt(context: WorkflowContext, invoiceId: string): Promise<void> {
  const receipt = getInvoiceReceipt(context, invoiceId);
  const content = buildInvoiceReceiptContent(context, receipt);
  await sharePdf(
    context,
    await buildPdfSource(context, [content], [receipt.number, receipt.billedStudentName]),
  );
}

export async function sharePaymentReceipt(context: WorkflowContext, paymentId: string): Promise<void> {
  const receipt = getPaymentReceipt(context, paymentId);
  const content = buildPaymentReceiptContent(context, receipt);
  await sharePdf(
    context,
    await buildPdfSource(context, [content], [receipt.date, receipt.billedStudentName]),
  );
}

export async function shareStatement(context: WorkflowContext, request: StatementRequest): Promise<void> {
  const content = buildStatementContent(context, getStatement(context, request));
  await sharePdf(context, await buildPdfSource(context, [content], [request.range.endDate, request.name]));
}
