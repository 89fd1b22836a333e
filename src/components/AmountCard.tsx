import type { ReactNode } from 'react';

import { LabeledAmount, type LabeledAmountProps } from './LabeledAmount';
import { Card, Inline, Stack } from './ui';

interface AmountCardProps extends LabeledAmountProps {
  /** Shown beside the amount, or below it if there is no room. */
  trailing?: ReactNode;
  /** Captions directly below the amount. */
  details?: ReactNode;
  children?: ReactNode;
}

/** A hero card that leads with one labelled amount. */
export function AmountCard({ trailing, details, children, ...amountProps }: AmountCardProps): ReactNode {
  return (
    <Card isHero>
      <Stack gap="none">
        <Inline wrap gap="xs" justify="space-between">
          <LabeledAmount {...amountProps} />
          {trailing}
        </Inline>
        {details}
      </Stack>
      {children}
    </Card>
  );
}
