import type { ReactNode } from 'react';

import { Card, Divider, IconButton, Inline, ProgressBar, Stack, Text } from '../../../components/ui';
import { addMonths, getMonthPart, type LocalMonth } from '../../../core/dates';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { getBillTotal, type Recipient } from '../recipients';

interface MonthCardProps {
  month: LocalMonth;
  onChange: (month: LocalMonth) => void;
  unsent: Recipient[];
  sent: Recipient[];
}

export function MonthCard({ month, onChange, unsent, sent }: MonthCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  // Monthly fees are often collected one month in advance.
  const lastMonth = addMonths(getMonthPart(useToday()), 1);
  const total = new Set([...unsent, ...sent].map(({ id }) => id)).size;
  const progress = t('monthEnd.progress', { sent: total - unsent.length, count: total });
  return (
    <Card isHero>
      <Inline>
        <IconButton
          variant="tile"
          icon="chevron-back"
          label={t('monthEnd.previousMonth')}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <Stack fill>
          <Text role="heading" variant="rowTitle" align="center">
            {formatter.formatDate(month, 'monthYear')}
          </Text>
        </Stack>
        <IconButton
          variant="tile"
          icon="chevron-forward"
          label={t('monthEnd.nextMonth')}
          isDisabled={month >= lastMonth}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </Inline>
      {total > 0 && (
        <>
          <Divider />
          <Stack gap="none">
            <Text variant="caption" tone="textSecondary">
              {unsent.length > 0 ? t('monthEnd.toSend') : t('monthEnd.allSent')}
            </Text>
            <Text variant="amount">
              {formatter.formatAmount(
                getBillTotal((unsent.length > 0 ? unsent : sent).flatMap(({ bills }) => bills)),
              )}
            </Text>
          </Stack>
          <Stack gap="sm">
            <ProgressBar tone="success" label={progress} fraction={1 - unsent.length / total} />
            <Text variant="caption" tone="textSecondary">
              {progress}
            </Text>
          </Stack>
        </>
      )}
    </Card>
  );
}
