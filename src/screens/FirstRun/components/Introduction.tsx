import type { ReactNode } from 'react';

import { type IconName, IconTile, Stack, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';

export function Introduction({
  icon,
  title,
  hint,
}: {
  icon: IconName;
  title: string;
  hint: string;
}): ReactNode {
  return (
    <Stack gap="sm" align="flex-start" style={{ paddingTop: SPACING.xl, paddingBottom: SPACING.sm }}>
      <IconTile icon={icon} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="textSecondary">{hint}</Text>
    </Stack>
  );
}
