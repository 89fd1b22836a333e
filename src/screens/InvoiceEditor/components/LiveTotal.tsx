import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { TotalRow } from '../../../components/TotalRow';
import { getInvoiceTotal } from '../../../core/invoices';
import { type Money, sumAmounts, toMoney, ZERO_AMOUNT } from '../../../core/money';
import type { InvoiceInput } from '../../../db/invoices/invoiceForm';

interface LiveTotalProps {
  control: Control<InvoiceInput>;
  /** The charges that leave the invoice if their lessons are covered. */
  coverableAmount: Money;
}

/** The total as it will be saved. */
export function LiveTotal({ control, coverableAmount }: LiveTotalProps): ReactNode {
  const [lines, discountAmount, coversChargedLessons] = useWatch({
    control,
    name: ['lines', 'discountAmount', 'coversChargedLessons'],
  });
  // The discount is NaN while its text is not an amount.
  const deductions = [toMoney(discountAmount || 0), coversChargedLessons ? coverableAmount : ZERO_AMOUNT];
  const pricedLines = lines.map(({ quantity, unitPrice }) => ({ quantity, unitPrice: toMoney(unitPrice) }));

  return <TotalRow amount={getInvoiceTotal(pricedLines, sumAmounts(deductions))} />;
}
