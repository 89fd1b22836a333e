import type { ReactNode } from 'react';

import { Card, EmptySection, Inline, ProgressBar, Stack, Text } from '../../../components/ui';
import type { CategoryTotal } from '../../../core/expenseCategories';
import { useLocalization } from '../../../hooks/useLocalization';

export function CategoriesCard({ categoryTotals }: { categoryTotals: CategoryTotal[] }): ReactNode {
  const { t, formatter } = useLocalization();
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {t('statistics.categories.title')}
      </Text>
      {categoryTotals.length === 0 && (
        <EmptySection icon="wallet-outline" hint={t('statistics.categories.empty')} />
      )}
      {categoryTotals.map(({ category, amount, share }) => (
        <Stack key={category} gap="xs">
          <Inline wrap justify="space-between">
            <Text>{category}</Text>
            <Text variant="bodyStrong">{formatter.formatAmount(amount)}</Text>
          </Inline>
          <ProgressBar label={category} tone="accent" fraction={share} />
        </Stack>
      ))}
    </Card>
  );
}
