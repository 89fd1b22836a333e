import type { ReactNode } from 'react';

import type { LocalDate } from '../core/dates';
import { type InvoiceStatus, isOverdue } from '../core/invoices';
import { useLocalization } from '../hooks/useLocalization';
import { useToday } from '../hooks/useNow';
import { Chip, type ChipProps } from './ui';

const STATUS_STYLES: Record<InvoiceStatus | 'overdue', Omit<ChipProps, 'label'>> = {
  draft: { isPending: true },
  issued: { tone: 'primary' },
  partially_paid: { tone: 'warning' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  void: { icon: 'ban-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
};

export function InvoiceStatusChip({
  invoice,
}: {
  invoice: { status: InvoiceStatus; dueDate: LocalDate | null };
}): ReactNode {
  const { t } = useLocalization();
  const status = isOverdue(invoice, useToday()) ? 'overdue' : invoice.status;
  return <Chip label={t(`common.invoiceStatuses.${status}`)} {...STATUS_STYLES[status]} />;
}
