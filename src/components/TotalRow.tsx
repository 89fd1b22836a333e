import type { ReactNode } from 'react';

import type { Money } from '../core/money';
import { useLocalization } from '../hooks/useLocalization';
import { Inline, Text } from './ui';

export function TotalRow({ amount }: { amount: Money }): ReactNode {
  const { t, formatter } = useLocalization();
  return (
    <Inline wrap justify="space-between">
      <Text variant="rowTitle">{t('documents.totals.total')}</Text>
      <Text variant="heading">{formatter.formatAmount(amount)}</Text>
    </Inline>
  );
}
