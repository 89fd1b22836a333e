import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { SelectField } from '../../../components/ui';
import { getOutstandingAmount } from '../../../core/invoices';
import type { Invoice } from '../../../db/schema';
import { useLocalization } from '../../../hooks/useLocalization';
import { joinDetails } from '../../../i18n/phrases';
import type { PaymentValues } from '../paymentValues';

interface InvoiceFieldProps {
  control: Control<PaymentValues>;
  invoices: Invoice[];
  onSelect: (invoiceId: string) => void;
}

export function InvoiceField({ control, invoices, onSelect }: InvoiceFieldProps): ReactNode {
  const { t, formatter } = useLocalization();
  const options = invoices.map((invoice) => ({
    value: invoice.id,
    label: invoice.number ?? t('invoices.draftTitle'),
    detail: joinDetails(
      t(`common.invoiceStatuses.${invoice.status}`),
      formatter.formatAmount(
        invoice.status === 'draft' ? invoice.totalAmount : getOutstandingAmount(invoice),
      ),
    ),
  }));
  return (
    <SelectField
      control={control}
      name="invoiceId"
      label={t('payments.invoice')}
      placeholder={t('payments.noInvoice')}
      options={options}
      isOptional
      onSelect={onSelect}
    />
  );
}
