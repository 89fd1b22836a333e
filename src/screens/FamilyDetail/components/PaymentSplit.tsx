import type { ReactNode } from 'react';

import { Avatar, Row, RowGroup, Section, Text } from '../../../components/ui';
import { getDebtAmount } from '../../../core/allocation';
import { type Money, sumAmounts, ZERO_AMOUNT } from '../../../core/money';
import type { Student } from '../../../db/schema';
import { useLocalization } from '../../../hooks/useLocalization';
import type { Localization } from '../../../i18n';

interface PaymentSplitProps {
  members: Student[];
  amountByStudentId: Map<string, Money>;
}

function formatResultingBalance(
  { t, formatter }: Localization,
  previousBalance: Money,
  share: Money,
): string {
  const balance = sumAmounts([previousBalance, share]);
  if (balance < 0)
    return t('families.payment.stillOwes', { amount: formatter.formatShortAmount(getDebtAmount(balance)) });
  if (balance > 0)
    return t('families.payment.willHaveCredit', { amount: formatter.formatShortAmount(balance) });
  return share > 0 ? t('families.payment.willBeSettled') : t('students.account.settled');
}

/** Each sibling's share of a payment, and their balance after it. */
export function PaymentSplit({ members, amountByStudentId }: PaymentSplitProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  return (
    <Section title={t('families.payment.split')}>
      <RowGroup>
        {formatter
          .sortByName(members, ({ name }) => name)
          .map(({ id, name, balance }) => {
            const share = amountByStudentId.get(id) ?? ZERO_AMOUNT;
            return (
              <Row
                key={id}
                title={name}
                subtitle={formatResultingBalance(localization, balance, share)}
                leading={<Avatar name={name} />}
                trailing={
                  <Text variant="rowTitle" tone={share > 0 ? 'success' : 'textSecondary'}>
                    {formatter.formatAmount(share)}
                  </Text>
                }
              />
            );
          })}
      </RowGroup>
    </Section>
  );
}
