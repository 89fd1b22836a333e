import type { ReactNode } from 'react';

import type { Money } from '../core/money';
import type { AccountSummary } from '../db/students/accountSummaries';
import { useLocalization } from '../hooks/useLocalization';
import { ButtonRow, Card, Chip, Inline, Stack, Text } from './ui';

interface BalanceCardProps {
  label: string;
  account: AccountSummary;
  /** Buttons. */
  children: ReactNode;
}

function BalanceStatusChip({ balance }: { balance: Money }): ReactNode {
  const { t } = useLocalization();
  if (balance < 0) return <Chip tone="danger" icon="alert-circle" label={t('students.account.owing')} />;
  const label = balance > 0 ? t('students.account.inCredit') : t('students.account.settled');
  return <Chip tone="success" icon="checkmark-circle" label={label} />;
}

/** The balance of a student or family. */
export function BalanceCard({ label, account, children }: BalanceCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { balance, uninvoicedAmount, openingDebtAmount } = account;
  return (
    <Card isHero>
      <Stack gap="none">
        <Text variant="caption" tone="textSecondary">
          {label}
        </Text>
        <Inline wrap justify="space-between" gap="xs">
          <Text variant="amount" tone={balance < 0 ? 'danger' : 'text'}>
            {formatter.formatAmount(balance)}
          </Text>
          <BalanceStatusChip balance={balance} />
        </Inline>
        {openingDebtAmount > 0 && (
          <Text variant="caption" tone="textSecondary">
            {t('students.account.openingDebt', { amount: formatter.formatShortAmount(openingDebtAmount) })}
          </Text>
        )}
        {uninvoicedAmount > 0 && (
          <Text variant="captionStrong" tone="warning">
            {t('students.account.uninvoiced', { amount: formatter.formatShortAmount(uninvoicedAmount) })}
          </Text>
        )}
      </Stack>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}
