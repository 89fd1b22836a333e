import type { ReactNode } from 'react';

import { getDebtAmount } from '../core/allocation';
import type { Money } from '../core/money';
import { useLocalization } from '../hooks/useLocalization';
import { Chip } from './ui';

/** Shows nothing for a settled account. */
export function BalanceChip({ balance }: { balance: Money }): ReactNode {
  const { t, formatter } = useLocalization();
  if (balance < 0)
    return (
      <Chip
        tone="danger"
        label={t('common.owesAmount', { amount: formatter.formatShortAmount(getDebtAmount(balance)) })}
      />
    );
  return (
    balance > 0 && (
      <Chip
        tone="success"
        label={t('common.creditAmount', { amount: formatter.formatShortAmount(balance) })}
      />
    )
  );
}
