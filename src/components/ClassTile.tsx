import type { ReactNode } from 'react';

import { resolveClassColor } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { IconTile } from './ui';

/** `color` is the colour stored on the class. */
export function ClassTile({ color }: { color: string }): ReactNode {
  const { colorScheme } = useTheme();
  return <IconTile icon="book-outline" color={resolveClassColor(color, colorScheme)} />;
}
