import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AmountCard } from '../../../components/AmountCard';
import { Button, Stack, Text } from '../../../components/ui';
import type { InvoiceTotals } from '../../../db/invoices/invoiceOverview';
import { useLocalization } from '../../../hooks/useLocalization';

export function TotalsCard({
  totals: { outstandingAmount, overdueAmount },
}: {
  totals: InvoiceTotals;
}): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const overdue = (
    <Stack gap="none">
      <Text variant="caption" tone="textSecondary">
        {t('invoices.list.overdue')}
      </Text>
      <Text variant="bodyStrong" tone={overdueAmount > 0 ? 'danger' : 'textSecondary'}>
        {formatter.formatAmount(overdueAmount)}
      </Text>
    </Stack>
  );
  return (
    <AmountCard label={t('invoices.list.outstanding')} amount={outstandingAmount} trailing={overdue}>
      <Button
        icon="paper-plane-outline"
        label={t('monthEnd.title')}
        onPress={() => navigation.navigate('MonthEnd')}
      />
    </AmountCard>
  );
}
