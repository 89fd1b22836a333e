import type { ReactNode } from 'react';

import type { Tone } from '../constants/theme';
import type { Money } from '../core/money';
import { useLocalization } from '../hooks/useLocalization';
import { Stack, Text } from './ui';

export interface LabeledAmountProps {
  label: string;
  amount: Money;
  tone?: Tone;
  align?: 'center';
}

/** A longer amount is set smaller, so that it does not break across lines on a narrow phone. */
const MAX_FULL_SIZE_LENGTH = 11;

/** The figure that a card or sheet leads with. */
export function LabeledAmount({ label, amount, tone, align }: LabeledAmountProps): ReactNode {
  const text = useLocalization().formatter.formatAmount(amount);
  const isLong = text.length > MAX_FULL_SIZE_LENGTH;
  return (
    <Stack gap="none" align={align}>
      <Text variant="caption" tone="textSecondary">
        {label}
      </Text>
      <Text variant={isLong ? 'title' : 'amount'} tone={tone} allowFontScaling={!isLong}>
        {text}
      </Text>
    </Stack>
  );
}
