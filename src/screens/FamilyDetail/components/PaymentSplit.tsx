import type { ReactNode } from 'react';

import { Avatar, Row, RowGroup, Section, Text } from '../../../components/ui';
import { getDebtAmount } from '../../../core/allocation';
import { getShareOutcome, type PaymentShare } from '../../../core/familyPayment';
import type { Money } from '../../../core/money';
import type { Family } from '../../../db/families/getFamily';
import { useLocalization } from '../../../hooks/useLocalization';
import type { Localization } from '../../../i18n';
import { joinDetails } from '../../../i18n/phrases';

interface PaymentSplitProps {
  family: Family;
  shares: PaymentShare[];
}

function formatResultingBalance({ t, formatter }: Localization, balance: Money, share: Money): string {
  if (balance < 0)
    return t('families.payment.stillOwes', { amount: formatter.formatShortAmount(getDebtAmount(balance)) });
  if (balance > 0)
    return t('families.payment.willHaveCredit', { amount: formatter.formatShortAmount(balance) });
  return share > 0 ? t('families.payment.willBeSettled') : t('students.account.settled');
}

/** Each sibling's share of a payment, and their balance after it. */
export function PaymentSplit({ family, shares }: PaymentSplitProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  return (
    <Section title={t('families.payment.split')}>
      <RowGroup>
        {formatter
          .sortByName(family.members, ({ name }) => name)
          .map((member) => {
            const { id, name } = member;
            const { amount: share, balance, issuesDraft } = getShareOutcome(member, shares, family.drafts);
            return (
              <Row
                key={id}
                title={name}
                subtitle={joinDetails(
                  formatResultingBalance(localization, balance, share),
                  issuesDraft && t('families.payment.issuesDraft'),
                )}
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
