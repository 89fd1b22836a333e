import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for a class's colour. */
  color?: string;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
