import type { ReactNode } from 'react';

import { IconButton, Inline, Stack, Text } from './ui';

interface PeriodNavigatorProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onShift: (stepCount: -1 | 1) => void;
}

/** A period's name between buttons for the previous and next one. */
export function PeriodNavigator({
  title,
  previousLabel,
  nextLabel,
  onShift,
}: PeriodNavigatorProps): ReactNode {
  return (
    <Inline>
      <IconButton variant="tile" icon="chevron-back" label={previousLabel} onPress={() => onShift(-1)} />
      <Stack fill>
        <Text role="heading" aria-live="polite" variant="rowTitle" align="center">
          {title}
        </Text>
      </Stack>
      <IconButton variant="tile" icon="chevron-forward" label={nextLabel} onPress={() => onShift(1)} />
    </Inline>
  );
}
