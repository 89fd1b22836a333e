import type { ReactNode } from 'react';

import { Card, Chip, Inline, Text } from '../../../components/ui';
import type { Money } from '../../../core/money';
import type { CashFlowStatistics } from '../../../db/statistics/cashFlow';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatPeriod } from '../../../i18n/periods';

const FIGURES = ['net', 'income', 'expenses'] as const;

function ChangeChip({
  amount,
  isIncreaseFavorable,
}: {
  amount: Money;
  isIncreaseFavorable: boolean;
}): ReactNode {
  const { t, formatter } = useLocalization();
  if (amount === 0) return <Chip label={t('statistics.noChange')} />;
  const isIncrease = amount > 0;
  return (
    <Chip
      label={`${isIncrease ? '+' : ''}${formatter.formatAmount(amount)}`}
      icon={isIncrease ? 'trending-up' : 'trending-down'}
      tone={isIncrease === isIncreaseFavorable ? 'success' : 'danger'}
    />
  );
}

export function ComparisonCard({
  cashFlow: { change, previousRange },
}: {
  cashFlow: CashFlowStatistics;
}): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {t('statistics.comparison', { period: formatPeriod(localization, previousRange) })}
      </Text>
      {FIGURES.map((figure) => (
        <Inline key={figure} wrap justify="space-between">
          <Text tone="textSecondary">{t(`statistics.${figure}`)}</Text>
          <ChangeChip amount={change[figure]} isIncreaseFavorable={figure !== 'expenses'} />
        </Inline>
      ))}
    </Card>
  );
}
