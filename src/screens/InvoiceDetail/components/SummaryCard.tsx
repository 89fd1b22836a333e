import type { ReactNode } from 'react';

import { AmountCard } from '../../../components/AmountCard';
import { InvoiceStatusChip } from '../../../components/InvoiceStatusChip';
import { Button, ButtonRow, Inline, Stack, Text } from '../../../components/ui';
import type { Action } from '../../../components/ui/ActionSheet';
import { UNPAID_STATUSES } from '../../../core/invoices';
import type { InvoiceDocument } from '../../../db/documents/invoiceDocument';
import { useLocalization } from '../../../hooks/useLocalization';

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack gap="none" fill>
      <Text variant="caption" tone="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </Stack>
  );
}

export function SummaryCard({
  invoice,
  actions,
}: {
  invoice: InvoiceDocument;
  actions: Action[];
}): ReactNode {
  const { t, formatter } = useLocalization();
  const isUnpaid = UNPAID_STATUSES.includes(invoice.status);
  return (
    <AmountCard
      label={isUnpaid ? t('documents.totals.due') : t('documents.totals.total')}
      amount={isUnpaid ? invoice.dueAmount : invoice.totalAmount}
      tone={invoice.status === 'void' ? 'textSecondary' : 'text'}
      trailing={<InvoiceStatusChip invoice={invoice} />}
    >
      <Inline align="flex-start">
        <Fact label={t('invoices.issueDate')} value={formatter.formatDate(invoice.issueDate)} />
        <Fact label={t('invoices.dueDate')} value={formatter.formatDate(invoice.dueDate)} />
      </Inline>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(({ label, onPress }, index) => (
            <Button
              key={label}
              variant={index === 0 ? 'filled' : 'outline'}
              label={label}
              onPress={onPress}
            />
          ))}
        </ButtonRow>
      )}
    </AmountCard>
  );
}
