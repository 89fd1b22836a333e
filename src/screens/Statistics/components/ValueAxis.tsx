import type { ReactNode } from 'react';

import { Stack } from '../../../components/ui';
import { type ChartScale, listAxisValues } from '../../../core/chartScale';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatCompactNumber } from '../../../i18n/compactNumbers';
import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';

/** Labels a plot that starts half a label below its top. */
export function ValueAxis({ scale, plotHeight }: { scale: ChartScale; plotHeight: number }): ReactNode {
  const { formatter } = useLocalization();
  return (
    <Stack
      aria-hidden
      gap="none"
      justify="space-between"
      align="flex-end"
      style={{ flexDirection: 'column-reverse', height: plotHeight + AXIS_LABEL_HEIGHT }}
    >
      {listAxisValues(scale).map((value) => (
        <AxisLabel key={value} text={formatCompactNumber(formatter, value)} />
      ))}
    </Stack>
  );
}
