import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Card, Inline, Stack, Text } from '../../../components/ui';
import type { InvoiceTotals } from '../../../db/invoices/invoiceOverview';
import { useLocalization } from '../../../hooks/useLocalization';

export function TotalsCard({
  totals: { outstandingAmount, overdueAmount },
}: {
  totals: InvoiceTotals;
}): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  return (
    <Card isHero>
      <Inline wrap justify="space-between">
        <Stack gap="none">
          <Text variant="caption" tone="textSecondary">
            {t('invoices.list.outstanding')}
          </Text>
          <Text variant="amount">{formatter.formatAmount(outstandingAmount)}</Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="caption" tone="textSecondary">
            {t('common.invoiceStatuses.overdue')}
          </Text>
          <Text variant="bodyStrong" tone={overdueAmount > 0 ? 'danger' : 'textSecondary'}>
            {formatter.formatAmount(overdueAmount)}
          </Text>
        </Stack>
      </Inline>
      <Button
        icon="paper-plane-outline"
        label={t('monthEnd.title')}
        onPress={() => navigation.navigate('MonthEnd')}
      />
    </Card>
  );
}
