import type { ReactNode } from 'react';

import { LabeledAmount } from '../../../components/LabeledAmount';
import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { Card, ProgressBar, Stack, Text } from '../../../components/ui';
import { addMonths, getMonthPart, type LocalMonth } from '../../../core/dates';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { getBillTotal, type Recipient } from '../recipients';

interface MonthCardProps {
  month: LocalMonth;
  onChange: (month: LocalMonth) => void;
  unsentRecipients: Recipient[];
  sentRecipients: Recipient[];
}

export function MonthCard({ month, onChange, unsentRecipients, sentRecipients }: MonthCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  // Monthly fees are often collected one month in advance.
  const lastMonth = addMonths(getMonthPart(useToday()), 1);
  const recipientCount = new Set([...unsentRecipients, ...sentRecipients].map(({ id }) => id)).size;
  const progressText = t('monthEnd.progress', {
    sent: recipientCount - unsentRecipients.length,
    count: recipientCount,
  });
  const totaledBills = (unsentRecipients.length > 0 ? unsentRecipients : sentRecipients).flatMap(
    ({ bills }) => bills,
  );
  return (
    <>
      <PeriodNavigator
        title={formatter.formatDate(month, 'monthYear')}
        previousLabel={t('monthEnd.previousMonth')}
        nextLabel={t('monthEnd.nextMonth')}
        isNextDisabled={month >= lastMonth}
        onShift={(stepCount) => onChange(addMonths(month, stepCount))}
      />
      {recipientCount > 0 && (
        <Card isHero>
          <LabeledAmount
            label={unsentRecipients.length > 0 ? t('monthEnd.toSend') : t('monthEnd.allSent')}
            amount={getBillTotal(totaledBills)}
          />
          <Stack gap="sm">
            <ProgressBar
              tone="success"
              label={progressText}
              fraction={1 - unsentRecipients.length / recipientCount}
            />
            <Text variant="caption" tone="textSecondary">
              {progressText}
            </Text>
          </Stack>
        </Card>
      )}
    </>
  );
}
