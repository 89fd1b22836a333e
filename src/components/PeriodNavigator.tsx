import type { ReactNode } from 'react';

import { capitalizeText } from '../i18n/phrases';
import { AnnouncedText } from './AnnouncedText';
import { IconButton, Inline, Stack } from './ui';

interface PeriodNavigatorProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  isNextDisabled?: boolean;
  onShift: (stepCount: -1 | 1) => void;
}

/** A period's name between buttons for the previous and next one. */
export function PeriodNavigator({
  title,
  previousLabel,
  nextLabel,
  isNextDisabled,
  onShift,
}: PeriodNavigatorProps): ReactNode {
  return (
    <Inline>
      <IconButton variant="tile" icon="chevron-back" label={previousLabel} onPress={() => onShift(-1)} />
      <Stack fill>
        <AnnouncedText role="heading" variant="rowTitle" align="center">
          {capitalizeText(title)}
        </AnnouncedText>
      </Stack>
      <IconButton
        variant="tile"
        icon="chevron-forward"
        label={nextLabel}
        isDisabled={isNextDisabled}
        onPress={() => onShift(1)}
      />
    </Inline>
  );
}
