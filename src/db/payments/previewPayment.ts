import type { z } from 'zod';

import { getOutstandingAmount, isIssued } from '../../core/invoices';
import type { Money } from '../../core/money';
import type { DatabaseContext } from '../context';
import { getInvoice } from '../invoices/getInvoice';
import { simulateCommand } from '../simulateCommand';
import { getStudent } from '../students/getStudent';
import { getPayment, type paymentSchema, savePayment } from './savePayment';

export interface PaymentPreview {
  issuesDraft: boolean;
  /** Left to pay on the payment's invoice. Null without an invoice, or if that is void. */
  invoiceOutstandingAmount: Money | null;
  balance: Money;
}

/** Returns what savePayment would do. Changes nothing. */
export function previewPayment(
  context: DatabaseContext,
  input: z.input<typeof paymentSchema>,
): PaymentPreview {
  const issuesDraft = input.invoiceId ? getInvoice(context, input.invoiceId).status === 'draft' : false;
  return simulateCommand(context, (transaction) => {
    const { studentId, invoiceId } = getPayment(transaction, savePayment(transaction, input));
    const invoice = invoiceId === null ? null : getInvoice(transaction, invoiceId);
    return {
      issuesDraft: issuesDraft && invoice !== null,
      invoiceOutstandingAmount: invoice && isIssued(invoice.status) ? getOutstandingAmount(invoice) : null,
      balance: getStudent(transaction, studentId).balance,
    };
  });
}
