import type { ReactNode } from 'react';

import type { Debt } from '../core/familyPayment';
import type { AccountSummary } from '../db/students/accountSummaries';
import { useLocalization } from '../hooks/useLocalization';
import { AmountCard } from './AmountCard';
import { ButtonRow, Chip, Text } from './ui';

interface BalanceCardProps {
  label: string;
  account: AccountSummary & { debts: Debt[] };
  /** Buttons. */
  children: ReactNode;
}

function BalanceStatusChip({ account: { balance, debts } }: Pick<BalanceCardProps, 'account'>): ReactNode {
  const { t } = useLocalization();
  if (balance < 0) return <Chip tone="danger" icon="alert-circle" label={t('students.account.owing')} />;
  // One sibling's credit offsets the family's balance, but does not pay another's invoices.
  if (debts.length > 0) return <Chip tone="warning" icon="alert-circle" label={t('families.siblingOwes')} />;
  const label = balance > 0 ? t('students.account.inCredit') : t('students.account.settled');
  return <Chip tone="success" icon="checkmark-circle" label={label} />;
}

/** The balance of a student or family. */
export function BalanceCard({ label, account, children }: BalanceCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { balance, uninvoicedAmount, openingDebtAmount } = account;
  const details = (
    <>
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
    </>
  );
  return (
    <AmountCard
      label={label}
      amount={balance}
      tone={balance < 0 ? 'danger' : 'text'}
      trailing={<BalanceStatusChip account={account} />}
      details={details}
    >
      <ButtonRow>{children}</ButtonRow>
    </AmountCard>
  );
}
