import type { ReactNode } from 'react';

import type { Tone } from '../constants/theme';
import type { Money } from '../core/money';
import { useLocalization } from '../hooks/useLocalization';
import { Card, Inline, Stack, Text } from './ui';

interface AmountCardProps {
  label: string;
  amount: Money;
  tone?: Tone;
  /** Shown beside the amount, or below it if there is no room. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A hero card that leads with one labelled amount. */
export function AmountCard({ label, amount, tone, trailing, children }: AmountCardProps): ReactNode {
  const { formatter } = useLocalization();
  return (
    <Card isHero>
      <Inline wrap justify="space-between">
        <Stack gap="none">
          <Text variant="caption" tone="textSecondary">
            {label}
          </Text>
          <Text variant="amount" tone={tone}>
            {formatter.formatAmount(amount)}
          </Text>
        </Stack>
        {trailing}
      </Inline>
      {children}
    </Card>
  );
}
